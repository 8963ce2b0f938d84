import { sql } from 'drizzle-orm';
import type { Database } from '../../src/database/database.js';

/** The tally rows that differ from a recount of all votes. */
export async function findTallyMismatches(database: Database) {
  const { rows } = await database.execute(sql`
    with recount as (
      select dilemma_id, option_id, coalesce(age_band::text, 'unknown') as age_band,
        coalesce(country, 'unknown') as country, count(*) as expected_count
      from votes join users on users.id = votes.user_id
      where option_id is not null
      group by 1, 2, 3, 4
    )
    select * from vote_tallies full join recount using (dilemma_id, option_id, age_band, country)
    where coalesce(count, 0) <> coalesce(expected_count, 0)`);
  return rows;
}
