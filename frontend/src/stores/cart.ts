import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { CartItem } from '@/api/generated';
import type { Aisle } from '@/domain/cart/aisles';
import { buildLineChanges, findRecipeShare, type ItemChanges, type LineEdit } from '@/domain/cart/changes';
import { getAisleKey, type NewCartItem } from '@/domain/cart/items';
import type { CartLine, CartSource } from '@/domain/cart/merge';
import { changeCart, getCartItems } from '@/sync/actions';
import { showToast } from './toast';
import { createUserStore } from './userStore';

interface CartState {
  /** The text of the "Add an item" field, kept when its sheet closes. */
  draftText: string;
  /** The aisles that the user chose, by getAisleKey. They apply to items added later. */
  aisleOverrides: Record<string, Aisle>;
}

export const useCartStore = createUserStore<CartState>('cart', { draftText: '', aisleOverrides: {} });

/** Resolves to false, after telling the user, when the changes could not be stored. */
async function applyChanges({ created = [], updated = [], deleted = [] }: Partial<ItemChanges>): Promise<boolean> {
  try {
    await changeCart({
      created: created.map((item) => ({ ...item, id: randomUUID() })),
      updated,
      deleted_ids: deleted.map(({ id }) => id),
    });
    return true;
  } catch {
    showToast("Couldn't save that change to the cart. Try again.");
    return false;
  }
}

export function setDraftText(draftText: string): void {
  useCartStore.setState({ draftText });
}

export function applyAisleOverride(item: NewCartItem): NewCartItem {
  return { ...item, category: useCartStore.getState().aisleOverrides[getAisleKey(item)] ?? item.category };
}

/** With replacedRecipeId, the same change removes that recipe's previous share. */
export function addItems(items: NewCartItem[], replacedRecipeId?: string): Promise<boolean> {
  return applyChanges({
    created: items.map(applyAisleOverride),
    deleted: replacedRecipeId ? findRecipeShare(getCartItems(), replacedRecipeId) : [],
  });
}

export async function toggleLine({ items, isChecked }: CartLine): Promise<void> {
  void impactAsync(ImpactFeedbackStyle.Light);
  await applyChanges({ updated: items.map(({ id }) => ({ id, checked: !isChecked })) });
}

export function editLine(line: CartLine, edit: LineEdit): Promise<boolean> {
  const { aisle, name = line.name, amount = line.amount } = edit;
  if (aisle) {
    const key = getAisleKey({ name, unit: amount?.unit ?? null });
    useCartStore.setState(({ aisleOverrides }) => ({ aisleOverrides: { ...aisleOverrides, [key]: aisle } }));
  }
  return applyChanges(buildLineChanges(line, edit));
}

/** Undo creates the items again under new ids, because the server never restores a deleted id. */
export async function removeItems(items: CartItem[], toastMessage: string): Promise<void> {
  if (await applyChanges({ deleted: items })) {
    showToast(toastMessage, { label: 'Undo', onPress: () => void applyChanges({ created: items }) });
  }
}

export function removeRecipeShare({ recipeId, title }: CartSource): Promise<void> {
  return removeItems(findRecipeShare(getCartItems(), recipeId), `Removed ${title}`);
}
