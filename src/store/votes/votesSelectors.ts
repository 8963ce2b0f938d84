import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { findOption, type Dilemma, type DilemmaOption, type Title } from '../../domain/catalog';
import { buildSnapshots, calculateProfile } from '../../domain/profile';
import { isSpoilerCovered } from '../../domain/spoilers';
import { compareTimestamps } from '../../domain/sync';
import type { Vote } from '../../domain/votes';
import {
  selectCatalogSync,
  selectDilemma,
  selectDilemmasById,
  selectTitlesById,
} from '../catalog/catalogSelectors';
import type { RootState } from '../rootReducer';

export interface CountedAnswer {
  vote: Vote;
  option: DilemmaOption;
  dilemma: Dilemma;
  title: Title;
}

/** The stored vote with its `syncState`. Its `optionId` is null after a removal. */
export const selectVote = (state: RootState, dilemmaId: string) => state.votes[dilemmaId];

/** Undefined when the dilemma is unanswered, or the chosen option no longer exists. */
export const selectChosenOption = (state: RootState, dilemmaId: string) =>
  findOption(selectDilemma(state, dilemmaId), selectVote(state, dilemmaId)?.optionId);

/** An answered dilemma is never covered, also when it was answered on another device. */
export const selectIsSpoilerCovered = (state: RootState, dilemma: Dilemma) =>
  !selectChosenOption(state, dilemma.id) && isSpoilerCovered(dilemma, state.spoilers.confirmedKeys);

/** Memoised per vote, so a new vote leaves the other answers identical and does not rebuild them. */
const selectAnswerResolver = createSelector(
  [selectDilemmasById, selectTitlesById],
  (dilemmas, titles) =>
    weakMapMemoize((vote: Vote): CountedAnswer | undefined => {
      const dilemma = dilemmas[vote.dilemmaId];
      const option = findOption(dilemma, vote.optionId);
      const title = dilemma && titles[dilemma.titleId];
      return dilemma && option && title && { vote, option, dilemma, title };
    }),
);

/** The answers that count in the profile, newest first. Retired dilemmas are included. */
export const selectCountedAnswers = createSelector(
  [(state: RootState) => state.votes, selectAnswerResolver],
  (votes, resolveAnswer) =>
    Object.values(votes)
      .map((vote) => resolveAnswer(vote))
      .filter((answer) => answer !== undefined)
      .sort((left, right) => compareTimestamps(right.vote.answeredAt, left.vote.answeredAt)),
);

export const selectProfile = createSelector([selectCountedAnswers], (answers) =>
  calculateProfile(answers.map((answer) => answer.option)),
);

/** One snapshot per confirmed answer, changes included, oldest first. */
export const selectSnapshots = createSelector(
  [selectCountedAnswers, selectDilemmasById],
  (answers, dilemmas) =>
    buildSnapshots(
      answers.map((answer) => answer.vote),
      dilemmas,
    ),
);

export const selectHasVoteWithoutDilemma = createSelector(
  [(state: RootState) => state.votes, selectDilemmasById],
  (votes, dilemmas) =>
    Object.values(votes).some(
      (vote) => vote.syncState === 'synced' && vote.optionId !== null && !dilemmas[vote.dilemmaId],
    ),
);

/** True while the counted answers are incomplete, because votes arrived before their dilemmas. */
export const selectIsAwaitingCatalog = (state: RootState) =>
  selectHasVoteWithoutDilemma(state) && selectCatalogSync(state).status !== 'succeeded';
