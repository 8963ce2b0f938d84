import { Injectable } from '@nestjs/common';
import { desc, eq, lt, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database.js';
import { emailCodes } from '../database/schema/index.js';

type EmailCode = typeof emailCodes.$inferSelect;

@Injectable()
export class EmailCodesRepository {
  /**
   * Serializes all work on one address across instances, and returns its codes, newest first.
   * The lock is advisory because the first request for an address has no row to lock.
   */
  async lockCodes(transaction: Transaction, emailHash: string): Promise<EmailCode[]> {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`);
    return transaction
      .select()
      .from(emailCodes)
      .where(eq(emailCodes.emailHash, emailHash))
      .orderBy(desc(emailCodes.createdAt));
  }

  async insertCode(database: Database, values: typeof emailCodes.$inferInsert): Promise<void> {
    await database.insert(emailCodes).values(values);
  }

  async updateCode(database: Database, id: string, values: Partial<EmailCode>): Promise<void> {
    await database.update(emailCodes).set(values).where(eq(emailCodes.id, id));
  }

  async deleteCode(database: Database, id: string): Promise<void> {
    await database.delete(emailCodes).where(eq(emailCodes.id, id));
  }

  async deleteCodesByEmail(database: Database, emailHash: string): Promise<void> {
    await database.delete(emailCodes).where(eq(emailCodes.emailHash, emailHash));
  }

  async deleteCodesBefore(database: Database, cutoffTime: Date): Promise<void> {
    await database.delete(emailCodes).where(lt(emailCodes.createdAt, cutoffTime));
  }
}
