import { FailureError } from '../../domain/failure';
import { createAppThunk } from '../createAppThunk';
import { confirmAnswer } from '../votes/votesThunks';
import { selectAnswerDiff, selectGame } from './groupGameSelectors';
import { playerAnswersSaved } from './groupGameSlice';

/**
 * Saves one player's choices as the owner's answers, at most once per game. After a failed write,
 * a retry saves only the answers that still differ.
 */
export const savePlayerAnswers = createAppThunk(
  'groupGame/savePlayerAnswers',
  async (playerIndex: number, { dispatch, getState }) => {
    if (selectGame(getState())?.savedPlayerIndex !== null) return;
    for (const answer of selectAnswerDiff(getState(), playerIndex).changedAnswers) {
      const action = await dispatch(confirmAnswer(answer));
      if (confirmAnswer.rejected.match(action)) throw new FailureError(action.error);
    }
    dispatch(playerAnswersSaved(playerIndex));
  },
);
