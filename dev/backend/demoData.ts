import { createHash } from 'node:crypto';
import { runQuery } from './database';
import { importCatalog } from './serverCommands';
import { insertVoters, type Voter } from './voters';

export const TEST_CURATOR_EMAIL = 'curator@understudy.test';

const VOTER_COUNT = 840;

type Distribution<Value> = [value: Value, weight: number][];

// prettier-ignore
const AGE_BANDS: Distribution<string | null> = [
  ['13-17', 4], ['18-24', 26], ['25-34', 28], ['35-44', 16], ['45-54', 9], ['55+', 4], [null, 13],
];
// prettier-ignore
const COUNTRIES: Distribution<string | null> = [
  ['US', 24], ['RU', 22], ['GB', 11], ['DE', 10], ['KZ', 9], ['FR', 4], ['BR', 4], ['JP', 3], [null, 13],
];

/** One title shows each state: all breakdowns, no group large enough for a breakdown, and locked. */
const FIXED_VOTE_COUNTS: Record<string, number> = {
  'the-dark-knight/the-letter': VOTER_COUNT,
  'the-dark-knight/two-addresses': 64,
  'the-dark-knight/the-ferries': 37,
};

interface DilemmaRow {
  /** `<title slug>/<dilemma slug>`: unlike the id, it is the same in every database. */
  key: string;
  optionIds: string[];
}

/** Returns a number in [0, 1) that depends only on `seed`, so that screenshots are repeatable. */
function getSeededRandom(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

function sampleDistribution<Value>(distribution: Distribution<Value>, seed: string): Value {
  const totalWeight = distribution.reduce((sum, [, weight]) => sum + weight, 0);
  let remainingWeight = getSeededRandom(seed) * totalWeight;
  for (const [value, weight] of distribution) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return value;
  }
  throw new Error(`The distribution for seed "${seed}" has no positive weight`);
}

function getVoteCount({ key }: DilemmaRow): number {
  // Squaring leaves about a third of the dilemmas under the 50-vote threshold.
  return FIXED_VOTE_COUNTS[key] ?? Math.floor(getSeededRandom(key) ** 2 * 450);
}

/** Each group has its own preferences, so that the age and country breakdowns differ. */
function getOptionDistribution(
  dilemma: DilemmaRow,
  groups: (string | null)[],
): Distribution<string> {
  return dilemma.optionIds.map((optionId, index) => {
    const seeds = groups.map((group) => `${dilemma.key}/${index}/${String(group)}`);
    return [optionId, seeds.reduce((weight, seed) => weight * (0.6 + getSeededRandom(seed)), 1)];
  });
}

function generateVoter(index: number, dilemmas: DilemmaRow[]): Voter {
  const ageBand = sampleDistribution(AGE_BANDS, `ageBand/${index}`);
  const country = sampleDistribution(COUNTRIES, `country/${index}`);
  const optionIds = dilemmas
    .filter((dilemma) => index < getVoteCount(dilemma))
    .map((dilemma) => {
      const distribution = getOptionDistribution(dilemma, ['all', ageBand, country]);
      return sampleDistribution(distribution, `${dilemma.key}/voter/${index}`);
    });
  return { ageBand, country, optionIds };
}

/** Imports the starter catalog, and adds the demo voters if the database has no votes. */
export async function addDemoData(databaseUrl: string): Promise<void> {
  await importCatalog(databaseUrl);

  const existingVotes = await runQuery(databaseUrl, 'select from votes limit 1');
  if (existingVotes.length > 0) return;

  const dilemmas = await runQuery<DilemmaRow>(
    databaseUrl,
    `select titles.slug || '/' || dilemmas.slug as key,
            array_agg(options.id order by options."order") as "optionIds"
     from titles
     join dilemmas on dilemmas.title_id = titles.id
     join options on options.dilemma_id = dilemmas.id
     where dilemmas.status = 'published' group by 1`,
  );
  const voters = Array.from({ length: VOTER_COUNT }, (_, index) => generateVoter(index, dilemmas));
  await insertVoters(databaseUrl, voters);
}
