import * as v from 'valibot';
import { createMutex } from '../createMutex';
import { createObservable } from '../createObservable';
import type { DocumentStorage } from './documentStorage';

interface CollectionDefinition<Item> {
  /** A chunk's key is this prefix followed by the chunk's index. */
  keyPrefix: string;
  version: number;
  itemSchema: v.GenericSchema<unknown, Item>;
  itemsPerChunk: number;
  getId: (item: Item) => string;
}

/** Maps an id to its new item, or to undefined to remove the item. */
export type ItemChanges<Item> = Map<string, Item | undefined>;

const chunkSchema = v.array(v.unknown());

/**
 * Stores items in chunks of bounded size. An item never moves to another chunk, so a change to one
 * item is one atomic write. `items` changes only after the write has succeeded.
 */
export function createChunkedCollection<Item>(
  storage: DocumentStorage,
  { keyPrefix, version, itemSchema, itemsPerChunk, getId }: CollectionDefinition<Item>,
) {
  const { runExclusive } = createMutex();
  const items = createObservable<Record<string, Item>>({});
  // An id stays assigned until the next load, also when its item was removed or its write failed.
  const chunkIndexById = new Map<string, number>();
  let idsByChunkIndex: (string[] | undefined)[] = [];
  // Chunks that held invalid data. The next update rewrites them with their valid items.
  const damagedChunkIndexes = new Set<number>();

  function getChunkDefinition(chunkIndex: number) {
    return { key: `${keyPrefix}${chunkIndex}`, version, schema: chunkSchema };
  }

  function assignId(id: string, chunkIndex: number) {
    chunkIndexById.set(id, chunkIndex);
    (idsByChunkIndex[chunkIndex] ??= []).push(id);
    return chunkIndex;
  }

  function findFreeChunkIndex() {
    const chunkIndex = idsByChunkIndex.findIndex((ids) => !ids || ids.length < itemsPerChunk);
    return chunkIndex === -1 ? idsByChunkIndex.length : chunkIndex;
  }

  function resetAssignments() {
    chunkIndexById.clear();
    idsByChunkIndex = [];
    damagedChunkIndexes.clear();
  }

  /** Loads every valid item. `isIntact` is false when a chunk or an item was invalid. */
  async function loadItems() {
    const keys = await storage.listKeys(keyPrefix);
    const chunks = await Promise.all(
      keys.map(async (key) => {
        const chunkIndex = Number(key.slice(keyPrefix.length));
        return { chunkIndex, values: await storage.readDocument(getChunkDefinition(chunkIndex)) };
      }),
    );
    resetAssignments();
    const loadedItems: Record<string, Item> = {};
    for (const { chunkIndex, values } of chunks) {
      if (values === null) damagedChunkIndexes.add(chunkIndex);
      for (const value of values ?? []) {
        const { success, output } = v.safeParse(itemSchema, value);
        if (success) {
          loadedItems[getId(output)] = output;
          assignId(getId(output), chunkIndex);
        } else {
          damagedChunkIndexes.add(chunkIndex);
        }
      }
    }
    items.setValue(loadedItems);
    return { isIntact: damagedChunkIndexes.size === 0 };
  }

  async function writeChanges(changes: ItemChanges<Item>) {
    const nextItems = { ...items.getValue() };
    const changedChunkIndexes = new Set(damagedChunkIndexes);
    for (const [id, item] of changes) {
      if (item === nextItems[id]) continue;
      changedChunkIndexes.add(chunkIndexById.get(id) ?? assignId(id, findFreeChunkIndex()));
      if (item === undefined) Reflect.deleteProperty(nextItems, id);
      else nextItems[id] = item;
    }
    for (const chunkIndex of changedChunkIndexes) {
      const chunkItems = (idsByChunkIndex[chunkIndex] ?? []).flatMap((id) => nextItems[id] ?? []);
      await storage.writeDocument(getChunkDefinition(chunkIndex), chunkItems);
    }
    damagedChunkIndexes.clear();
    if (changedChunkIndexes.size > 0) items.setValue(nextItems);
  }

  /** Calls `getChanges` once all earlier updates are stored, and writes the affected chunks. */
  function updateItems(getChanges: (currentItems: Record<string, Item>) => ItemChanges<Item>) {
    return runExclusive(() => writeChanges(getChanges(items.getValue())));
  }

  function clearItems() {
    return runExclusive(async () => {
      await storage.removeDocuments(keyPrefix);
      resetAssignments();
      items.setValue({});
    });
  }

  return { items, loadItems, updateItems, clearItems };
}
