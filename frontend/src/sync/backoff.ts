const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export interface BackoffTimer {
  /** Replaces the scheduled call with one after the next delay. */
  schedule: () => void;
  /** Cancels the scheduled call and returns to the initial delay. */
  reset: () => void;
}

/** The delay doubles with each attempt. Up to half of it is random, so that clients do not retry in step. */
export function createBackoffTimer(callback: () => void): BackoffTimer {
  let attemptCount = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptCount, MAX_DELAY_MS);
      attemptCount += 1;
      clearTimeout(timeout);
      timeout = setTimeout(callback, (delayMs * (1 + Math.random())) / 2);
    },
    reset() {
      attemptCount = 0;
      clearTimeout(timeout);
    },
  };
}
