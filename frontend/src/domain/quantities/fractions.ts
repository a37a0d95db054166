export const SMALLEST_FRACTION = 1 / 8;

/** Absorbs floating-point error in comparisons. */
export const EPSILON = 1e-9;

const ROUNDING_TARGETS = [0, 1 / 8, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];

const GLYPHS = [
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 3 / 8, glyph: '⅜' },
  { value: 1 / 2, glyph: '½' },
  { value: 5 / 8, glyph: '⅝' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
  { value: 7 / 8, glyph: '⅞' },
];

/** Large enough for 0.33 to display as ⅓. */
const GLYPH_TOLERANCE = 0.004;

/** Rounds to the nearest whole number plus ⅛, ¼, ⅓, ½, ⅔ or ¾. Ties round up, and the result is at least ⅛. */
export function roundToFraction(quantity: number): number {
  const fraction = quantity % 1;
  const nearest = ROUNDING_TARGETS.reduce((lower, upper) =>
    fraction + EPSILON >= (lower + upper) / 2 ? upper : lower,
  );
  return Math.max(SMALLEST_FRACTION, quantity - fraction + nearest);
}

export function findFractionGlyph(quantity: number): string | undefined {
  const fraction = quantity % 1;
  return GLYPHS.find(({ value }) => fraction > value - GLYPH_TOLERANCE && fraction < value + GLYPH_TOLERANCE)?.glyph;
}

/** Keeps three decimals, or three significant digits below 1 so that a positive quantity never displays as 0. */
export function formatDecimal(quantity: number): string {
  return String(Number(quantity < 1 ? quantity.toPrecision(3) : quantity.toFixed(3)));
}

/** Formats 1.5 as "1 ½". A quantity without a fraction glyph is formatted as a decimal. */
export function formatMixedNumber(quantity: number): string {
  const glyph = findFractionGlyph(quantity);
  if (!glyph) return formatDecimal(quantity);
  return quantity < 1 ? glyph : `${Math.floor(quantity)} ${glyph}`;
}
