import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/styles/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Sheet, type SheetStateProps } from './Sheet';

export interface MenuItem extends ListRowProps {
  /** When defined, the item is a radio option. */
  isSelected?: boolean;
}

interface MenuSheetProps extends SheetStateProps {
  title: string;
  overline?: string;
  items: MenuItem[];
}

/** A sheet of actions or options. It closes when an item is pressed. */
export function MenuSheet({ items, ...props }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...props}>
      <View style={styles.list}>
        {items.map(({ isSelected, onPress, ...item }, index) => (
          <ListRow
            key={index}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            trailing={isSelected === undefined ? null : <SelectionMark isSelected={isSelected} />}
            style={styles.item}
            {...item}
            onPress={() => {
              props.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.md }, item: { borderRadius: radii.field } });
