import { execFile, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export type EnvironmentVariables = Record<string, string>;

/** Resolves with the standard output. The error of a failed command includes both its outputs. */
export function runCommand(
  command: string,
  commandArguments: string[],
  variables: EnvironmentVariables = {},
): Promise<string> {
  const options = {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...variables },
    maxBuffer: Infinity,
  };
  return new Promise((resolve, reject) => {
    execFile(command, commandArguments, options, (error, stdout) => {
      if (error) reject(new Error(`${error.message}${stdout}`));
      else resolve(stdout);
    });
  });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, 'exit');
}

/** Resolves when `child` answers `GET statusUrl` with 2xx. Otherwise stops it and rejects. */
export async function waitUntilReady(child: ChildProcess, statusUrl: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(statusUrl).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new Error(`The process exited or timed out before it answered GET ${statusUrl}.`);
}

/** Runs a script. A failure prints its message, without a stack trace, and sets exit code 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
