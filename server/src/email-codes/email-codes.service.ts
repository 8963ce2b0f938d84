import { Inject, Injectable } from '@nestjs/common';
import { createHmac, hkdfSync, randomInt, randomUUID } from 'node:crypto';
import type { Database, Transaction } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError, RateLimitError } from '../errors/api-error.js';
import { SETTINGS, type Settings } from '../settings/settings.js';
import type { Locale } from '../users/users.rules.js';
import { renderCodeMessage } from './code-message.js';
import { EmailCodesRepository } from './email-codes.repository.js';
import {
  CODE_LENGTH,
  findRequestLimit,
  isCodeActive,
  QUOTA_WINDOW_MS,
} from './email-codes.rules.js';
import { MailService } from './mail.service.js';

@Injectable()
export class EmailCodesService {
  private readonly hashKey: Buffer;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    @InjectDatabase() private readonly database: Database,
    private readonly repository: EmailCodesRepository,
    private readonly mailService: MailService,
  ) {
    this.hashKey = Buffer.from(hkdfSync('sha256', settings.JWT_SECRET, '', 'email-codes', 32));
  }

  /** A failed delivery counts toward no limit of the address and leaves its last code valid. */
  async sendCode(email: string, locale: Locale): Promise<void> {
    await this.repository.deleteCodesBefore(this.database, new Date(Date.now() - QUOTA_WINDOW_MS));
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const codeId = await this.reserveCode(email, code);
    try {
      await this.mailService.sendMessage(email, renderCodeMessage(code, locale));
    } catch (error) {
      await this.repository.deleteCode(this.database, codeId);
      throw error;
    }
    await this.repository.updateCode(this.database, codeId, { isSent: true });
  }

  /**
   * Checks `code` against the last one sent to `email`, then runs `onVerified` in the same
   * transaction. If `onVerified` throws, the code stays unused.
   */
  async consumeCode<Result>(
    email: string,
    code: string,
    onVerified: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.database.transaction(async (transaction) => {
      const storedCodes = await this.repository.lockCodes(transaction, this.hashValues(email));
      const storedCode = storedCodes.find(({ isSent }) => isSent);
      if (!storedCode || !isCodeActive(storedCode, new Date())) {
        throw new ApiError('codeExpired', 'The address has no active code. Request a new one.');
      }

      const { id, codeHash, attemptCount } = storedCode;
      if (codeHash !== this.hashValues(email, code)) {
        await this.repository.updateCode(transaction, id, { attemptCount: attemptCount + 1 });
        // Returned, not thrown, so that the attempt is committed.
        return new ApiError('codeInvalid', 'The code does not match.');
      }
      const verifiedResult = await onVerified(transaction);
      await this.repository.updateCode(transaction, id, { isUsed: true });
      return verifiedResult;
    });
    if (result instanceof ApiError) throw result;
    return result;
  }

  deleteCodes(transaction: Transaction, email: string): Promise<void> {
    return this.repository.deleteCodesByEmail(transaction, this.hashValues(email));
  }

  /** Stores an unsent code and returns its id, so that no lock is held during SMTP delivery. */
  private reserveCode(email: string, code: string): Promise<string> {
    const emailHash = this.hashValues(email);
    const codeHash = this.hashValues(email, code);
    return this.database.transaction(async (transaction) => {
      const storedCodes = await this.repository.lockCodes(transaction, emailHash);
      const requestTimes = storedCodes.map((storedCode) => storedCode.createdAt);
      const createdAt = new Date();
      const limit = findRequestLimit(requestTimes, createdAt);
      if (limit) {
        const message = 'Too many codes were requested for this address.';
        throw new RateLimitError(limit.code, message, limit.retryAfterMs);
      }

      const id = randomUUID();
      await this.repository.insertCode(transaction, { id, emailHash, codeHash, createdAt });
      return id;
    });
  }

  private hashValues(...values: string[]): string {
    return createHmac('sha256', this.hashKey).update(JSON.stringify(values)).digest('base64url');
  }
}
