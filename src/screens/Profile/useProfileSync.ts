import { useFocusEffect } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';

import {
  refreshAccount,
  selectCatalogSync,
  selectDilemmasById,
  syncCatalog,
  useAppDispatch,
  useAppSelector,
  type RootState,
} from '../../store';

const selectHasVoteWithoutDilemma = createSelector(
  [(state: RootState) => state.votes, selectDilemmasById],
  (votes, dilemmas) =>
    Object.values(votes).some((vote) => vote.optionId !== null && !dilemmas[vote.dilemmaId]),
);

/** Downloads the votes from other devices on focus, then any of their dilemmas that are missing. */
export function useProfileSync() {
  const dispatch = useAppDispatch();
  const hasVoteWithoutDilemma = useAppSelector(selectHasVoteWithoutDilemma);
  const isAwaitingCatalog = useAppSelector(
    (state) => hasVoteWithoutDilemma && selectCatalogSync(state).status !== 'succeeded',
  );

  useFocusEffect(
    useCallback(() => {
      void dispatch(refreshAccount());
    }, [dispatch]),
  );
  useFocusEffect(
    useCallback(() => {
      if (hasVoteWithoutDilemma) void dispatch(syncCatalog());
    }, [hasVoteWithoutDilemma, dispatch]),
  );

  return { isAwaitingCatalog };
}
