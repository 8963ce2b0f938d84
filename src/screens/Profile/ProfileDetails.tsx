import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import type { Profile } from '../../domain/profile';
import { selectCountedAnswers, selectSnapshots, useAppSelector, type RootState } from '../../store';
import { ChallengeFilms } from './ChallengeFilms';
import { Comparisons } from './Comparisons';
import { HistoryCard } from './HistoryCard';

/** While `isEnabled` is false, skips `selector` and returns its last result, at first null. */
function usePausableSelector<Result>(selector: (state: RootState) => Result, isEnabled: boolean) {
  return useAppSelector(
    (state) => (isEnabled ? selector(state) : null),
    (previous, next) => next === null || next === previous,
  );
}

/**
 * The sections under the bars. They read every answer and are mostly off screen, so they mount and
 * update only once the tab's first frame is on screen.
 */
export function ProfileDetails({ profile }: { profile: Profile }) {
  const isVisible = useDeferredValue(useIsFocused(), false);
  const snapshots = usePausableSelector(selectSnapshots, isVisible);
  const answers = usePausableSelector(selectCountedAnswers, isVisible);
  if (!snapshots || !answers) {
    return null;
  }
  return (
    <>
      <HistoryCard snapshots={snapshots} />
      <Comparisons answers={answers} />
      <ChallengeFilms profile={profile} />
    </>
  );
}
