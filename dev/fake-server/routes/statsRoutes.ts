import {
  rankRecommendations,
  selectTargetPoles,
} from '../../../server/src/recommendations/recommendations.rules';
import {
  formatStats,
  publishStats,
  UNKNOWN_GROUP_KEY,
  type Breakdown,
  type Tally,
} from '../../../server/src/stats/stats.rules';
import { getWeight, mapAxes } from '../../../src/domain/axes';
import { findOption } from '../../../src/domain/catalog';
import type { Schemas } from '../../../src/services/api/types';
import type { Database, UserRow } from '../database';
import { defineRoute, HttpError } from '../router';

function listTallies(database: Database, dilemmaId: string): Tally[] {
  return [...database.users.values()].flatMap(({ votes, ageBand, country }) => {
    const optionId = votes.get(dilemmaId)?.optionId;
    if (!optionId) return [];
    return {
      optionId,
      ageBand: ageBand ?? UNKNOWN_GROUP_KEY,
      country: country ?? UNKNOWN_GROUP_KEY,
      count: 1,
    };
  });
}

function getStats(database: Database, dilemmaId: string, breakdown: Breakdown) {
  const dilemma = database.dilemmas.get(dilemmaId);
  if (!dilemma) throw new HttpError('notFound');
  const storedSnapshots = database.statsSnapshots.get(dilemmaId) ?? null;
  const publication = publishStats(listTallies(database, dilemmaId), storedSnapshots);
  database.statsSnapshots.set(dilemmaId, publication.snapshots);
  const optionIds = dilemma.options.map((option) => option.id);
  return formatStats(publication, optionIds, breakdown);
}

function listRecommendations({ titles, dilemmas, tags }: Database, user: UserRow) {
  const chosenOptions = [...user.votes.values()].flatMap(
    (vote) => findOption(dilemmas.get(vote.dilemmaId), vote.optionId) ?? [],
  );
  const targetPoles = selectTargetPoles({
    answerCount: chosenOptions.length,
    weightSums: mapAxes((axis) =>
      chosenOptions.reduce((sum, option) => sum + getWeight(option, axis), 0),
    ),
  });
  const unansweredTitleIds = [...dilemmas.values()]
    .filter(({ id, status }) => status === 'published' && !user.votes.get(id)?.optionId)
    .map((dilemma) => dilemma.titleId);
  const candidateTags = tags.filter(
    ({ titleId }) =>
      titles.get(titleId)?.status === 'published' && unansweredTitleIds.includes(titleId),
  );
  return rankRecommendations(user.id, targetPoles, candidateTags);
}

export const statsRoutes = [
  defineRoute<Schemas['Stats']>(
    'GET /stats/{dilemmaId}',
    ({ database, pathId, query: { by }, getUser }) => {
      getUser();
      return getStats(database, pathId, by === 'age' || by === 'country' ? by : 'all');
    },
  ),

  defineRoute<Schemas['StatsList']>('GET /me/stats', ({ database, getUser }) => ({
    stats: [...getUser().votes.values()]
      .filter((vote) => vote.optionId !== null)
      .map(({ dilemmaId }) => ({ dilemmaId, ...getStats(database, dilemmaId, 'all') })),
  })),

  defineRoute<Schemas['Recommendation'][]>('GET /recommendations', ({ database, getUser }) =>
    listRecommendations(database, getUser()),
  ),
];
