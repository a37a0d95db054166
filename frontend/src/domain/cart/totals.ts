import type { CartItem } from '@/api/generated';
import { EPSILON, findFractionGlyph } from '@/domain/quantities/fractions';
import { roundAmount, type Amount } from '@/domain/quantities/rounding';
import { convertQuantity, getMeasure } from '@/domain/quantities/units';

/** Returns the unrounded total of items in unit, which must belong to their unit family. */
export function sumQuantities(items: CartItem[], unit: string | null): number {
  return items.reduce((sum, item) => sum + convertQuantity(item.quantity ?? 0, item.unit, unit), 0);
}

/** False when an adjustment subtracts more than the other items add. */
export function hasPositiveTotal(items: CartItem[]): boolean {
  return sumQuantities(items, items[0]?.unit ?? null) > EPSILON;
}

function findLargestItem(items: CartItem[]): CartItem {
  return items.reduce((largest, item) =>
    sumQuantities([item], largest.unit) > (largest.quantity ?? 0) ? item : largest,
  );
}

function isMeasurable({ max, unit }: Amount): boolean {
  return Number.isInteger(max) || (!getMeasure(unit)?.isMetric && findFractionGlyph(max) !== undefined);
}

/** Returns the amount to display for the items of one line, or null when they have no positive quantity. */
export function computeTotalAmount(lineItems: CartItem[]): Amount | null {
  // A negative adjustment can outlive the item that it reduced when another device removes a recipe.
  const items = hasPositiveTotal(lineItems) ? lineItems : lineItems.filter((item) => (item.quantity ?? 0) > 0);
  if (items.length === 0) return null;

  const typedItem = items.find((item) => item.is_adjustment || (item.manual && items.length === 1));
  const { unit } = typedItem ?? findLargestItem(items);
  const total = sumQuantities(items, unit);
  const exact = { min: total, max: total, unit };
  if (typedItem) return exact;

  const rounded = roundAmount(exact);
  const isAsWritten = items.length === 1 && rounded.unit === unit && isMeasurable(exact);
  return isAsWritten ? exact : rounded;
}
