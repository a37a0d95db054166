import { zIngredient } from '@/api/generated/zod.gen';
import { formatQuantity } from './display';
import { findUnit } from './units';

interface InvalidInput {
  isValid: false;
  /** Shown to the user. */
  message: string;
}

export type QuantityInput = { isValid: true; quantity: number | null; quantityMax: number | null } | InvalidInput;

interface LeadingAmount {
  /** The upper bound of a range. */
  quantity: number;
  unit: string | null;
  remainder: string;
}

const DECIMAL = /^(?:\d+[.,]?|\d*[.,]\d+)$/;
const FRACTION = /^(?:(\d+) )?(\d+)\/(\d+)$/;
const RANGE_SEPARATOR = / ?(?:[-–—]|to) ?/i;
const LEADING_QUANTITY = /^[\d.,¼-¾⅐-⅞](?:[\d.,¼-¾⅐-⅞/⁄\s–-]*[\d¼-¾⅐-⅞])?/;

/** Rewrites "1½" and "1-1/2" as "1 1/2". */
function normalizeInput(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄] ?/g, '/')
    .replace(/(^|[^\d/.,])(\d+) ?- ?(\d\/\d)/g, '$1$2 $3')
    .trim();
}

/** Returns NaN when text is not a number. */
function parseNumber(text: string): number {
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));
  const [, whole = 0, numerator, denominator] = FRACTION.exec(text) ?? [];
  return Number(whole) + Number(numerator) / Number(denominator);
}

function describeAmbiguity(text: string): string | undefined {
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    return `The comma in ${text} can be read two ways. Type ${text.replace(',', '')} or ${parseNumber(text)}.`;
  }
  const [, whole, numerator, denominator] = /^(\d+)([1-9])\/(\d)$/.exec(text) ?? [];
  if (Number(numerator) < Number(denominator)) {
    return `${text} may be missing a space. Type ${whole} ${numerator}/${denominator} or a decimal.`;
  }
  return undefined;
}

function describeInvalidNumber(text: string): string | undefined {
  const value = parseNumber(text);
  if (Number.isNaN(value)) return 'Type a number such as 2, 1 1/2, 1.5 or 2-3.';
  if (/\/0+$/.test(text)) return "A fraction can't have 0 below the line.";
  if (value === 0) return 'Type more than 0, or leave the amount empty.';
  if (!zIngredient.shape.quantity.safeParse(value).success) return 'That amount is too large.';
  return describeAmbiguity(text);
}

/** Parses "1 1/2", "1½", "1.5", "1,5" or a range such as "2-3". Blank text is valid and has no quantity. */
export function parseQuantityInput(text: string): QuantityInput {
  const normalized = normalizeInput(text);
  if (!normalized) return { isValid: true, quantity: null, quantityMax: null };

  const bounds = normalized.split(RANGE_SEPARATOR);
  const message = bounds.map(describeInvalidNumber).find(Boolean);
  if (message) return { isValid: false, message };
  if (bounds.length > 2) return { isValid: false, message: 'A range has two numbers, such as 2-3.' };

  const [min = 0, max = min] = bounds.map(parseNumber);
  if (max < min) return { isValid: false, message: 'Put the smaller number first, such as 2-3.' };
  return { isValid: true, quantity: min, quantityMax: max > min ? max : null };
}

/** Formats the initial text of a quantity field. Pass unit to get decimals for metric amounts. */
export function formatQuantityInput(
  quantity: number | null,
  quantityMax: number | null,
  unit: string | null = null,
): string {
  return [quantity, quantityMax].flatMap((bound) => (bound === null ? [] : formatQuantity(bound, unit))).join('-');
}

/** Splits "2 lb apples" or "14-ounce, drained". Returns null when text does not start with a valid amount. */
export function splitLeadingAmount(text: string): LeadingAmount | null {
  const [quantityText = ''] = LEADING_QUANTITY.exec(text) ?? [];
  const input = parseQuantityInput(quantityText);
  if (!input.isValid || input.quantity === null) return null;

  const quantity = input.quantityMax ?? input.quantity;
  const suffix = text.slice(quantityText.length);
  const [unitMatch = '', unitText = ''] = /^[\s-]*((?:fl\.? |fluid )?[^\s,;()]+)(?: of\b)?/i.exec(suffix) ?? [];
  const unit = findUnit(unitText);
  if (unit) return { quantity, unit, remainder: suffix.slice(unitMatch.length).trim() };
  // Without a separating space the digits belong to a name, as in "2% milk".
  return /^\s/.test(suffix) ? { quantity, unit: null, remainder: suffix.trim() } : null;
}
