import type { ReactNode } from 'react';
import type { AccessibilityProps, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '@/styles/theme';

const DISABLED_OPACITY = 0.5;

export interface TouchableProps extends AccessibilityProps, Pick<PressableProps, 'hitSlop' | 'testID' | 'onLayout'> {
  accessibilityLabel: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a required label, a role, and press feedback clipped to the border radius. */
export function Touchable({ role = 'button', onPress, style, children, ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      {...props}
      role={role}
      borderless
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      onPress={() => onPress()}
      style={[style, props.disabled && { opacity: DISABLED_OPACITY }]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
