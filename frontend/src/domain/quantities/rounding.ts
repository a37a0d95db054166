import { EPSILON, roundToFraction, SMALLEST_FRACTION } from './fractions';
import { convertQuantity, getMeasure } from './units';

/** A range of positive quantities. min equals max for a single quantity. */
export interface Amount {
  min: number;
  max: number;
  unit: string | null;
}

/** The value of a rounded bound that is too small to measure. */
export const PINCH = 0;

const MAX_RELATIVE_ERROR = 0.12;
const METRIC_FINE_INCREMENT = 0.5;
const METRIC_COARSE_INCREMENT = 5;
const METRIC_COARSE_THRESHOLD = 10;
const METRIC_LARGE_UNIT_SIZE = 1000;

const LARGER_UNITS = new Map<string | null, string>(Object.entries({ tsp: 'tbsp', tbsp: 'cup', oz: 'lb' }));
const SMALLER_UNITS = new Map<string | null, string>(
  Object.entries({ gallon: 'quart', quart: 'cup', pint: 'cup', cup: 'tbsp', 'fl oz': 'tbsp', tbsp: 'tsp', lb: 'oz' }),
);
const PINCH_THRESHOLDS = new Map<string | null, number>(Object.entries({ tsp: SMALLEST_FRACTION, pinch: 1 }));

function mapBounds(amount: Amount, unit: string | null, transform: (quantity: number) => number): Amount {
  return { min: transform(amount.min), max: transform(amount.max), unit };
}

function convertAmount(amount: Amount, unit: string): Amount {
  return mapBounds(amount, unit, (quantity) => convertQuantity(quantity, amount.unit, unit));
}

function roundMetricQuantity(quantity: number): number {
  const increment = quantity < METRIC_COARSE_THRESHOLD ? METRIC_FINE_INCREMENT : METRIC_COARSE_INCREMENT;
  return Math.round(quantity / increment + EPSILON) * increment;
}

function roundMetricAmount(amount: Amount): Amount {
  const isMass = getMeasure(amount.unit)?.family === 'mass';
  const baseAmount = convertAmount(amount, isMass ? 'g' : 'ml');
  const rounded = mapBounds(baseAmount, baseAmount.unit, roundMetricQuantity);
  return rounded.min >= METRIC_LARGE_UNIT_SIZE ? convertAmount(rounded, isMass ? 'kg' : 'l') : rounded;
}

function isNearFraction(quantity: number): boolean {
  return Math.abs(roundToFraction(quantity) - quantity) <= quantity * MAX_RELATIVE_ERROR;
}

function convertUpward(amount: Amount): Amount {
  const largerUnit = LARGER_UNITS.get(amount.unit);
  if (!largerUnit || convertQuantity(roundToFraction(amount.min), amount.unit, largerUnit) < 1 - EPSILON) return amount;
  return convertUpward(convertAmount(amount, largerUnit));
}

function convertDownward(amount: Amount): Amount {
  const smallerUnit = SMALLER_UNITS.get(amount.unit);
  if (!smallerUnit || (isNearFraction(amount.min) && isNearFraction(amount.max))) return amount;
  return convertDownward(convertAmount(amount, smallerUnit));
}

/** Converts a computed amount to a unit and bounds that a cook can measure. Either bound can become PINCH. */
export function roundAmount(amount: Amount): Amount {
  if (getMeasure(amount.unit)?.isMetric) return roundMetricAmount(amount);
  const converted = convertDownward(convertUpward(amount));
  // The ounce has no smaller customary unit, and ⅛ oz (3.5 g) is far more than a pinch.
  if (converted.unit === 'oz' && converted.min < SMALLEST_FRACTION - EPSILON) return roundMetricAmount(converted);
  const pinchThreshold = PINCH_THRESHOLDS.get(converted.unit) ?? 0;
  return mapBounds(converted, converted.unit, (quantity) =>
    quantity < pinchThreshold - EPSILON ? PINCH : roundToFraction(quantity),
  );
}
