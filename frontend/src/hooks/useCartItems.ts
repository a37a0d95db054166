import type { CartItem } from '@/api/generated';
import { useSyncStore } from '@/sync/store';

/** Returns the cart's rows in creation order, with pending changes applied. */
export function useCartItems(): CartItem[] {
  return useSyncStore((state) => state.cartItems);
}
