import type { Catalog } from '../../domain/catalog';
import { toFailure, type Failure } from '../../domain/failure';
import type { PlayerApi } from '../api/playerApi';
import { createMutex } from '../createMutex';
import { createObservable } from '../createObservable';
import type { DocumentStorage } from '../storage/documentStorage';
import { createCatalogRepository } from './catalogRepository';

/** The state of the latest sync since launch. */
interface CatalogSync {
  status: 'idle' | 'syncing' | 'succeeded' | 'failed';
  failure: Failure | null;
}

export interface CatalogState extends Catalog {
  sync: CatalogSync;
}

export const INITIAL_CATALOG_STATE: CatalogState = {
  titles: {},
  dilemmas: {},
  concepts: {},
  sync: { status: 'idle', failure: null },
};

export function createCatalogService(storage: DocumentStorage, api: PlayerApi) {
  const repository = createCatalogRepository(storage);
  const { runExclusive } = createMutex();
  const state = createObservable(INITIAL_CATALOG_STATE);

  function publishState(sync = state.getValue().sync) {
    state.setValue({ ...repository.getCatalog(), sync });
  }

  async function loadCatalog() {
    await repository.loadCatalog();
    publishState();
  }

  async function downloadPages() {
    let hasMore = true;
    while (hasMore) {
      const page = await api.getCatalogPage(repository.getCursor());
      await repository.storePage(page);
      publishState();
      hasMore = page.hasMore;
    }
  }

  /** A call during a sync runs after it, so it sees every edit committed before the call. */
  function syncCatalog() {
    return runExclusive(async () => {
      publishState({ status: 'syncing', failure: null });
      try {
        await downloadPages();
        publishState({ status: 'succeeded', failure: null });
      } catch (error) {
        publishState({ status: 'failed', failure: toFailure(error) });
        throw error;
      }
    });
  }

  return { state, loadCatalog, syncCatalog };
}
