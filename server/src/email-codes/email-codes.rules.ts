export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const QUOTA_WINDOW_MS = 24 * 60 * 60_000;
const MAX_ATTEMPT_COUNT = 5;
const COOLDOWN_MS = 60_000;
const MAX_CODES_PER_WINDOW = 10;

interface RequestLimit {
  code: 'codeCooldown' | 'codeDailyLimit';
  retryAfterMs: number;
}

interface CodeState {
  createdAt: Date;
  attemptCount: number;
  isUsed: boolean;
}

/** The limit that forbids another code for an address with these earlier requests, if any. */
export function findRequestLimit(requestTimes: readonly Date[], now: Date): RequestLimit | null {
  const agesMs = requestTimes
    .map((requestTime) => now.getTime() - requestTime.getTime())
    .filter((ageMs) => ageMs < QUOTA_WINDOW_MS);
  if (agesMs.length >= MAX_CODES_PER_WINDOW) {
    return { code: 'codeDailyLimit', retryAfterMs: QUOTA_WINDOW_MS - Math.max(...agesMs) };
  }
  const retryAfterMs = COOLDOWN_MS - Math.min(...agesMs);
  return retryAfterMs > 0 ? { code: 'codeCooldown', retryAfterMs } : null;
}

export function isCodeActive({ createdAt, attemptCount, isUsed }: CodeState, now: Date): boolean {
  const ageMs = now.getTime() - createdAt.getTime();
  return !isUsed && attemptCount < MAX_ATTEMPT_COUNT && ageMs < CODE_LIFETIME_MINUTES * 60_000;
}
