import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { Vote } from '../domain/votes';
import type { Services } from '../services/createServices';
import { accountCleared } from './account/accountSlice';
import { baseApi } from './api/baseApi';
import { storageWriteFailed } from './app/appSlice';
import type { AppDispatch } from './createAppThunk';
import { flushStateChanged } from './outbox/outboxSlice';
import { PERSISTED_SLICES } from './persistence/persistedSlices';
import type { RootState } from './rootReducer';
import { votesChanged } from './votes/votesSlice';

/** True when the two states differ at most in the sync state of votes that were pending. */
function hasSameChoices(previous: Record<string, Vote>, current: Record<string, Vote>) {
  return Object.values(current).every((vote) => {
    const previousVote = previous[vote.dilemmaId];
    if (vote === previousVote) return true;
    return previousVote?.syncState === 'pending' && previousVote.optionId === vote.optionId;
  });
}

/** Returns the middleware that runs the side effects of state changes. */
export function createListeners(services: Services) {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  for (const slice of PERSISTED_SLICES) {
    startListening({
      // Before the start-up has succeeded, a write could replace data that was not read.
      predicate: (action, state, previousState) =>
        state.app.bootStatus === 'ready' &&
        !accountCleared.match(action) &&
        slice.hasChanged(state, previousState),
      effect: async (_action, listenerApi) => {
        await slice
          .saveState(services.storage, listenerApi.getState())
          .catch(() => listenerApi.dispatch(storageWriteFailed()));
      },
    });
  }

  startListening({
    actionCreator: accountCleared,
    effect: () => services.adapters.shareSheet.removeSharedFiles(),
  });

  startListening({
    actionCreator: flushStateChanged,
    effect: ({ payload: { isSyncing, lastFailure } }, { dispatch }) => {
      if (!isSyncing && lastFailure?.kind === 'storage') dispatch(storageWriteFailed());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.preferences.locale !== previousState.preferences.locale,
    effect: (_action, listenerApi) => {
      const { app, preferences } = listenerApi.getState();
      services.locale.setValue(preferences.locale);
      if (app.bootStatus === 'ready') services.outbox.startFlush();
    },
  });

  startListening({
    actionCreator: votesChanged,
    effect: ({ payload: votes }, { dispatch, getOriginalState }) => {
      // A query started after a vote waits for its upload, so the upload repeats only failed ones.
      const tag = hasSameChoices(getOriginalState().votes, votes) ? 'FailedQuery' : 'VoteDependent';
      dispatch(baseApi.util.invalidateTags([tag]));
    },
  });

  return middleware;
}
