import { createSelector } from '@reduxjs/toolkit';

import { findOption } from '../../domain/catalog';
import { isGameFinished } from '../../domain/groupGame';
import { selectDilemmasById } from '../catalog/catalogSelectors';
import type { RootState } from '../rootReducer';

export const selectPlayerNames = (state: RootState) => state.groupGame.playerNames;

export const selectGame = (state: RootState) => state.groupGame.game;

export function selectUnfinishedGame(state: RootState) {
  const game = selectGame(state);
  return game && !isGameFinished(game) ? game : null;
}

/** Compares a player's choices with the owner's answers in the current catalog. */
export const selectAnswerDiff = createSelector(
  [
    selectGame,
    selectDilemmasById,
    (state: RootState) => state.votes,
    (_state: RootState, playerIndex: number) => playerIndex,
  ],
  (game, dilemmas, votes, playerIndex) => {
    const changedAnswers: { dilemmaId: string; optionId: string }[] = [];
    let replacedCount = 0;
    let unavailableCount = 0;
    for (const round of game?.rounds ?? []) {
      const dilemmaId = round.dilemma.id;
      const playerOption = findOption(dilemmas[dilemmaId], round.optionIds[playerIndex]);
      const ownerOption = findOption(dilemmas[dilemmaId], votes[dilemmaId]?.optionId);
      if (!playerOption) {
        unavailableCount += 1;
      } else if (playerOption !== ownerOption) {
        changedAnswers.push({ dilemmaId, optionId: playerOption.id });
        if (ownerOption) replacedCount += 1;
      }
    }
    return { changedAnswers, replacedCount, unavailableCount };
  },
);
