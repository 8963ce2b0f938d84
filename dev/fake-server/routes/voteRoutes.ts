import { resolveWriteTime } from '../../../server/src/votes/votes.rules';
import { findOption } from '../../../src/domain/catalog';
import type { Schemas } from '../../../src/services/api/types';
import type { Database, UserRow, VoteRow } from '../database';
import { defineRoute, HttpError, parseTimestamp } from '../router';

type VoteWrite = Omit<Schemas['Vote'], 'answeredAt'> & { answeredAt?: string };

export function toVote(vote: VoteRow): Schemas['Vote'] {
  return { ...vote, answeredAt: vote.answeredAt.toISOString() };
}

function writeVote(
  database: Database,
  user: UserRow,
  { dilemmaId, optionId, answeredAt }: VoteWrite,
) {
  const dilemma = database.dilemmas.get(dilemmaId);
  if (!dilemma) throw new HttpError('notFound');
  if (optionId !== null && !findOption(dilemma, optionId)) {
    throw new HttpError('optionInvalid', [{ field: 'optionId', code: 'invalid' }]);
  }
  const now = new Date();
  const storedVote = user.votes.get(dilemmaId);
  const writeTime = resolveWriteTime(
    parseTimestamp(answeredAt),
    storedVote?.answeredAt ?? null,
    now,
  );
  if (storedVote && !writeTime) return toVote(storedVote);

  const vote = { dilemmaId, optionId, answeredAt: writeTime ?? now };
  user.votes.set(dilemmaId, vote);
  return toVote(vote);
}

export const voteRoutes = [
  defineRoute<Schemas['Vote'], Schemas['VoteRequest']>(
    'PUT /votes/{dilemmaId}',
    ({ database, pathId, body, getUser }) =>
      writeVote(database, getUser(), { dilemmaId: pathId, ...body }),
  ),

  defineRoute<Schemas['Vote']>(
    'DELETE /votes/{dilemmaId}',
    ({ database, pathId, query, getUser }) =>
      writeVote(database, getUser(), {
        dilemmaId: pathId,
        optionId: null,
        answeredAt: query.answeredAt,
      }),
  ),

  defineRoute<Schemas['VoteList']>('GET /me/votes', ({ getUser }) => ({
    votes: [...getUser().votes.values()].map(toVote),
  })),
];
