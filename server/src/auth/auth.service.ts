import { Injectable } from '@nestjs/common';
import type { Database, Transaction } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { EmailCodesService } from '../email-codes/email-codes.service.js';
import { ApiError } from '../errors/api-error.js';
import { UsersRepository } from '../users/users.repository.js';
import type { Locale } from '../users/users.rules.js';
import { UsersService } from '../users/users.service.js';
import { AccessTokenService } from './access-token.service.js';
import type { AccessToken, Tokens } from './auth.schemas.js';
import { RefreshTokensRepository } from './refresh-tokens.repository.js';

@Injectable()
export class AuthService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly accessTokenService: AccessTokenService,
    private readonly emailCodesService: EmailCodesService,
    private readonly refreshTokensRepository: RefreshTokensRepository,
    private readonly usersRepository: UsersRepository,
    private readonly usersService: UsersService,
  ) {}

  createAnonymousAccount(locale: Locale): Promise<Tokens> {
    return this.database.transaction(async (transaction) => {
      const userId = await this.usersRepository.insertUser(transaction, locale);
      return this.issueTokens(transaction, userId);
    });
  }

  async refreshAccessToken(refreshToken: string): Promise<AccessToken> {
    const userId = await this.refreshTokensRepository.findUserId(refreshToken);
    if (!userId) throw new ApiError('unauthorized', 'refreshToken is unknown or revoked.');
    return { accessToken: this.accessTokenService.signToken(userId) };
  }

  async revokeRefreshToken(userId: string, refreshToken: string): Promise<void> {
    const user = await this.usersRepository.getUser(userId);
    await this.refreshTokensRepository.deleteToken(user.id, refreshToken);
  }

  async requestEmailCode(userId: string, email: string): Promise<void> {
    const { locale } = await this.usersRepository.getUser(userId);
    await this.emailCodesService.sendCode(email, locale);
  }

  async verifyEmailCode(userId: string, email: string, code: string): Promise<Tokens> {
    // A deleted user gets 401 before any attempt is counted.
    await this.usersRepository.getUser(userId);
    return this.emailCodesService.consumeCode(email, code, async (transaction) => {
      const linkedUserId = await this.linkEmail(transaction, userId, email);
      return this.issueTokens(transaction, linkedUserId);
    });
  }

  /** Returns the id of the account that holds both `email` and the user's data afterwards. */
  private async linkEmail(
    transaction: Transaction,
    userId: string,
    email: string,
  ): Promise<string> {
    const { user, emailOwner } = await this.usersRepository.lockUserAndEmailOwner(
      transaction,
      userId,
      email,
    );
    if (user.email === email) return user.id;
    if (user.email !== null) {
      throw new ApiError('accountAlreadyLinked', 'The account is linked to another address.');
    }
    if (!emailOwner) {
      await this.usersRepository.updateUser(transaction, user.id, { email });
      return user.id;
    }

    // The phone's old refresh token keeps working, in case the response is lost.
    await this.refreshTokensRepository.transferTokens(transaction, user.id, emailOwner.id);
    await this.usersService.mergeUsers(transaction, user, emailOwner);
    return emailOwner.id;
  }

  private async issueTokens(transaction: Transaction, userId: string): Promise<Tokens> {
    return {
      accessToken: this.accessTokenService.signToken(userId),
      refreshToken: await this.refreshTokensRepository.createToken(transaction, userId),
    };
  }
}
