import type * as v from 'valibot';
import type { Catalog, Concept, Dilemma, Title } from '../../domain/catalog';
import type { Schemas } from '../api/types';
import { createChunkedCollection, type ItemChanges } from '../storage/chunkedCollection';
import type { DocumentStorage } from '../storage/documentStorage';
import { checkpointSchema, conceptSchema, dilemmaSchema, titleSchema } from './catalogSchemas';

const FORMAT_VERSION = 1;
/** A chunk of dilemmas with every text at its maximum length stays under Android's 2 MB limit. */
const ITEMS_PER_CHUNK = 40;

const checkpointDocument = {
  key: 'catalog/checkpoint',
  version: FORMAT_VERSION,
  schema: checkpointSchema,
};
const INITIAL_CHECKPOINT: v.InferOutput<typeof checkpointSchema> = { cursor: null, staleIds: [] };

function createCatalogCollection<Item extends { id: string }>(
  storage: DocumentStorage,
  name: string,
  itemSchema: v.GenericSchema<unknown, Item>,
) {
  const { items, loadItems, updateItems, clearItems } = createChunkedCollection(storage, {
    keyPrefix: `catalog/${name}/`,
    version: FORMAT_VERSION,
    itemSchema,
    itemsPerChunk: ITEMS_PER_CHUNK,
    getId: (item) => item.id,
  });
  let isReadable = true;

  /** The catalog can be downloaded again, so an unreadable chunk does not fail the start-up. */
  async function loadCachedItems() {
    try {
      return await loadItems();
    } catch {
      isReadable = false;
      return { isIntact: false };
    }
  }

  /** Stores `newItems` and removes every other item for which `isObsolete` returns true. */
  async function replaceItems(newItems: readonly Item[], isObsolete: (item: Item) => boolean) {
    if (!isReadable) await clearItems();
    isReadable = true;
    await updateItems((currentItems) => {
      const changes: ItemChanges<Item> = new Map();
      for (const item of Object.values(currentItems)) {
        if (isObsolete(item)) changes.set(item.id, undefined);
      }
      for (const item of newItems) changes.set(item.id, item);
      return changes;
    });
  }

  return { getItems: items.getValue, loadCachedItems, replaceItems };
}

export function createCatalogRepository(storage: DocumentStorage) {
  const titles = createCatalogCollection<Title>(storage, 'titles', titleSchema);
  const dilemmas = createCatalogCollection<Dilemma>(storage, 'dilemmas', dilemmaSchema);
  const concepts = createCatalogCollection<Concept>(storage, 'concepts', conceptSchema);
  let checkpoint = INITIAL_CHECKPOINT;

  /** Loads what is valid. Any damage resets the cursor, so the next sync is a full one. */
  async function loadCatalog() {
    const [storedCheckpoint, ...results] = await Promise.all([
      storage.readDocument(checkpointDocument).catch(() => null),
      titles.loadCachedItems(),
      dilemmas.loadCachedItems(),
      concepts.loadCachedItems(),
    ]);
    const isIntact = results.every((result) => result.isIntact);
    checkpoint = isIntact && storedCheckpoint ? storedCheckpoint : INITIAL_CHECKPOINT;
  }

  /** The checkpoint is written last: after a crash, the same page is requested and stored again. */
  async function storePage(page: Schemas['CatalogPage']) {
    // The stored cursor must not outlive the damaged chunk that this page may overwrite.
    if (page.isFullSync) await storage.writeDocument(checkpointDocument, INITIAL_CHECKPOINT);

    const pageIds = new Set([...page.titles, ...page.concepts].map(({ id }) => id));
    const previousStaleIds = page.isFullSync
      ? [...Object.keys(titles.getItems()), ...Object.keys(concepts.getItems())]
      : checkpoint.staleIds;
    const staleIds = previousStaleIds.filter((id) => !pageIds.has(id));
    const deletedIds = new Set([...page.deletedIds, ...(page.hasMore ? [] : staleIds)]);

    // A title arrives with all of its dilemmas, so they replace the stored ones.
    await dilemmas.replaceItems(
      page.dilemmas,
      ({ id, titleId }) => deletedIds.has(id) || deletedIds.has(titleId) || pageIds.has(titleId),
    );
    await titles.replaceItems(page.titles, ({ id }) => deletedIds.has(id));
    await concepts.replaceItems(page.concepts, ({ id }) => deletedIds.has(id));

    if (page.isFullSync || page.cursor !== checkpoint.cursor) {
      const nextCheckpoint = { cursor: page.cursor, staleIds: page.hasMore ? staleIds : [] };
      await storage.writeDocument(checkpointDocument, nextCheckpoint);
      checkpoint = nextCheckpoint;
    }
  }

  function getCatalog(): Catalog {
    return {
      titles: titles.getItems(),
      dilemmas: dilemmas.getItems(),
      concepts: concepts.getItems(),
    };
  }

  return { loadCatalog, storePage, getCatalog, getCursor: () => checkpoint.cursor };
}
