import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/createServices';
import { accountCleared, sessionChanged } from './account/accountSlice';
import { baseApi } from './api/baseApi';
import { apiBaseUrlChanged, connectivityChanged } from './app/appSlice';
import { catalogChanged } from './catalog/catalogSlice';
import { createListeners } from './createListeners';
import { flushStateChanged } from './outbox/outboxSlice';
import { setLocale } from './preferences/preferencesSlice';
import { rootReducer } from './rootReducer';
import { votesChanged } from './votes/votesSlice';

/** The development-only checks would traverse thousands of records on every action. */
const LARGE_STATE_PATHS = ['catalog', 'votes'];

export function createStore(services: Services) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: { ignoredPaths: LARGE_STATE_PATHS },
        serializableCheck: {
          ignoredPaths: LARGE_STATE_PATHS,
          ignoredActions: [catalogChanged.type, votesChanged.type],
        },
      })
        .prepend(createListeners(services))
        .concat(baseApi.middleware),
  });
  const { dispatch } = store;

  // The device's locale applies until stored preferences are loaded.
  dispatch(setLocale(services.locale.getValue()));

  // The services own this state and publish it once it is stored; the slices mirror it.
  services.isOnline.subscribe((isOnline) => dispatch(connectivityChanged(isOnline)));
  services.apiBaseUrl.subscribe((url) => dispatch(apiBaseUrlChanged(url)));
  services.catalog.state.subscribe((catalog) => dispatch(catalogChanged(catalog)));
  services.outbox.votes.subscribe((votes) => dispatch(votesChanged(votes)));
  services.outbox.state.subscribe((flushState) => dispatch(flushStateChanged(flushState)));
  services.account.state.subscribe((session) => dispatch(sessionChanged(session)));
  services.account.clearCount.subscribe((clearCount) => {
    if (clearCount === 0) return;
    dispatch(accountCleared());
    dispatch(baseApi.util.resetApiState());
  });

  return store;
}
