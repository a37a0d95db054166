import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme } from '@/styles/theme';
import { controlVariants, type ControlVariant } from './controlVariants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground, border } = controlVariants[variant];
  const iconSize = isCompact ? 18 : sizes.icon;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text
        variant={isCompact ? 'small' : 'label'}
        font="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
