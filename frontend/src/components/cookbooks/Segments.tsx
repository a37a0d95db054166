import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';

interface SegmentsProps<Value> {
  options: { value: Value; label: string; hasUnread?: boolean }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function Segments<Value extends string>({ options, selectedValue, onSelect }: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label, hasUnread }) => (
        <Touchable
          key={value}
          role="tab"
          accessibilityLabel={hasUnread ? `${label}, new` : label}
          aria-selected={value === selectedValue}
          hitSlop={spacing.xs}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && styles.selected]}
        >
          <Text variant="small" font="semibold" color={value === selectedValue ? 'text' : 'textMuted'}>
            {label}
          </Text>
          {hasUnread && <View style={styles.dot} />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.chipBackground,
  },
  segment: {
    flex: 1,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: isDark ? colors.primarySoft : colors.tabBarBackground, boxShadow: shadows.card },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
