import { z } from 'zod';
import { zCartItem } from '@/api/generated/zod.gen';
import { collapseWhitespace } from '@/domain/formatting';
import { formatQuantityInput, parseQuantityInput } from '@/domain/quantities/input';
import { PINCH } from '@/domain/quantities/rounding';
import { formatUnit, normalizeUnit } from '@/domain/quantities/units';
import { AISLES } from './aisles';
import type { LineEdit } from './changes';
import type { CartLine } from './merge';

export const MAX_NAME_LENGTH = zCartItem.shape.name.maxLength ?? undefined;
export const MAX_UNIT_LENGTH = zCartItem.shape.unit.unwrap().maxLength ?? undefined;

export const itemNameSchema = z.string().overwrite(collapseWhitespace).min(1, 'Type what you need to buy.');

export const lineFormSchema = z
  .object({
    name: itemNameSchema,
    quantity: z
      .string()
      .trim()
      .superRefine((text, context) => {
        const input = parseQuantityInput(text);
        if (!input.isValid) context.addIssue(input.message);
      }),
    unit: z.string().trim(),
    aisle: z.enum(AISLES),
  })
  .refine(({ quantity, unit }) => quantity || !unit, {
    path: ['quantity'],
    message: 'Type an amount, or clear the unit too.',
  });

export type LineForm = z.infer<typeof lineFormSchema>;

export function buildLineForm({ name, amount, aisle }: CartLine): LineForm {
  if (!amount) return { name, aisle, quantity: '', unit: '' };
  const { max, unit } = amount.max === PINCH ? { max: 1, unit: 'pinch' } : amount;
  return { name, aisle, quantity: formatQuantityInput(max, null, unit), unit: formatUnit(unit, max) };
}

/** Keeps only the changed fields, so that saving a new name does not store the rounded amount. */
export function buildLineEdit(line: CartLine, form: LineForm): LineEdit {
  const initialForm = buildLineForm(line);
  const edit: LineEdit = {};
  if (form.name !== initialForm.name) edit.name = form.name;
  if (form.aisle !== initialForm.aisle) edit.aisle = form.aisle;
  const input = parseQuantityInput(form.quantity);
  if (input.isValid && (form.quantity !== initialForm.quantity || form.unit !== initialForm.unit)) {
    edit.amount = { quantity: input.quantityMax ?? input.quantity, unit: normalizeUnit(form.unit) };
  }
  return edit;
}
