import type { Ingredient } from '@/api/generated';
import { inflectFoodName } from '@/domain/foods/inflection';
import { formatDecimal, formatMixedNumber } from './fractions';
import { PINCH, roundAmount, type Amount } from './rounding';
import { formatUnit, getMeasure, normalizeUnit } from './units';

type MeasuredFood = Pick<Ingredient, 'quantity' | 'quantity_max' | 'unit' | 'name'>;

export interface FormattedIngredient {
  /** Empty when the ingredient has neither a quantity nor a unit. */
  amount: string;
  name: string;
}

/** Formats the number alone: a decimal for a metric unit and a mixed number otherwise. */
export function formatQuantity(quantity: number, unit: string | null): string {
  return getMeasure(unit)?.isMetric ? formatDecimal(quantity) : formatMixedNumber(quantity);
}

export function formatAmount({ min, max, unit }: Amount): string {
  if (max === PINCH) return 'a pinch';
  const upperBound = `${formatQuantity(max, unit)} ${formatUnit(unit, max)}`.trim();
  if (min === max) return upperBound;
  return min === PINCH ? `up to ${upperBound}` : `${formatQuantity(min, unit)}–${upperBound}`;
}

/** At a scaleFactor of 1 the amount is displayed as written; otherwise it is converted and rounded. */
export function formatIngredient(ingredient: MeasuredFood, scaleFactor = 1): FormattedIngredient {
  const { quantity, name } = ingredient;
  const unit = normalizeUnit(ingredient.unit);
  if (quantity === null) return { amount: formatUnit(unit), name };

  const writtenMax = ingredient.quantity_max ?? quantity;
  const scaled = { min: quantity * scaleFactor, max: writtenMax * scaleFactor, unit };
  const amount = scaleFactor === 1 ? scaled : roundAmount(scaled);
  const wasPlural = writtenMax > 1;
  const isPlural = amount.max > 1;
  return {
    amount: formatAmount(amount),
    name: unit === null && isPlural !== wasPlural ? inflectFoodName(name, amount.max) : name,
  };
}

/** Formats a whole line: "1 ½ cups flour, sifted". */
export function formatIngredientLine(ingredient: MeasuredFood & Pick<Ingredient, 'note'>, scaleFactor = 1): string {
  const { amount, name } = formatIngredient(ingredient, scaleFactor);
  const line = `${amount} ${name}`.trim();
  return ingredient.note ? `${line}, ${ingredient.note}` : line;
}
