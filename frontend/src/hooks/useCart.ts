import { useMemo } from 'react';
import type { CartItem } from '@/api/generated';
import { listSources, mergeCart, type CartLine, type CartSection, type CartSource } from '@/domain/cart/merge';
import { useCartItems } from './useCartItems';

interface Cart {
  items: CartItem[];
  sections: CartSection[];
  checkedLines: CartLine[];
  sources: CartSource[];
}

export function useCart(): Cart {
  const items = useCartItems();
  return useMemo(() => {
    const sections = mergeCart(items);
    const checkedLines = sections.flatMap(({ foods }) => foods.flat()).filter((line) => line.isChecked);
    return { items, sections, checkedLines, sources: listSources(items) };
  }, [items]);
}
