import { createSelector } from '@reduxjs/toolkit';
import { selectPublishedDilemmasByTitleId, selectTitleDilemmas } from '../catalog/catalogSelectors';
import type { RootState } from '../rootReducer';
import { selectChosenOption, selectCountedAnswers } from './votesSelectors';

/** Counts published dilemmas only. */
interface TitleProgress {
  answeredCount: number;
  totalCount: number;
}

const selectAnsweredCountByTitleId = createSelector([selectCountedAnswers], (answers) => {
  const answeredCounts = new Map<string, number>();
  for (const { dilemma, title } of answers) {
    if (dilemma.status === 'published' && title.status === 'published') {
      answeredCounts.set(title.id, (answeredCounts.get(title.id) ?? 0) + 1);
    }
  }
  return answeredCounts;
});

/** Memoised on the two counts, so a vote leaves the result of every other title identical. */
export const selectTitleProgress = createSelector(
  [
    (state: RootState, titleId: string) => selectAnsweredCountByTitleId(state).get(titleId) ?? 0,
    (state: RootState, titleId: string) => selectTitleDilemmas(state, titleId).length,
  ],
  (answeredCount, totalCount): TitleProgress => ({ answeredCount, totalCount }),
);

/** The ids of the titles whose published dilemmas are all answered. */
export const selectCompletedTitleIds = createSelector(
  [selectAnsweredCountByTitleId, selectPublishedDilemmasByTitleId],
  (answeredCounts, dilemmasByTitleId): ReadonlySet<string> =>
    new Set(
      [...answeredCounts.keys()].filter(
        (id) => answeredCounts.get(id) === dilemmasByTitleId[id]?.length,
      ),
    ),
);

/** The most recently answered title that still has an unanswered dilemma. */
export const selectContinueTitle = createSelector(
  [selectCountedAnswers, selectPublishedDilemmasByTitleId, selectCompletedTitleIds],
  (answers, dilemmasByTitleId, completedIds) =>
    answers.find(({ title }) => title.id in dilemmasByTitleId && !completedIds.has(title.id))
      ?.title,
);

/** The title's first unanswered dilemma after `currentDilemmaId`, wrapping around to the start. */
export function selectNextDilemma(state: RootState, titleId: string, currentDilemmaId?: string) {
  const dilemmas = selectTitleDilemmas(state, titleId);
  const startIndex = dilemmas.findIndex(({ id }) => id === currentDilemmaId) + 1;
  return [...dilemmas.slice(startIndex), ...dilemmas.slice(0, startIndex)].find(
    ({ id }) => id !== currentDilemmaId && !selectChosenOption(state, id),
  );
}
