import type { CartItem } from '@/api/generated';
import { inflectFoodName } from '@/domain/foods/inflection';
import { getFoodKey, getSharedName, splitWords } from '@/domain/foods/names';
import { formatAmount } from '@/domain/quantities/display';
import type { Amount } from '@/domain/quantities/rounding';
import { getUnitFamily, isContainerUnit } from '@/domain/quantities/units';
import { AISLES, parseAisle, type Aisle } from './aisles';
import { computeTotalAmount } from './totals';

export interface CartSource {
  recipeId: string;
  title: string;
}

/** The cart items that share a food, a package size, a unit family and a checked state. */
export interface CartLine {
  /** The id of the first item. */
  id: string;
  items: CartItem[];
  foodKey: string;
  name: string;
  amount: Amount | null;
  packageSize: string | null;
  aisle: Aisle;
  isChecked: boolean;
  sources: CartSource[];
}

export interface CartSection {
  aisle: Aisle;
  /** The lines of each food, with the foods in alphabetical order. */
  foods: Group<CartLine>[];
}

type Group<Value> = [Value, ...Value[]];

function groupValues<Value>(values: Value[], getKey: (value: Value) => string): Group<Value>[] {
  const groups = new Map<string, Group<Value>>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return [...groups.values()];
}

function getLineKey({ name, quantity, unit, package_size, checked }: CartItem): string {
  // The cut of a packaged food is part of the product: a can of diced tomatoes is not a can of whole ones.
  const productKey = (isContainerUnit(unit) && splitWords(name).join(' ')) || getFoodKey(name);
  return `${productKey}|${package_size}|${quantity === null ? 'none' : getUnitFamily(unit)}|${checked}`;
}

/** Returns each recipe that contributes to items once, in the order of addition. */
export function listSources(items: CartItem[]): CartSource[] {
  const sources = new Map<string, CartSource>();
  for (const { source_recipe_id: recipeId, source_recipe_title: title } of items) {
    if (recipeId && title) sources.set(recipeId, { recipeId, title });
  }
  return [...sources.values()];
}

function getLineName(items: Group<CartItem>, amount: Amount | null): string {
  const name = getSharedName(items.map((item) => item.name));
  const isAsTyped = items.length === 1 && items[0].manual;
  return amount?.unit === null && !isAsTyped ? inflectFoodName(name, amount.max) : name;
}

function buildLine(items: Group<CartItem>): CartLine {
  const firstItem = items[0];
  const amount = computeTotalAmount(items);
  return {
    id: firstItem.id,
    items,
    foodKey: getFoodKey(firstItem.name),
    name: getLineName(items, amount),
    amount,
    packageSize: firstItem.package_size,
    aisle: parseAisle(firstItem.category),
    isChecked: firstItem.checked,
    sources: listSources(items),
  };
}

export function mergeLines(items: CartItem[]): CartLine[] {
  return groupValues(items, getLineKey).map(buildLine);
}

/** Merges the stored items for display. Aisles without a line are omitted. */
export function mergeCart(items: CartItem[]): CartSection[] {
  const lines = mergeLines(items);
  return AISLES.flatMap((aisle) => {
    const aisleLines = lines.filter((line) => line.aisle === aisle);
    const foods = groupValues(aisleLines, (line) => line.foodKey);
    foods.sort((left, right) => (left[0].foodKey < right[0].foodKey ? -1 : 1));
    return foods.length > 0 ? { aisle, foods } : [];
  });
}

/** Formats "2 cans (14 oz)". Empty for a line without an amount. */
export function formatLineAmount({ amount, packageSize }: CartLine): string {
  return [amount && formatAmount(amount), packageSize && `(${packageSize})`].filter(Boolean).join(' ');
}

export function formatLine(line: CartLine): string {
  return `${formatLineAmount(line)} ${line.name}`.trim();
}

export function formatLineSources({ sources, items }: CartLine): string {
  if (sources.length === 0) return 'Added by you';
  const titles = sources.map(({ title }) => title).join(', ');
  return items.some((item) => item.manual) ? `${titles}, added by you` : titles;
}
