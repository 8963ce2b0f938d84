import type { Services } from '../../services/createServices';
import { refreshAccount } from '../account/accountThunks';
import { baseApi } from '../api/baseApi';
import { syncCatalog } from '../catalog/catalogThunks';
import { createAppThunk, type AppDispatch } from '../createAppThunk';
import { PERSISTED_SLICES } from '../persistence/persistedSlices';
import { bootStatusChanged, selectBootStatus } from './appSlice';

/** Syncs now, after each reconnect and whenever the app returns to the foreground. */
function startBackgroundSync(dispatch: AppDispatch, { adapters, isOnline }: Services) {
  function syncAll() {
    void dispatch(syncCatalog());
    void dispatch(refreshAccount());
    dispatch(baseApi.util.invalidateTags(['FailedQuery']));
  }

  adapters.network.subscribe((isNowOnline) => {
    const hasReconnected = isNowOnline && !isOnline.getValue();
    isOnline.setValue(isNowOnline);
    if (hasReconnected) syncAll();
  });
  adapters.lifecycle.subscribeToForeground(syncAll);
  syncAll();
}

/** Loads stored data and resolves without waiting for the network. Dispatch it again to retry. */
export const startApp = createAppThunk('app/start', async (_, { dispatch, getState, extra }) => {
  const bootStatus = selectBootStatus(getState());
  if (bootStatus === 'loading' || bootStatus === 'ready') return;

  dispatch(bootStatusChanged('loading'));
  try {
    // The account loads first: it completes an interrupted removal of the account's documents.
    await extra.account.loadAccount();
    await Promise.all(PERSISTED_SLICES.map((slice) => slice.restoreState(extra.storage, dispatch)));
    await extra.catalog.loadCatalog();
  } catch (error) {
    dispatch(bootStatusChanged('failed'));
    throw error;
  }
  dispatch(bootStatusChanged('ready'));
  startBackgroundSync(dispatch, extra);
});
