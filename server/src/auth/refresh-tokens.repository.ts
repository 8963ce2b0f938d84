import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';
import type { Database, Transaction } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { refreshTokens } from '../database/schema/index.js';

/** A token has 256 random bits, so a fast unkeyed hash is sufficient. */
function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/**
 * Refresh tokens neither rotate nor expire: one is an anonymous user's only credential, so a lost
 * response must not invalidate it.
 */
@Injectable()
export class RefreshTokensRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async createToken(transaction: Transaction, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await transaction.insert(refreshTokens).values({ tokenHash: hashToken(token), userId });
    return token;
  }

  async findUserId(token: string): Promise<string | undefined> {
    const [row] = await this.database
      .select({ userId: refreshTokens.userId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, hashToken(token)));
    return row?.userId;
  }

  async deleteToken(userId: string, token: string): Promise<void> {
    await this.database
      .delete(refreshTokens)
      .where(and(eq(refreshTokens.tokenHash, hashToken(token)), eq(refreshTokens.userId, userId)));
  }

  async transferTokens(
    transaction: Transaction,
    sourceUserId: string,
    targetUserId: string,
  ): Promise<void> {
    await transaction
      .update(refreshTokens)
      .set({ userId: targetUserId })
      .where(eq(refreshTokens.userId, sourceUserId));
  }
}
