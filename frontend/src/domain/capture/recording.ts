import { formatCountdown, SECOND_MS } from '@/domain/timers/timer';
import { MAX_VOICE_MINUTES } from './sources';

export const MAX_RECORDING_MS = MAX_VOICE_MINUTES * 60 * SECOND_MS;
export const LEVEL_HISTORY_LENGTH = 27;

/** Levels below this many dBFS are room noise. */
const SILENCE_DECIBELS = -55;
const PEAK_DECIBELS = -10;

/** Maps a metering value in dBFS to the range 0 to 1. */
export function normalizeLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, (decibels - SILENCE_DECIBELS) / (PEAK_DECIBELS - SILENCE_DECIBELS)));
}

/** Formats "2:14", rounded down to whole seconds. */
export function formatElapsedClock(elapsedMs: number): string {
  return formatCountdown(Math.floor(elapsedMs / SECOND_MS));
}
