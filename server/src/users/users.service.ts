import { Injectable } from '@nestjs/common';
import type { Database, Transaction } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import type { User } from '../database/schema/index.js';
import { EmailCodesService } from '../email-codes/email-codes.service.js';
import { resolveWriteTime } from '../votes/votes.rules.js';
import { VotesService } from '../votes/votes.service.js';
import { UsersRepository } from './users.repository.js';
import { mergeDemographics, type Locale } from './users.rules.js';
import type { DemographicsRequest, Me } from './users.schemas.js';

function toMe(user: User): Me {
  return {
    id: user.id,
    isAnonymous: user.email === null,
    isCurator: user.isCurator,
    email: user.email,
    locale: user.locale,
    ageBand: user.ageBand,
    country: user.country,
    demographicsChangedAt: user.demographicsChangedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

@Injectable()
export class UsersService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: UsersRepository,
    private readonly votesService: VotesService,
    private readonly emailCodesService: EmailCodesService,
  ) {}

  async getMe(userId: string): Promise<Me> {
    return toMe(await this.repository.getUser(userId));
  }

  async updateLocale(userId: string, locale: Locale): Promise<Me> {
    return toMe(await this.repository.updateUser(this.database, userId, { locale }));
  }

  updateDemographics(userId: string, request: DemographicsRequest): Promise<Me> {
    const { ageBand, country, changedAt } = request;
    return this.database.transaction(async (transaction) => {
      const user = await this.repository.lockUser(transaction, userId);
      const writeTime = resolveWriteTime(changedAt, user.demographicsChangedAt, new Date());
      if (!writeTime) return toMe(user);

      const demographics = { ageBand, country, demographicsChangedAt: writeTime };
      const updatedUser = await this.repository.updateUser(transaction, userId, demographics);
      await this.votesService.moveTallies(transaction, user, demographics);
      return toMe(updatedUser);
    });
  }

  deleteUser(userId: string): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const user = await this.repository.lockUser(transaction, userId);
      if (user.email) await this.emailCodesService.deleteCodes(transaction, user.email);
      await this.votesService.deleteUserVotes(transaction, user);
      await this.repository.deleteUser(transaction, userId);
    });
  }

  /** Moves the data of `source` to `target` and deletes `source`. Both must be locked. */
  async mergeUsers(transaction: Transaction, source: User, target: User): Promise<void> {
    const demographics = mergeDemographics(target, source);
    // The source is the phone in use, so its locale is the user's latest choice.
    await this.repository.updateUser(transaction, target.id, {
      ...demographics,
      locale: source.locale,
    });
    await this.votesService.mergeUserVotes(transaction, source, target, demographics);
    await this.repository.deleteUser(transaction, source.id);
  }
}
