import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, useTheme } from '@/styles/theme';
import { controlVariants, type ControlVariant } from './controlVariants';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: ControlVariant;
  size?: number;
  hasShadow?: boolean;
}

export function IconButton({
  icon,
  variant = 'outline',
  size = sizes.touchTarget,
  hasShadow,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { background, foreground, border } = controlVariants[variant];
  return (
    <Touchable
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      {...props}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background], borderColor: colors[border] },
        hasShadow && { boxShadow: shadows.button, borderColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={Math.max(18, size / 2)} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, borderWidth: 1 },
});
