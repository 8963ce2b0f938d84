import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll } from 'vitest';
import { AccessTokenService } from '../../src/auth/access-token.service.js';
import { createApp } from '../../src/create-app.js';
import { users } from '../../src/database/schema/index.js';
import { createLogger } from '../../src/logging/logger.js';
import { parseSettings } from '../../src/settings/settings.js';
import { createTestDatabase } from './test-database.js';

export const TEST_ENVIRONMENT = {
  JWT_SECRET: 'test-secret-with-at-least-32-characters',
  // Tests that send mail start an SMTP server and override this.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Understudy <no-reply@understudy.test>',
  SIGNUP_LIMIT_PER_HOUR: '1000000',
  REQUEST_LIMIT_PER_MINUTE: '1000000',
};

/** Starts a server instance on the existing database at `environment.DATABASE_URL`. */
export async function startInstance(environment: Record<string, string>) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const app = await createApp(parseSettings({ ...TEST_ENVIRONMENT, ...environment }), logger);
  await app.init();
  await app.getHttpAdapter().getInstance().ready();

  /** An HTTP client. In its responses, `body` is the parsed JSON, or else a Buffer. */
  function createClient(accessToken?: string) {
    const authorization = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    async function send(options: InjectOptions) {
      const headers = { ...authorization, ...options.headers };
      const response = await app.inject({ ...options, headers });
      const isJson =
        String(response.headers['content-type']).includes('json') &&
        !response.headers['content-encoding'];
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    }
    return {
      send,
      get: (url: string) => send({ method: 'GET', url }),
      post: (url: string, payload?: object) => send({ method: 'POST', url, payload }),
      put: (url: string, payload?: object) => send({ method: 'PUT', url, payload }),
      delete: (url: string) => send({ method: 'DELETE', url }),
    };
  }

  return { app, environment, logLines, createClient, publicClient: createClient() };
}

/** Starts a server on a new database. The caller must call `close`. */
export async function startTestServer(environment: Record<string, string> = {}) {
  const { url, database, drop } = await createTestDatabase();
  const instance = await startInstance({ DATABASE_URL: url, ...environment }).catch(
    async (error) => {
      await drop();
      throw error;
    },
  );
  return {
    ...instance,
    database,
    databaseUrl: url,
    /** Inserts a user and returns a client that is authenticated as that user. */
    async createUser(values: typeof users.$inferInsert = {}) {
      const [{ id }] = await database.insert(users).values(values).returning();
      const accessToken = instance.app.get(AccessTokenService).signToken(id);
      return { id, accessToken, ...instance.createClient(accessToken) };
    },
    async close() {
      await instance.app.close();
      await drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the enclosing file or `describe` block. Its fields are set in `beforeAll`. */
export function useTestServer(getEnvironment = (): Record<string, string> => ({})) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(getEnvironment()));
  });
  afterAll(() => server.close?.());
  return server;
}

/** A second instance with the database and settings of `server`, as a backup server has. */
export function useSecondInstance(server: TestServer) {
  const instance = {} as Awaited<ReturnType<typeof startInstance>>;
  beforeAll(async () => {
    Object.assign(instance, await startInstance(server.environment));
  });
  afterAll(() => instance.app?.close());
  return instance;
}
