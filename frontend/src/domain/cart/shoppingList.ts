import type { CartItem } from '@/api/generated';
import { AISLE_NAMES } from './aisles';
import { formatLine, mergeCart } from './merge';

/** Formats the unchecked items as plain text, grouped by aisle. */
export function formatShoppingList(items: CartItem[]): string {
  const paragraphs = mergeCart(items.filter((item) => !item.checked)).map(({ aisle, foods }) =>
    [AISLE_NAMES[aisle], ...foods.flat().map((line) => `- ${formatLine(line)}`)].join('\n'),
  );
  return ['Shopping list', ...paragraphs].join('\n\n');
}
