import { zStep } from '@/api/generated/zod.gen';
import { durationSchema, sumSeconds, type DurationInput } from '@/domain/timers/timerForm';

/** Parses the fields of a step timer to timerSeconds, which is null when all of them are empty or 0. */
export const stepTimerSchema = durationSchema
  .transform((duration) => ({ timerSeconds: sumSeconds(duration) || null }))
  .refine(({ timerSeconds }) => zStep.shape.timer_seconds.safeParse(timerSeconds).success, {
    path: ['hours'],
    message: 'A timer can run for up to 7 days.',
  });

/** A part that is 0 gives an empty field. */
export function formatTimerFields(timerSeconds: number): DurationInput {
  return {
    hours: String(Math.floor(timerSeconds / 3600) || ''),
    minutes: String(Math.floor((timerSeconds % 3600) / 60) || ''),
    seconds: String(timerSeconds % 60 || ''),
  };
}
