import { Injectable } from '@nestjs/common';
import { and, count, eq, getTableColumns, isNull, or, sql, type Column } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { dilemmas, options, titles, titleTags, users, votes } from '../database/schema/index.js';
import type { AnswerTotals, CandidateTag, Pole } from './recommendations.rules.js';

/** Enough for 5 different titles, since a title can be tagged toward both target poles. */
const MAX_CANDIDATE_COUNT = 10;
const CANDIDATE_ORDER = sql`strength desc, is_first_pole desc, hash`;
/** A literal: with the parameter that `limit()` binds, PostgreSQL plans each execution anew. */
const CANDIDATE_LIMIT = sql`limit ${MAX_CANDIDATE_COUNT}`.inlineParams();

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

/** Sorts the tags first, so that titles are checked only until enough candidates are found. */
function prepareCandidateTagsStatement(database: Database) {
  const userId = sql.placeholder('userId');
  const matchPole = (name: string) =>
    sql`(${titleTags.axis}, ${titleTags.direction})
      = (${sql.placeholder(`${name}Axis`)}, ${sql.placeholder(`${name}Direction`)})`;
  const sortedTags = database
    .select({
      ...getTableColumns(titleTags),
      isFirstPole: matchPole('first').as('is_first_pole'),
      hash: sql`uuid_hash_extended(${titleTags.titleId}, (select uuid_hash(${userId})))`.as('hash'),
    })
    .from(titleTags)
    .where(or(matchPole('first'), matchPole('second')))
    .orderBy(CANDIDATE_ORDER)
    .as('sorted_tags');

  const isAnswer = and(eq(votes.userId, userId), eq(votes.dilemmaId, dilemmas.id));
  const unansweredDilemma = database
    .select({ id: dilemmas.id })
    .from(titles)
    .innerJoin(dilemmas, and(eq(dilemmas.titleId, titles.id), eq(dilemmas.status, 'published')))
    .leftJoin(votes, isAnswer)
    .where(
      and(
        eq(titles.id, sortedTags.titleId),
        eq(titles.status, 'published'),
        isNull(votes.optionId),
      ),
    )
    .limit(1)
    .as('unanswered_dilemma');

  const { titleId, axis, direction, strength } = sortedTags;
  return database
    .select({ titleId, axis, direction, strength })
    .from(sortedTags)
    .crossJoinLateral(unansweredDilemma)
    .orderBy(sql`${CANDIDATE_ORDER} ${CANDIDATE_LIMIT}`)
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

  /** The best tags toward either pole, of published titles with an unanswered published dilemma. */
  findCandidateTags(
    userId: string,
    firstPole: Pole,
    secondPole = firstPole,
  ): Promise<CandidateTag[]> {
    return this.candidateTagsStatement.execute({
      userId,
      firstAxis: firstPole.axis,
      firstDirection: firstPole.direction,
      secondAxis: secondPole.axis,
      secondDirection: secondPole.direction,
    });
  }
}
