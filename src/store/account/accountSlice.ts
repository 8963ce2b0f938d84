import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Demographics } from '../../domain/demographics';
import { INITIAL_SESSION, type Session } from '../../services/storage/sessionRepository';

/** Dispatched after sign-out, deletion or starting over. Slices with account data reset on it. */
export const accountCleared = createAction('account/cleared');

const getDemographics = (state: Session) => state.demographicsChange ?? state.serverDemographics;

export const accountSlice = createSlice({
  name: 'account',
  initialState: INITIAL_SESSION,
  reducers: {
    sessionChanged: (_state, { payload }: PayloadAction<Session>) => payload,
  },
  selectors: {
    selectSessionPhase: (state) => state.phase,
    /** The linked address, or null for an anonymous account. */
    selectEmail: (state) => state.user?.email ?? null,
    selectIsCurator: (state) => state.user?.isCurator ?? false,
    /** The server has not confirmed a requested deletion; it is retried in the background. */
    selectIsDeletionPending: (state) => state.isDeletionPending,
    selectDemographics: createSelector(
      [
        (state: Session) => getDemographics(state)?.ageBand ?? null,
        (state: Session) => getDemographics(state)?.country ?? null,
      ],
      (ageBand, country): Demographics => ({ ageBand, country }),
    ),
  },
});

export const { sessionChanged } = accountSlice.actions;
export const {
  selectSessionPhase,
  selectEmail,
  selectIsCurator,
  selectIsDeletionPending,
  selectDemographics,
} = accountSlice.selectors;
