import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { findFreePort, getLoopbackUrl, LOOPBACK_HOST } from '../ports';
import { stopProcess, waitUntilReady, type EnvironmentVariables } from '../processes';
import { SERVER_DIRECTORY } from './serverCommands';

/** Shared by the instances of one process, so that each accepts the others' access tokens. */
const JWT_SECRET = randomBytes(32).toString('hex');

interface InstanceOptions {
  databaseUrl: string;
  smtpUrl: string;
  host?: string;
  port?: number;
  /** Overrides of the server's environment variables. */
  settings?: EnvironmentVariables;
}

export interface ServerInstance {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the built server and resolves when its health route answers. */
export async function startServerInstance(options: InstanceOptions): Promise<ServerInstance> {
  const port = options.port ?? (await findFreePort());
  const child = spawn(process.execPath, ['--enable-source-maps', 'dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      SMTP_URL: options.smtpUrl,
      HOST: options.host ?? LOOPBACK_HOST,
      PORT: String(port),
      JWT_SECRET,
      MAIL_FROM: 'Understudy <no-reply@understudy.test>',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      ...options.settings,
    },
  });

  const url = getLoopbackUrl(port);
  await waitUntilReady(child, `${url}/health`);
  return { url, stop: () => stopProcess(child) };
}
