import type { CartItem, Ingredient, Recipe } from '@/api/generated';
import { getFoodKey, removeUsageSuffix } from '@/domain/foods/names';
import { formatDecimal } from '@/domain/quantities/fractions';
import { splitLeadingAmount } from '@/domain/quantities/input';
import { getMeasure, isContainerUnit, normalizeUnit } from '@/domain/quantities/units';
import { classifyAisle } from './aisles';

/** The caller assigns the id, which keeps the cart rules free of randomness. */
export type NewCartItem = Omit<CartItem, 'id'>;

type ItemAmount = Pick<CartItem, 'name' | 'quantity' | 'unit'>;

const TAP_WATER_KEY = /^(?:(?:boiling|hot|ice|iced|cool|tap|pasta|cooking) )*water$/;
const GARLIC_CLOVE_KEYS = ['garlic clove', 'clove garlic'];

function buildItem(amount: ItemAmount): NewCartItem {
  const isCountedGarlic = amount.unit === null && GARLIC_CLOVE_KEYS.includes(getFoodKey(amount.name));
  const { name, unit } = isCountedGarlic ? { name: 'garlic', unit: 'clove' } : amount;
  return {
    name,
    quantity: amount.quantity,
    unit,
    package_size: null,
    category: classifyAisle(name, unit),
    checked: false,
    manual: false,
    is_adjustment: false,
    source_recipe_id: null,
    source_recipe_title: null,
  };
}

/** Reads "14 oz" from a note such as "14-ounce, drained". */
function parsePackageSize(note: string | null): string | null {
  const size = splitLeadingAmount(note?.replace(/^\(/, '') ?? '');
  return size && getMeasure(size.unit) ? `${formatDecimal(size.quantity)} ${size.unit}` : null;
}

/** The quantity stays unrounded, and a range contributes its upper bound. */
export function buildRecipeItem(
  recipe: Pick<Recipe, 'id' | 'content'>,
  ingredient: Ingredient,
  scaleFactor: number,
): NewCartItem {
  const unit = normalizeUnit(ingredient.unit);
  const quantity = ingredient.quantity_max ?? ingredient.quantity;
  return {
    ...buildItem({
      name: removeUsageSuffix(ingredient.name),
      quantity: quantity === null ? null : quantity * scaleFactor,
      unit,
    }),
    package_size: isContainerUnit(unit) ? parsePackageSize(ingredient.note) : null,
    source_recipe_id: recipe.id,
    source_recipe_title: recipe.content.title,
  };
}

/** Rewrites "3 x lemons" and "lemons x3" as "3 lemons". "2 x 400 g" is kept, because it holds two amounts. */
function normalizeMultiplier(text: string): string {
  return text.replace(/^(\d+) ?[x×] (?=\D)/i, '$1 ').replace(/^(\D+) [x×] ?(\d+)$/i, '$2 $1');
}

/** Builds an item from typed text, with or without a leading amount: "2 lb apples", "dish soap". */
export function buildManualItem(text: string): NewCartItem {
  const leadingAmount = splitLeadingAmount(normalizeMultiplier(text));
  const amount = leadingAmount?.remainder
    ? { ...leadingAmount, name: leadingAmount.remainder }
    : { name: text, quantity: null, unit: null };
  return { ...buildItem(amount), manual: true };
}

export function isTapWater({ name }: Ingredient): boolean {
  return TAP_WATER_KEY.test(getFoodKey(removeUsageSuffix(name)));
}

/** Identifies a food for a remembered aisle. Canned and fresh forms of one food have different keys. */
export function getAisleKey({ name, unit }: Pick<CartItem, 'name' | 'unit'>): string {
  return `${classifyAisle(name, unit)}|${getFoodKey(name)}`;
}
