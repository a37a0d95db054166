import type { CartItem, CartItemUpdate } from '@/api/generated';
import { getUnitFamily, isContainerUnit } from '@/domain/quantities/units';
import type { Aisle } from './aisles';
import type { NewCartItem } from './items';
import { mergeLines, type CartLine } from './merge';
import { hasPositiveTotal, sumQuantities } from './totals';

export interface ItemChanges {
  created: NewCartItem[];
  updated: CartItemUpdate[];
  deleted: CartItem[];
}

/** An undefined field is unchanged. */
export interface LineEdit {
  name?: string;
  aisle?: Aisle;
  amount?: Pick<CartItem, 'quantity' | 'unit'>;
}

/** Returns the recipe's items, and the adjustments that have nothing left to adjust without them. */
export function findRecipeShare(items: CartItem[], recipeId: string): CartItem[] {
  return mergeLines(items).flatMap((line) => {
    const share = line.items.filter((item) => item.source_recipe_id === recipeId);
    if (share.length === 0) return [];
    const remaining = line.items.filter((item) => item.source_recipe_id !== recipeId);
    const adjustments = remaining.filter((item) => item.is_adjustment);
    const keepsAdjustments = remaining.length > adjustments.length && hasPositiveTotal(remaining);
    return keepsAdjustments ? share : [...share, ...adjustments];
  });
}

/** A new amount is stored as one adjustment item, so that the line keeps its sources and their quantities. */
export function buildLineChanges(line: CartLine, { name, aisle, amount }: LineEdit): ItemChanges {
  const labels = { ...(name && { name }), ...(aisle && { category: aisle }) };
  if (!amount) return { created: [], updated: line.items.map(({ id }) => ({ id, ...labels })), deleted: [] };

  const { quantity, unit } = amount;
  const packageSize = quantity !== null && isContainerUnit(unit) ? line.packageSize : null;
  const baseItems = line.items.filter((item) => !item.is_adjustment);
  const deleted = line.items.filter((item) => item.is_adjustment);
  const updateBaseItems = (fields?: Partial<CartItem>) => baseItems.map(({ id }) => ({ id, ...labels, ...fields }));

  const isSingleManualItem = baseItems.length === 1 && line.sources.length === 0;
  if (quantity === null || isSingleManualItem) {
    return { created: [], updated: updateBaseItems({ quantity, unit, package_size: packageSize }), deleted };
  }

  // A recipe's cups cannot be converted to bags, so in another unit family the adjustment holds the whole amount.
  const isConvertible = line.amount !== null && getUnitFamily(line.amount.unit) === getUnitFamily(unit);
  const adjustment = {
    name: name ?? baseItems[0]?.name ?? line.name,
    quantity: isConvertible ? quantity - sumQuantities(baseItems, unit) : quantity,
    unit,
    package_size: packageSize,
    category: aisle ?? line.aisle,
    checked: line.isChecked,
    manual: false,
    is_adjustment: true,
    source_recipe_id: null,
    source_recipe_title: null,
  };
  const updated = isConvertible ? updateBaseItems() : updateBaseItems({ quantity: 0, unit, package_size: packageSize });
  return { created: [adjustment], updated, deleted };
}
