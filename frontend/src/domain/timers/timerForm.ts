import { z } from 'zod';

const wholeNumberField = z
  .string()
  .trim()
  .regex(/^\d*$/, 'Type whole numbers for hours, minutes and seconds.')
  .transform(Number);

export const timerFormSchema = z
  .object({ label: z.string().trim(), hours: wholeNumberField, minutes: wholeNumberField, seconds: wholeNumberField })
  .transform(({ label, hours, minutes, seconds }) => ({
    label: label || 'Timer',
    seconds: hours * 3600 + minutes * 60 + seconds,
  }))
  .refine(({ seconds }) => seconds > 0, { path: ['minutes'], message: 'Choose how long the timer runs.' });
