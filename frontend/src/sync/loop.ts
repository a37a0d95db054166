import { Mutex } from 'async-mutex';
import { HttpStatusCode } from 'axios';
import { getErrorStatus } from '@/api/errors';
import { createBackoffTimer } from './backoff';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { hydrateStore, useSyncStore } from './store';

export interface SyncLoop {
  /** Settles with a cycle that starts after this call. Calls made during one cycle share the next. */
  run: () => Promise<void>;
  /** Like run, but never rejects: a failure is in the store's error field and is retried. */
  request: () => Promise<void>;
  stop: () => void;
}

async function pushAndPull(signal: AbortSignal): Promise<void> {
  await hydrateStore();
  try {
    await pushOutbox(signal);
  } catch (error) {
    // An entry on which the server keeps failing must not hide other members' changes.
    if ((getErrorStatus(error) ?? 0) >= HttpStatusCode.InternalServerError) await pullChanges(signal);
    throw error;
  }
  await pullChanges(signal);
}

/** Runs one cycle at a time, so that an older response never overwrites a newer one. */
export function createSyncLoop(): SyncLoop {
  const abortController = new AbortController();
  const { signal } = abortController;
  const cycleMutex = new Mutex();
  const retryTimer = createBackoffTimer(requestCycle);
  let queuedCycle: Promise<void> | null = null;

  async function runCycle(): Promise<void> {
    queuedCycle = null;
    try {
      await pushAndPull(signal);
      retryTimer.reset();
      useSyncStore.setState({ error: null });
    } catch (error) {
      if (signal.aborted) throw error;
      useSyncStore.setState({ error });
      if (getErrorStatus(error) !== HttpStatusCode.Unauthorized) retryTimer.schedule();
      throw error;
    }
  }

  function queueCycle(): Promise<void> {
    queuedCycle ??= cycleMutex.runExclusive(runCycle);
    return queuedCycle;
  }

  async function requestCycle(): Promise<void> {
    await Promise.allSettled([queueCycle()]);
  }

  return {
    run: queueCycle,
    request: requestCycle,
    stop() {
      abortController.abort();
      retryTimer.reset();
    },
  };
}
