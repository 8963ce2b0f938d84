import { Injectable } from '@nestjs/common';
import { and, count, eq, exists, isNotNull, notExists, sql, type Column } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { dilemmas, options, titles, titleTags, users, votes } from '../database/schema/index.js';
import type { AnswerTotals, CandidateTag, Pole } from './recommendations.rules.js';

const sumColumn = (column: Column) => sql`coalesce(sum(${column}), 0)`.mapWith(Number);

function prepareAnswerTotalsStatement(database: Database) {
  return database
    .select({
      answerCount: count(options.id),
      weightSums: {
        pragIdeal: sumColumn(options.wPragIdeal),
        indColl: sumColumn(options.wIndColl),
        truthMercy: sumColumn(options.wTruthMercy),
      },
    })
    .from(users)
    .leftJoin(votes, eq(votes.userId, users.id))
    .leftJoin(options, eq(options.id, votes.optionId))
    .where(eq(users.id, sql.placeholder('userId')))
    .groupBy(users.id)
    .prepare('find_answer_totals');
}

function prepareCandidateTagsStatement(database: Database) {
  const answer = database
    .select({ dilemmaId: votes.dilemmaId })
    .from(votes)
    .where(
      and(
        eq(votes.userId, sql.placeholder('userId')),
        eq(votes.dilemmaId, dilemmas.id),
        isNotNull(votes.optionId),
      ),
    );
  const unansweredDilemmas = database
    .select({ id: dilemmas.id })
    .from(dilemmas)
    .where(
      and(eq(dilemmas.titleId, titles.id), eq(dilemmas.status, 'published'), notExists(answer)),
    );
  const isTargetPole = sql`(${titleTags.axis}, ${titleTags.direction}) in (
    select * from unnest(${sql.placeholder('axes')}::axis[], ${sql.placeholder('directions')}::int[])
  )`;

  return database
    .select({
      titleId: titleTags.titleId,
      axis: titleTags.axis,
      direction: titleTags.direction,
      strength: titleTags.strength,
    })
    .from(titleTags)
    .innerJoin(titles, eq(titles.id, titleTags.titleId))
    .where(and(isTargetPole, eq(titles.status, 'published'), exists(unansweredDilemmas)))
    .prepare('find_candidate_tags');
}

@Injectable()
export class RecommendationsRepository {
  private readonly answerTotalsStatement;
  private readonly candidateTagsStatement;

  constructor(@InjectDatabase() database: Database) {
    this.answerTotalsStatement = prepareAnswerTotalsStatement(database);
    this.candidateTagsStatement = prepareCandidateTagsStatement(database);
  }

  /** Answers to retired dilemmas count. Returns undefined if the user does not exist. */
  async findAnswerTotals(userId: string): Promise<AnswerTotals | undefined> {
    const [totals] = await this.answerTotalsStatement.execute({ userId });
    return totals;
  }

  /** Tags toward `poles` of published titles with a published dilemma that is still unanswered. */
  findCandidateTags(userId: string, poles: Pole[]): Promise<CandidateTag[]> {
    return this.candidateTagsStatement.execute({
      userId,
      axes: poles.map((pole) => pole.axis),
      directions: poles.map((pole) => pole.direction),
    });
  }
}
