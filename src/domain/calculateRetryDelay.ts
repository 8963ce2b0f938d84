const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns the delay in milliseconds after `attemptCount` (1 or more) consecutive failures. */
export function calculateRetryDelay(attemptCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
}
