import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/styles/theme';
import { Text } from './Text';

interface GroupLabelProps {
  label: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function GroupLabel({ label, trailing, style }: GroupLabelProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="overline" color="accentText" style={styles.label}>
        {label}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
