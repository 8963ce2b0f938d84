import { runQuery } from './database';

export interface VoterDemographics {
  ageBand?: string | null;
  country?: string | null;
}

export interface Voter extends VoterDemographics {
  /** At most one option of each dilemma. */
  optionIds: string[];
}

/** Inserts anonymous users, their votes and the matching tally increments in one statement. */
export async function insertVoters(databaseUrl: string, voters: Voter[]): Promise<void> {
  await runQuery(
    databaseUrl,
    `with voter as materialized (
       select gen_random_uuid() as id, "ageBand" as age_band, country, "optionIds" as option_ids
       from jsonb_to_recordset($1) as ("ageBand" text, country text, "optionIds" uuid[])
     ), vote as (
       select voter.id as user_id, age_band, country, dilemma_id, option_id
       from voter, unnest(option_ids) as option_id join options on options.id = option_id
     ), inserted_users as (
       insert into users (id, age_band, country) select id, age_band::age_band, country from voter
     ), inserted_votes as (
       insert into votes (user_id, dilemma_id, option_id, answered_at)
       select user_id, dilemma_id, option_id, now() from vote
     )
     insert into vote_tallies (dilemma_id, option_id, age_band, country, count)
     select dilemma_id, option_id, coalesce(age_band, 'unknown'), coalesce(country, 'unknown'), count(*)
     from vote group by 1, 2, 3, 4 order by 1, 2, 3, 4
     on conflict (dilemma_id, option_id, age_band, country)
     do update set count = vote_tallies.count + excluded.count`,
    [JSON.stringify(voters)],
  );
}

/** Returns the tally of each option of a dilemma, in option order. The API never serves these. */
export async function readTallies(databaseUrl: string, dilemmaId: string): Promise<number[]> {
  const rows = await runQuery<{ voteCount: number }>(
    databaseUrl,
    `select coalesce(sum(count), 0)::integer as "voteCount"
     from options left join vote_tallies on vote_tallies.option_id = options.id
     where options.dilemma_id = $1 group by options.id order by options."order"`,
    [dilemmaId],
  );
  return rows.map((row) => row.voteCount);
}
