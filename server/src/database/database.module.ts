import { Global, Inject, Logger, Module, type OnApplicationShutdown } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { connectDatabase, type PooledDatabase } from './database.js';

/** Injection token of the request pool's `Database`. */
export const DATABASE = Symbol('DATABASE');

export const InjectDatabase = () => Inject(DATABASE);

// A suspended instance releases its locks before a statement that waits for them times out, and
// both happen within the app's 5 s request timeout.
const IDLE_TRANSACTION_TIMEOUT_MS = 2500;
const STATEMENT_TIMEOUT_MS = 4500;
/** Measured by the client, for a database host that accepts data and never responds. */
const QUERY_TIMEOUT_MS = 5000;

function connectRequestPool(settings: Settings): PooledDatabase {
  const logger = new Logger('Database');
  return connectDatabase(
    {
      connectionString: settings.DATABASE_URL,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    },
    (error) => {
      logger.warn(error);
    },
  );
}

@Global()
@Module({
  providers: [{ provide: DATABASE, inject: [SETTINGS], useFactory: connectRequestPool }],
  exports: [DATABASE],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(@InjectDatabase() private readonly database: PooledDatabase) {}

  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
