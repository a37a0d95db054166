export const FRACTION_KEYS = ['¼', '⅓', '½', '⅔', '¾', '⅛'];

const TRAILING_FRACTION = /(?:[¼-¾⅐-⅞]|\d+\/\d*|[.,]\d*)$/;

/** Appends a key of the fraction row to a quantity. A fraction replaces the fractional part already there. */
export function appendQuantityKey(text: string, key: string): string {
  if (!FRACTION_KEYS.includes(key)) return text + key;
  const prefix = text.trimEnd().replace(TRAILING_FRACTION, '').trimEnd();
  return /\d$/.test(prefix) ? `${prefix} ${key}` : prefix + key;
}

/** Returns items with the item at index moved by offset positions. */
export function moveItem<Item>(items: Item[], index: number, offset: number): Item[] {
  const reordered = [...items];
  reordered.splice(Math.max(0, index + offset), 0, ...reordered.splice(index, 1));
  return reordered;
}
