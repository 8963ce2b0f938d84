import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { createBatchLoader } from '../database/create-batch-loader.js';
import { getSqlState, SQL_STATES } from '../database/database-errors.js';
import type { Database, Transaction } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { dilemmas, users, votes } from '../database/schema/index.js';
import { prepareVoteStatement } from './vote-statement.js';

export interface VoteWrite {
  userId: string;
  dilemmaId: string;
  /** Null removes the vote. */
  optionId: string | null;
  answeredAt?: Date;
}

const VOTE_COLUMNS = {
  dilemmaId: votes.dilemmaId,
  optionId: votes.optionId,
  answeredAt: votes.answeredAt,
};

/** A second write of the same vote, or an option that was removed during the statement. */
function isCausedByOneWrite(error: unknown): boolean {
  const sqlState = getSqlState(error);
  return (
    sqlState === SQL_STATES.cardinalityViolation || sqlState === SQL_STATES.foreignKeyViolation
  );
}

@Injectable()
export class VotesRepository {
  private readonly voteStatement;
  private readonly findVotesStatement;
  private readonly voteWriter = createBatchLoader((writes: readonly VoteWrite[]) =>
    this.writeVotes(writes),
  );

  constructor(@InjectDatabase() database: Database) {
    this.voteStatement = prepareVoteStatement(database);
    this.findVotesStatement = database
      .select({ vote: VOTE_COLUMNS })
      .from(users)
      .leftJoin(votes, eq(votes.userId, users.id))
      .where(eq(users.id, sql.placeholder('userId')))
      .orderBy(votes.answeredAt, votes.dilemmaId)
      .prepare('find_votes');
  }

  /** Concurrent writes share one statement and one commit. Resolves after that commit. */
  async writeVote(write: VoteWrite) {
    try {
      return await this.voteWriter.load(write);
    } catch (error) {
      if (!isCausedByOneWrite(error)) throw error;
      // The batch was rolled back, and each of its writes is repeated on its own.
      const [row] = await this.writeVotes([write]);
      return row;
    }
  }

  private writeVotes(writes: readonly VoteWrite[]) {
    return this.voteStatement.execute({
      userIds: writes.map((write) => write.userId),
      dilemmaIds: writes.map((write) => write.dilemmaId),
      optionIds: writes.map((write) => write.optionId),
      answerTimes: writes.map((write) => write.answeredAt?.toISOString()),
    });
  }

  /** Returns undefined if the user does not exist. */
  async findVotes(userId: string) {
    const rows = await this.findVotesStatement.execute({ userId });
    return rows.length === 0 ? undefined : rows.flatMap(({ vote }) => vote ?? []);
  }

  /** Reads the votes of locked users and keeps their dilemmas from being deleted until commit. */
  lockVotes(transaction: Transaction, userIds: string[]) {
    return transaction
      .select({ userId: votes.userId, ...VOTE_COLUMNS })
      .from(votes)
      .innerJoin(dilemmas, eq(dilemmas.id, votes.dilemmaId))
      .where(inArray(votes.userId, userIds))
      .orderBy(dilemmas.id)
      .for('key share', { of: dilemmas });
  }

  async deleteVotes(transaction: Transaction, userId: string): Promise<void> {
    await transaction.delete(votes).where(eq(votes.userId, userId));
  }

  /** Replaces the target's votes on `dilemmaIds` with the source's. */
  async transferVotes(
    transaction: Transaction,
    sourceUserId: string,
    targetUserId: string,
    dilemmaIds: string[],
  ): Promise<void> {
    const matchVotes = (userId: string) =>
      and(eq(votes.userId, userId), inArray(votes.dilemmaId, dilemmaIds));
    await transaction.delete(votes).where(matchVotes(targetUserId));
    await transaction.update(votes).set({ userId: targetUserId }).where(matchVotes(sourceUserId));
  }
}
