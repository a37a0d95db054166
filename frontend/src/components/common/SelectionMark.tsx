import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '@/styles/theme';
import { Icon } from './Icon';

/** The circle of a checkbox or radio row. The row carries the role and the checked state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
