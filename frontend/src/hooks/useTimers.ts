import { useEffect, useSyncExternalStore } from 'react';
import { findNextTimer, getRemainingSeconds, type Timer } from '@/domain/timers/timer';
import { finishExpiredTimers, useTimersStore } from '@/stores/timers';
import { useIsForeground } from './useIsForeground';

const CLOCK_POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

export function useTimers(): Timer[] {
  return useTimersStore((state) => state.timers);
}

/** Re-renders only the calling component, and only when the displayed second changes. */
export function useRemainingSeconds(timer: Timer): number {
  return useSyncExternalStore(subscribeToClock, () => getRemainingSeconds(timer, Date.now()));
}

/** Marks each timer as done at its end time. Timeouts stop in the background, so each return sets a new one. */
export function useTimerExpiry(): void {
  const timers = useTimers();
  const isForeground = useIsForeground();
  useEffect(() => {
    const nextTimer = findNextTimer(timers);
    if (!nextTimer || !isForeground) return;
    const timeout = setTimeout(finishExpiredTimers, Math.max(0, nextTimer.endsAt - Date.now()));
    return () => clearTimeout(timeout);
  }, [timers, isForeground]);
}
