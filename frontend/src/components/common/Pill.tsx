import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A non-interactive status label. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="micro" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
