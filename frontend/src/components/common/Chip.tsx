import type { ReactNode } from 'react';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** True inside a sheet or on another surfaceRaised background. */
  isOnRaisedSurface?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  isOnRaisedSurface,
  accessibilityLabel = label,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      {...props}
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      style={[styles.chip, isOnRaisedSurface && styles.onRaisedSurface, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="small" font="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.chip,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  onRaisedSurface: { backgroundColor: colors.chipBackground, borderColor: colors.chipBackground },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
