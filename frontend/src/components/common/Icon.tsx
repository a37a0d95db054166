import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorName } from '@/styles/colors';
import { sizes, useTheme } from '@/styles/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
