import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { bindArray } from '../database/bind-array.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import {
  dilemmas,
  options,
  statsSnapshots,
  tallyRevisions,
  titles,
  voteTallies,
} from '../database/schema/index.js';
import { IS_RELEASED_DILEMMA } from '../votes/vote-statement.js';
import type { Tally } from './stats.rules.js';

export type SnapshotRow = typeof statsSnapshots.$inferInsert;

/** Each term only increases, so an equal sum means that none has changed. */
const REVISION = sql`${dilemmas.version} + (
  select coalesce(sum(revision), 0) from ${tallyRevisions} where dilemma_id = ${dilemmas.id}
)`.mapWith(Number);

@Injectable()
export class StatsRepository {
  private readonly findTalliesStatement;
  private readonly findRevisionsStatement;

  constructor(@InjectDatabase() private readonly database: Database) {
    this.findTalliesStatement = database
      .select({
        dilemmaId: dilemmas.id,
        revision: REVISION,
        optionIds: sql<string[]>`array(
          select id from ${options} where dilemma_id = ${dilemmas.id} order by "order"
        )`,
        tallies: sql<Tally[]>`(
          select coalesce(json_agg(subtotal), '[]')
          from (
            select option_id as "optionId", age_band as "ageBand", country, sum(count) as count
            from ${voteTallies}
            where dilemma_id = ${dilemmas.id}
            group by grouping sets ((option_id, age_band), (option_id, country))
          ) as subtotal
        )`,
        snapshots: statsSnapshots.groupCounts,
        version: statsSnapshots.version,
      })
      .from(dilemmas)
      .innerJoin(titles, IS_RELEASED_DILEMMA)
      .leftJoin(statsSnapshots, eq(statsSnapshots.dilemmaId, dilemmas.id))
      // Not `bindArray`: its generic plan scans all snapshots of a small catalog, and is slower.
      .where(sql`${dilemmas.id} = any(${sql.placeholder('dilemmaIds')})`)
      .orderBy(dilemmas.id)
      .prepare('find_tallies');
    this.findRevisionsStatement = database
      .select({ dilemmaId: dilemmas.id, revision: REVISION })
      .from(dilemmas)
      .where(sql`${dilemmas.id} = any(${bindArray('dilemmaIds', 'uuid')})`)
      .prepare('find_revisions');
  }

  async findRevisions(dilemmaIds: string[]) {
    return dilemmaIds.length === 0 ? [] : this.findRevisionsStatement.execute({ dilemmaIds });
  }

  /** Reads tallies and snapshots in one statement, so that they are consistent. Sorted by id. */
  findTallies(dilemmaIds: string[]) {
    return this.findTalliesStatement.execute({ dilemmaIds });
  }

  /**
   * Stores each row whose `version` directly follows the stored one, and returns the dilemma ids
   * of the others. `rows` must be sorted by dilemma id, so that concurrent calls cannot deadlock.
   */
  async saveSnapshots(rows: SnapshotRow[]): Promise<string[]> {
    if (rows.length === 0) return [];
    const savedRows = await this.database
      .insert(statsSnapshots)
      .values(rows)
      .onConflictDoUpdate({
        target: statsSnapshots.dilemmaId,
        set: { groupCounts: sql`excluded.group_counts`, version: sql`excluded.version` },
        setWhere: sql`${statsSnapshots.version} = excluded.version - 1`,
      })
      .returning({ dilemmaId: statsSnapshots.dilemmaId });
    const savedIds = new Set(savedRows.map((row) => row.dilemmaId));
    return rows.map((row) => row.dilemmaId).filter((dilemmaId) => !savedIds.has(dilemmaId));
  }
}
