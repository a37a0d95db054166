import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { radii, sizes, spacing, useTheme } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const bannerTones = {
  hero: { background: 'hero', icon: 'heroAccent', title: 'onHero', message: 'onHeroMuted' },
  accent: { background: 'accentSoft', icon: 'accentText', title: 'text', message: 'textMuted' },
  danger: { background: 'dangerTint', icon: 'danger', title: 'danger', message: 'text' },
} as const;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: keyof typeof bannerTones;
  trailing?: ReactNode;
}

export function Banner({ icon, title, message, tone = 'accent', trailing }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const toneColors = bannerTones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[toneColors.background] }]}>
      <Icon name={icon} size={24} color={toneColors.icon} />
      <View accessible style={styles.texts}>
        <Text variant="small" font="semibold" color={toneColors.title}>
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" color={toneColors.message}>
            {message}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** Renders only while the device is offline. */
export function OfflineBanner({ message }: { message: string }): ReactNode {
  if (useIsOnline()) return null;
  return <Banner tone="hero" icon="cloud-offline-outline" title={OFFLINE_MESSAGE} message={message} />;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  texts: { flex: 1 },
});
