export const SYNC_STATES = ['pending', 'synced', 'failed'] as const;
type SyncState = (typeof SYNC_STATES)[number];

export interface SyncStatus {
  syncState: SyncState;
  /** The server's error code while `syncState` is `failed`. */
  failureCode: string | null;
}

export const PENDING_STATUS: SyncStatus = { syncState: 'pending', failureCode: null };
export const SYNCED_STATUS: SyncStatus = { syncState: 'synced', failureCode: null };

/**
 * Returns the later of `nowMs` and 1 ms after `previousTimestamp`, so that a change supersedes the
 * previous value even when the clock was set back or another device's clock runs ahead.
 */
export function createChangeTimestamp(previousTimestamp: string | null, nowMs: number): string {
  const earliestMs = previousTimestamp === null ? nowMs : Date.parse(previousTimestamp) + 1;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/** Timestamps are in the fixed-width UTC format of `toISOString`, so text order is time order. */
export function compareTimestamps(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
