import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { MenuSheet } from '@/components/common/MenuSheet';
import { setAppearance, useAppearanceStore } from '@/stores/appearance';

const APPEARANCE_OPTIONS = [
  { appearance: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { appearance: 'light', label: 'Light', icon: 'sunny-outline' },
  { appearance: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function AppearanceRow(): ReactNode {
  const currentAppearance = useAppearanceStore((state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  const items = APPEARANCE_OPTIONS.map(({ appearance, label, icon }) => ({
    label,
    icon,
    isSelected: appearance === currentAppearance,
    onPress: () => setAppearance(appearance),
  }));
  return (
    <>
      <ListRow
        icon="moon-outline"
        label="Appearance"
        value={items.find((item) => item.isSelected)?.label}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Appearance" items={items} />
    </>
  );
}
