import { formatCount, formatDuration } from '@/domain/formatting';

export interface TimerStep {
  recipeId: string;
  recipeTitle: string;
  stepIndex: number;
}

export interface TimerRequest {
  label: string;
  seconds: number;
  /** Null for a timer that was started outside a recipe. */
  step: TimerStep | null;
}

interface TimerBase extends TimerRequest {
  id: string;
  /** The duration including added minutes. */
  totalMs: number;
}

/** endsAt is in Unix milliseconds. The remaining time is always derived from it and never counted down. */
export type RunningTimer = TimerBase & { state: 'running'; endsAt: number };

export type Timer = RunningTimer | (TimerBase & ({ state: 'paused'; remainingMs: number } | { state: 'done' }));

/** Alternating pauses and pulses, as long in total as one phrase of the chime. */
export const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 1400];

export const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

function getBase({ id, label, seconds, step, totalMs }: Timer): TimerBase {
  return { id, label, seconds, step, totalMs };
}

export function createTimer(id: string, request: TimerRequest, now: number): RunningTimer {
  const totalMs = request.seconds * SECOND_MS;
  return { ...request, id, totalMs, state: 'running', endsAt: now + totalMs };
}

function getRemainingMs(timer: Timer, now: number): number {
  if (timer.state === 'running') return Math.max(0, timer.endsAt - now);
  return timer.state === 'paused' ? timer.remainingMs : 0;
}

/** Rounds up, so that 0 appears only at the end. */
export function getRemainingSeconds(timer: Timer, now: number): number {
  return Math.ceil(getRemainingMs(timer, now) / SECOND_MS);
}

export function togglePause(timer: Timer, now: number): Timer {
  const remainingMs = getRemainingMs(timer, now);
  if (remainingMs === 0) return timer;
  return timer.state === 'running'
    ? { ...getBase(timer), state: 'paused', remainingMs }
    : { ...getBase(timer), state: 'running', endsAt: now + remainingMs };
}

/** A paused timer stays paused. A finished timer runs again for one minute. */
export function addMinute(timer: Timer, now: number): Timer {
  const remainingMs = getRemainingMs(timer, now) + MINUTE_MS;
  const base = { ...getBase(timer), totalMs: timer.totalMs + MINUTE_MS };
  return timer.state === 'paused'
    ? { ...base, state: 'paused', remainingMs }
    : { ...base, state: 'running', endsAt: now + remainingMs };
}

export function finishIfExpired(timer: Timer, now: number): Timer {
  return timer.state === 'running' && timer.endsAt <= now ? { ...getBase(timer), state: 'done' } : timer;
}

export function findNextTimer(timers: Timer[]): RunningTimer | undefined {
  return timers.filter((timer) => timer.state === 'running').sort((left, right) => left.endsAt - right.endsAt)[0];
}

export function matchesRequest(timer: Timer, { label, seconds, step }: TimerRequest): boolean {
  return (
    timer.label === label &&
    timer.seconds === seconds &&
    timer.step?.recipeId === step?.recipeId &&
    timer.step?.stepIndex === step?.stepIndex
  );
}

/** Formats "3:00" or "1:05:09". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** The line below a timer's label. */
export function describeTimer({ state, step, seconds }: Timer): string {
  const origin = step?.recipeTitle ?? formatDuration(seconds);
  return state === 'paused' ? `Paused · ${origin}` : origin;
}

export function summarizeTimers(timers: Timer[]): string {
  const isEveryTimerRunning = timers.every(({ state }) => state === 'running');
  return `${formatCount(timers.length, 'timer')}${isEveryTimerRunning ? ' running' : ''}`;
}
