import type { AppConfig } from '../config';
import { createObservable } from '../createObservable';

const MAX_CONSECUTIVE_FAILURES = 2;
const BACKUP_PERIOD_MS = 10 * 60_000;

/** Selects the base URL. `probePrimary` resolves when the primary is healthy, else it rejects. */
export function createFailover(
  { primaryApiUrl, backupApiUrl }: AppConfig,
  probePrimary: () => Promise<unknown>,
) {
  const baseUrl = createObservable(primaryApiUrl);
  let failureCount = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function activateEndpoint(url: string) {
    failureCount = 0;
    baseUrl.setValue(url);
    scheduleProbe();
  }

  // The probe is a request of its own, so no user request waits for a primary that is still down.
  function scheduleProbe() {
    clearTimeout(probeTimer);
    if (baseUrl.getValue() === primaryApiUrl) return;
    probeTimer = setTimeout(() => {
      probePrimary().then(() => activateEndpoint(primaryApiUrl), scheduleProbe);
    }, BACKUP_PERIOD_MS);
  }

  function recordSuccess(url: string) {
    if (url === baseUrl.getValue()) failureCount = 0;
  }

  /** A late failure of the previous endpoint is not counted against the active one. */
  function recordFailure(url: string) {
    if (url !== baseUrl.getValue()) return;
    failureCount += 1;
    if (failureCount >= MAX_CONSECUTIVE_FAILURES) {
      activateEndpoint(url === primaryApiUrl ? backupApiUrl : primaryApiUrl);
    }
  }

  return { baseUrl, recordSuccess, recordFailure };
}
