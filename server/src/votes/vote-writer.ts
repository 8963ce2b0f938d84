import { createBatchLoader } from '../database/create-batch-loader.js';
import { isForeignKeyViolation } from '../database/database-errors.js';
import type { Database } from '../database/database.js';
import { prepareVoteStatement } from './vote-statement.js';

export interface VoteWrite {
  userId: string;
  dilemmaId: string;
  /** Null removes the vote. */
  optionId: string | null;
  answeredAt?: Date;
}

function toParameters(writes: readonly VoteWrite[]) {
  return {
    userIds: writes.map((write) => write.userId),
    dilemmaIds: writes.map((write) => write.dilemmaId),
    optionIds: writes.map((write) => write.optionId),
    answerTimes: writes.map((write) => write.answeredAt?.toISOString()),
  };
}

/**
 * Concurrent writes share one statement and one commit. A write that its batch did not store is
 * repeated on its own, where it waits for its locks and its error affects no other write.
 */
export class VoteWriter {
  private readonly batchStatement;
  private readonly singleStatement;
  private readonly loader = createBatchLoader((writes: readonly VoteWrite[]) =>
    this.writeBatch(writes),
  );

  constructor(database: Database) {
    this.batchStatement = prepareVoteStatement(database, 'skip');
    this.singleStatement = prepareVoteStatement(database, 'wait');
  }

  /** Resolves after the commit, with the write's row of the vote statement. */
  async writeVote(write: VoteWrite) {
    const batchRow = await this.loader.load(write);
    if (batchRow?.answeredAt) return batchRow;
    const [row] = await this.singleStatement.execute(toParameters([write]));
    return row;
  }

  private async writeBatch(writes: readonly VoteWrite[]) {
    // One statement cannot write the same row twice.
    const writesByKey = new Map(writes.map((write) => [write.userId + write.dilemmaId, write]));
    const uniqueWrites = [...writesByKey.values()];
    try {
      const rows = await this.batchStatement.execute(toParameters(uniqueWrites));
      return writes.map((write) => rows[uniqueWrites.indexOf(write)]);
    } catch (error) {
      // A curator removed an option during the statement, which rolled the batch back.
      if (isForeignKeyViolation(error)) return writes.map(() => undefined);
      throw error;
    }
  }
}
