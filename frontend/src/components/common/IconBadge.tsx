import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './tones';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconBadge({ icon, tone = 'primaryTint', size = 36, isRound }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const borderRadius = isRound ? radii.pill : radii.thumbnail;
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * (isRound ? 0.45 : 0.55))} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
