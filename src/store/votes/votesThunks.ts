import { findOption } from '../../domain/catalog';
import { calculateDeltas } from '../../domain/profile';
import { selectDilemma } from '../catalog/catalogSelectors';
import { createAppThunk } from '../createAppThunk';
import { selectProfile } from './votesSelectors';

/** Resolves with the delta arrows once the vote is stored. A failed write changes nothing. */
export const confirmAnswer = createAppThunk(
  'votes/confirmAnswer',
  async ({ dilemmaId, optionId }: { dilemmaId: string; optionId: string }, { getState, extra }) => {
    const option = findOption(selectDilemma(getState(), dilemmaId), optionId);
    if (!option) throw new Error(`Dilemma ${dilemmaId} has no option ${optionId}`);
    const previousProfile = selectProfile(getState());
    await extra.outbox.enqueueVote(dilemmaId, optionId);
    return calculateDeltas(option, previousProfile, selectProfile(getState()));
  },
);

export const removeAnswer = createAppThunk('votes/removeAnswer', (dilemmaId: string, { extra }) =>
  extra.outbox.enqueueVote(dilemmaId, null),
);
