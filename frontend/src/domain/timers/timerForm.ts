import { z } from 'zod';

const wholeNumberField = z
  .string()
  .trim()
  .regex(/^\d*$/, 'Type whole numbers for hours, minutes and seconds.')
  .transform(Number);

export const durationSchema = z.object({
  hours: wholeNumberField,
  minutes: wholeNumberField,
  seconds: wholeNumberField,
});

export type DurationInput = z.input<typeof durationSchema>;

export function sumSeconds({ hours, minutes, seconds }: z.output<typeof durationSchema>): number {
  return hours * 3600 + minutes * 60 + seconds;
}

export const timerFormSchema = durationSchema
  .extend({ label: z.string().trim() })
  .transform(({ label, ...duration }) => ({ label: label || 'Timer', seconds: sumSeconds(duration) }))
  .refine(({ seconds }) => seconds > 0, { path: ['minutes'], message: 'Choose how long the timer runs.' });
