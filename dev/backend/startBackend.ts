import type { EnvironmentVariables } from '../processes';
import { createTestDatabase, type TestDatabase } from './database';
import { grantCurator, migrateDatabase } from './serverCommands';
import { startServerInstance, type ServerInstance } from './serverInstance';
import { startSmtpCatcher } from './smtpCatcher';
import { insertVoters, readTallies, type VoterDemographics } from './voters';

/** All test clients share one IP address. */
const RAISED_RATE_LIMITS = {
  SIGNUP_LIMIT_PER_HOUR: '1000000',
  REQUEST_LIMIT_PER_MINUTE: '1000000',
};

interface BackendOptions {
  /** A migrated database to copy. Without one, the database starts empty. */
  template?: TestDatabase;
  /** Overrides of the server's environment variables, such as `CORS_ORIGINS`. */
  settings?: EnvironmentVariables;
}

export interface Backend {
  /** The address of the first server instance. */
  url: string;
  databaseUrl: string;
  /** Starts another server instance on the same database. */
  startInstance: () => Promise<ServerInstance>;
  getEmailCode: (email: string) => string;
  grantCurator: (email: string) => Promise<void>;
  /** Adds `voteCount` users, each with one vote for `optionId`. */
  castVotes: (
    optionId: string,
    voteCount: number,
    demographics?: VoterDemographics,
  ) => Promise<void>;
  /** Returns the tally of each option, in option order. */
  readTallies: (dilemmaId: string) => Promise<number[]>;
  /** Stops every instance and drops the database. */
  stop: () => Promise<void>;
}

/**
 * Starts the real server on a free port, with its own database and SMTP catcher.
 * `buildServer` must have run; the global setup of Jest and of Playwright calls it.
 */
export async function startBackend({ template, settings }: BackendOptions = {}): Promise<Backend> {
  const database = await createTestDatabase(template);
  const smtpCatcher = await startSmtpCatcher();
  const instances: ServerInstance[] = [];

  async function startInstance() {
    const instance = await startServerInstance({
      databaseUrl: database.url,
      smtpUrl: smtpCatcher.url,
      settings: { ...RAISED_RATE_LIMITS, ...settings },
    });
    instances.push(instance);
    return instance;
  }

  async function stop() {
    await Promise.all(instances.map((instance) => instance.stop()));
    await Promise.all([smtpCatcher.stop(), database.drop()]);
  }

  try {
    if (!template) await migrateDatabase(database.url);
    const { url } = await startInstance();
    return {
      url,
      databaseUrl: database.url,
      startInstance,
      getEmailCode: smtpCatcher.getLatestCode,
      grantCurator: (email) => grantCurator(database.url, email),
      castVotes: (optionId, voteCount, demographics) =>
        insertVoters(
          database.url,
          Array.from({ length: voteCount }, () => ({ ...demographics, optionIds: [optionId] })),
        ),
      readTallies: (dilemmaId) => readTallies(database.url, dilemmaId),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
