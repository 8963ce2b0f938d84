import { spawn, type ChildProcess } from 'node:child_process';
import { PROJECT_DIRECTORY, runCommand, type EnvironmentVariables } from './processes';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** The project uses no Expo service. Headless mode also skips the download of the DevTools app. */
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const PREVIEW_PAGE_DIRECTORY = 'dev/public';

export function runExpoCommand(
  commandArguments: string[],
  variables: EnvironmentVariables = {},
): Promise<string> {
  return runCommand(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    ...OFFLINE_VARIABLES,
    ...variables,
  });
}

/** One Metro serves both entry points: index.ts to phones and dev/index.ts to the browser. */
export function startMetro(port: number, variables: EnvironmentVariables): ChildProcess {
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port)], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...OFFLINE_VARIABLES,
      ...variables,
      EXPO_PUBLIC_FOLDER: PREVIEW_PAGE_DIRECTORY,
    },
    // On a terminal, the CLI's interactive mode would capture Ctrl-C and clear earlier output.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  metro.stdout.pipe(process.stdout);
  return metro;
}
