import { Injectable } from '@nestjs/common';
import { isForeignKeyViolation } from '../database/database-errors.js';
import type { Transaction } from '../database/database.js';
import type { User } from '../database/schema/index.js';
import { ApiError, UserNotFoundError } from '../errors/api-error.js';
import type { Demographics } from '../users/users.rules.js';
import { updateTallies } from './tallies.js';
import type { VoteWrite } from './vote-writer.js';
import { VotesRepository } from './votes.repository.js';
import { mergeVotes } from './votes.rules.js';
import type { Vote } from './votes.schemas.js';

function createInvalidOptionError(dilemmaId: string): ApiError {
  return new ApiError('optionInvalid', `optionId is not an option of dilemma ${dilemmaId}.`, [
    { field: 'optionId', code: 'invalid' },
  ]);
}

/** Keeps votes and tallies consistent. Methods that take a transaction need their users locked. */
@Injectable()
export class VotesService {
  constructor(private readonly repository: VotesRepository) {}

  /** Returns the stored vote, which is a newer one if `write` was ignored. */
  async writeVote(write: VoteWrite): Promise<Vote> {
    const { dilemmaId } = write;
    const row = await this.repository.writeVote(write).catch((error: unknown) => {
      // A curator removed the option while the statement waited for the dilemma's lock.
      throw isForeignKeyViolation(error) ? createInvalidOptionError(dilemmaId) : error;
    });
    if (!row?.isUserFound) throw new UserNotFoundError();
    if (!row.isDilemmaFound) throw new ApiError('notFound', `Dilemma ${dilemmaId} does not exist.`);
    if (!row.answeredAt) throw createInvalidOptionError(dilemmaId);
    return { dilemmaId, optionId: row.optionId, answeredAt: row.answeredAt.toISOString() };
  }

  async listVotes(userId: string): Promise<Vote[]> {
    const votes = await this.repository.findVotes(userId);
    if (!votes) throw new UserNotFoundError();
    return votes.map((vote) => ({ ...vote, answeredAt: vote.answeredAt.toISOString() }));
  }

  async moveTallies(
    transaction: Transaction,
    user: User,
    demographics: Demographics,
  ): Promise<void> {
    const votes = await this.repository.lockVotes(transaction, [user.id]);
    await updateTallies(transaction, {
      removed: [{ demographics: user, votes }],
      added: [{ demographics, votes }],
    });
  }

  async deleteUserVotes(transaction: Transaction, user: User): Promise<void> {
    const votes = await this.repository.lockVotes(transaction, [user.id]);
    await this.repository.deleteVotes(transaction, user.id);
    await updateTallies(transaction, { removed: [{ demographics: user, votes }], added: [] });
  }

  /** Leaves `target` with the newest vote per dilemma, counted under `demographics`. */
  async mergeUserVotes(
    transaction: Transaction,
    source: User,
    target: User,
    demographics: Demographics,
  ): Promise<void> {
    const votes = await this.repository.lockVotes(transaction, [source.id, target.id]);
    const sourceVotes = votes.filter((vote) => vote.userId === source.id);
    const targetVotes = votes.filter((vote) => vote.userId === target.id);
    const mergedVotes = mergeVotes(targetVotes, sourceVotes);
    const transferredDilemmaIds = mergedVotes
      .filter((vote) => vote.userId === source.id)
      .map((vote) => vote.dilemmaId);

    await this.repository.transferVotes(transaction, source.id, target.id, transferredDilemmaIds);
    await this.repository.deleteVotes(transaction, source.id);
    await updateTallies(transaction, {
      removed: [
        { demographics: source, votes: sourceVotes },
        { demographics: target, votes: targetVotes },
      ],
      added: [{ demographics, votes: mergedVotes }],
    });
  }
}
