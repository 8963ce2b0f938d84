import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function getSecondsUntil(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds that remain until `deadlineMs`, and renders again as they change. */
export function useCountdown(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () => getSecondsUntil(deadlineMs));
}
