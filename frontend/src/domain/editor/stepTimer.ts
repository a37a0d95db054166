import { z } from 'zod';
import { zStep } from '@/api/generated/zod.gen';

const timePartSchema = z.string().trim().regex(/^\d*$/, 'Type whole numbers only.').transform(Number);

/** Parses the fields of a step timer to timerSeconds, which is null when all of them are empty or 0. */
export const stepTimerSchema = z
  .object({ hours: timePartSchema, minutes: timePartSchema, seconds: timePartSchema })
  .transform(({ hours, minutes, seconds }) => ({ timerSeconds: hours * 3600 + minutes * 60 + seconds || null }))
  .refine(({ timerSeconds }) => zStep.shape.timer_seconds.safeParse(timerSeconds).success, {
    path: ['hours'],
    message: 'A timer can run for up to 7 days.',
  });

/** A part that is 0 gives an empty field. */
export function formatTimerFields(timerSeconds: number): z.input<typeof stepTimerSchema> {
  return {
    hours: String(Math.floor(timerSeconds / 3600) || ''),
    minutes: String(Math.floor((timerSeconds % 3600) / 60) || ''),
    seconds: String(timerSeconds % 60 || ''),
  };
}
