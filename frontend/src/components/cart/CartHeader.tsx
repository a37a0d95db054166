import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import type { CartItem } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import type { CartLine } from '@/domain/cart/merge';
import { formatShoppingList } from '@/domain/cart/shoppingList';
import { formatCount } from '@/domain/formatting';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { getServices } from '@/services/registry';
import { removeItems } from '@/stores/cart';
import { showToast } from '@/stores/toast';

interface CartHeaderProps {
  items: CartItem[];
  checkedLines: CartLine[];
  onAdd: () => void;
}

function shareList(items: CartItem[]): void {
  const { sharing } = getServices();
  sharing.shareText(formatShoppingList(items)).catch(() => showToast("Couldn't share the list. Copy it instead."));
}

async function copyList(items: CartItem[]): Promise<void> {
  const isCopied = await setStringAsync(formatShoppingList(items));
  showToast(isCopied ? 'List copied' : "Couldn't copy the list");
}

function buildMenuItems(items: CartItem[]): MenuItem[] {
  const disabled = items.every((item) => item.checked);
  const description = disabled ? 'Nothing is left to buy' : "Send what's left to buy as text";
  return [
    { label: 'Share list', description, icon: 'share-outline', disabled, onPress: () => shareList(items) },
    { label: 'Copy list', icon: 'copy-outline', disabled, onPress: () => copyList(items) },
    {
      label: 'Empty the cart',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => removeItems(items, 'Cart emptied'),
    },
  ];
}

export function CartHeader({ items, checkedLines, onAdd }: CartHeaderProps): ReactNode {
  const isNarrow = useIsNarrow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const clearProps = {
    icon: 'checkmark-done',
    accessibilityLabel: 'Clear checked',
    disabled: checkedLines.length === 0,
    onPress: () =>
      removeItems(
        checkedLines.flatMap((line) => line.items),
        `Cleared ${formatCount(checkedLines.length, 'item')}`,
      ),
  } as const;
  const trailing = (
    <>
      {items.length > 0 && (
        <>
          {isNarrow ? (
            <IconButton {...clearProps} />
          ) : (
            <Button {...clearProps} label="Clear checked" variant="outline" isCompact />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel="Cart options"
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      )}
      <IconButton icon="add" variant="primary" hasShadow accessibilityLabel="Add an item" onPress={onAdd} />
    </>
  );
  return (
    <>
      <TabHeader title="Cart" trailing={trailing} />
      <MenuSheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} title="Cart" items={buildMenuItems(items)} />
    </>
  );
}
