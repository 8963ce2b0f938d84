import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function getChromiumLaunchOptions(): LaunchOptions {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(`"${command}" was not found. Add Chromium to PATH, or set CHROMIUM_PATH.`);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
