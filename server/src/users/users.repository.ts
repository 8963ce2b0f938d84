import { Injectable } from '@nestjs/common';
import { eq, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { bindArray } from '../database/bind-array.js';
import { createBatchLoader } from '../database/create-batch-loader.js';
import type { Database, Transaction } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { users, type User } from '../database/schema/index.js';
import { UserNotFoundError } from '../errors/api-error.js';
import type { Locale } from './users.rules.js';

function requireUser(user: User | undefined): User {
  if (!user) throw new UserNotFoundError();
  return user;
}

/** Methods that return the user with `userId` throw `UserNotFoundError` if there is none. */
@Injectable()
export class UsersRepository {
  private readonly findUsersStatement;
  private readonly userLoader = createBatchLoader(async (userIds: readonly string[]) => {
    const rows = await this.findUsersStatement.execute({ userIds });
    return userIds.map((userId) => rows.find((row) => row.id === userId));
  });

  constructor(@InjectDatabase() database: Database) {
    this.findUsersStatement = database
      .select()
      .from(users)
      .where(sql`${users.id} = any(${bindArray('userIds', 'uuid')})`)
      .prepare('find_users');
  }

  async getUser(userId: string): Promise<User> {
    return requireUser(await this.userLoader.load(userId));
  }

  /** Returns the id of the new user. */
  async insertUser(transaction: Transaction, locale: Locale): Promise<string> {
    const id = randomUUID();
    await transaction.insert(users).values({ id, locale });
    return id;
  }

  async lockUser(transaction: Transaction, userId: string): Promise<User> {
    const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
    return requireUser(user);
  }

  /** Locks both rows in id order, so that concurrent merges cannot deadlock. */
  async lockUserAndEmailOwner(transaction: Transaction, userId: string, email: string) {
    const rows = await transaction
      .select()
      .from(users)
      .where(or(eq(users.id, userId), eq(users.email, email)))
      .orderBy(users.id)
      .for('update');
    return {
      user: requireUser(rows.find((row) => row.id === userId)),
      emailOwner: rows.find((row) => row.email === email),
    };
  }

  async updateUser(database: Database, userId: string, values: Partial<User>): Promise<User> {
    const [user] = await database.update(users).set(values).where(eq(users.id, userId)).returning();
    return requireUser(user);
  }

  async deleteUser(transaction: Transaction, userId: string): Promise<void> {
    await transaction.delete(users).where(eq(users.id, userId));
  }
}
