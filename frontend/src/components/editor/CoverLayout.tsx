import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { TintedTile, type TileTone } from '@/components/capture/TintedTile';
import { Icon, type IconName } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { radii, sizes, spacing, useTheme } from '@/styles/theme';

const PICTURE_HEIGHT = 148;
const MIN_PICTURE_WIDTH = 136;
const MIN_ACTIONS_WIDTH = 140;

/** The picture beside its actions. With large text the actions wrap below the picture. */
export function CoverLayout({ picture, children }: { picture: ReactNode; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  return (
    <View style={styles.layout}>
      <View style={styles.picture}>
        {picture}
        {!isOnline && (
          <View style={styles.offlineLabel}>
            <Pill tone="primary" icon="cloud-offline-outline" label={OFFLINE_MESSAGE} />
          </View>
        )}
      </View>
      <View style={[styles.actions, { flexBasis: MIN_ACTIONS_WIDTH * fontScale }]}>{children}</View>
    </View>
  );
}

interface CoverActionProps {
  tone: TileTone;
  icon: IconName;
  label: string;
  detail?: string;
  isLoading?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Every action needs the server, so it is disabled offline. */
export function CoverAction({ tone, icon, label, detail, isLoading, disabled, onPress }: CoverActionProps): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const color = tone === 'primary' ? 'primary' : 'accentText';
  return (
    <TintedTile
      tone={tone}
      accessibilityLabel={detail ? `${label}, ${detail}` : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading || !isOnline}
      onPress={onPress}
      style={styles.action}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} size={22} color={color} />}
      <View style={styles.labels}>
        <Text variant="small" font="semibold" color={color}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </TintedTile>
  );
}

const styles = StyleSheet.create({
  layout: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  picture: {
    flexGrow: 4,
    flexBasis: MIN_PICTURE_WIDTH,
    minHeight: PICTURE_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  offlineLabel: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  actions: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  action: {
    flexGrow: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
  },
  labels: { flex: 1 },
});
