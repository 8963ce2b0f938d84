import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import {
  refreshAccount,
  selectHasVoteWithoutDilemma,
  selectIsAwaitingCatalog,
  syncCatalog,
  useAppDispatch,
  useAppSelector,
} from '../../store';

/** Downloads the votes from other devices on focus, then any of their dilemmas that are missing. */
export function useProfileSync() {
  const dispatch = useAppDispatch();
  const hasVoteWithoutDilemma = useAppSelector(selectHasVoteWithoutDilemma);
  const isAwaitingCatalog = useAppSelector(selectIsAwaitingCatalog);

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
