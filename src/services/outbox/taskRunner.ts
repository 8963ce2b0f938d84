import { addMilliseconds } from 'date-fns/addMilliseconds';
import { calculateRetryDelay } from '../../domain/calculateRetryDelay';
import { toFailure, type Failure } from '../../domain/failure';
import type { Mutex } from '../createMutex';
import { createObservable } from '../createObservable';

export type Task = () => Promise<void>;

export interface FlushState {
  isSyncing: boolean;
  /** Consecutive failed attempts of the first task. */
  attemptCount: number;
  /** Null when no retry is scheduled, which includes being offline. */
  nextAttemptAt: string | null;
  lastFailure: Failure | null;
}

export const IDLE_FLUSH_STATE: FlushState = {
  isSyncing: false,
  attemptCount: 0,
  nextAttemptAt: null,
  lastFailure: null,
};

/**
 * Runs the tasks that `getNextTask` returns, one at a time, and retries with backoff after a
 * failure. `mutex` is released between tasks, so that a user action waits for one task at most.
 */
export function createTaskRunner(getNextTask: () => Task | null, mutex: Mutex) {
  const state = createObservable(IDLE_FLUSH_STATE);
  let activeFlush: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;

  function scheduleRetry(lastFailure: Failure): FlushState {
    // A reconnect, or the user's choice in account recovery, starts the next flush.
    if (lastFailure.kind === 'offline' || lastFailure.kind === 'sessionExpired') {
      attemptCount = 0;
      return { ...IDLE_FLUSH_STATE, lastFailure };
    }
    attemptCount += 1;
    const delayMs = calculateRetryDelay(attemptCount);
    retryTimer = setTimeout(startFlush, delayMs);
    const nextAttemptAt = addMilliseconds(Date.now(), delayMs).toISOString();
    return { isSyncing: false, attemptCount, nextAttemptAt, lastFailure };
  }

  async function runTasks() {
    let finalState = IDLE_FLUSH_STATE;
    try {
      do {
        // The task is selected under the mutex, since its previous holder may change the account.
        await mutex.runExclusive(async () => getNextTask()?.());
        attemptCount = 0;
      } while (getNextTask());
    } catch (error) {
      finalState = scheduleRetry(toFailure(error));
      throw error;
    } finally {
      activeFlush = null;
      state.setValue(finalState);
    }
  }

  /** Runs all tasks now, ignoring the backoff. Rejects with the failure that stopped the run. */
  function flushTasks(): Promise<void> {
    if (activeFlush) return activeFlush;
    clearTimeout(retryTimer);
    activeFlush = runTasks();
    state.setValue({ ...state.getValue(), isSyncing: true, nextAttemptAt: null });
    return activeFlush;
  }

  /** Flushes in the background. A failure is reported through `state`. */
  function startFlush() {
    flushTasks().catch(() => undefined);
  }

  return { state, flushTasks, startFlush };
}
