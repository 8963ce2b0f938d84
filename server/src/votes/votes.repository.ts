import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { dilemmas, users, votes } from '../database/schema/index.js';
import { VoteWriter, type VoteWrite } from './vote-writer.js';

const VOTE_COLUMNS = {
  dilemmaId: votes.dilemmaId,
  optionId: votes.optionId,
  answeredAt: votes.answeredAt,
};

@Injectable()
export class VotesRepository {
  private readonly voteWriter;
  private readonly findVotesStatement;

  constructor(@InjectDatabase() database: Database) {
    this.voteWriter = new VoteWriter(database);
    this.findVotesStatement = database
      .select({ vote: VOTE_COLUMNS })
      .from(users)
      .leftJoin(votes, eq(votes.userId, users.id))
      .where(eq(users.id, sql.placeholder('userId')))
      .orderBy(votes.answeredAt, votes.dilemmaId)
      .prepare('find_votes');
  }

  writeVote(write: VoteWrite) {
    return this.voteWriter.writeVote(write);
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
