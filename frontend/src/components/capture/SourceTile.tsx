import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SourceKind } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { IconBadge } from '@/components/common/IconBadge';
import { Text } from '@/components/common/Text';
import { PREMIUM_SOURCES } from '@/domain/capture/sources';
import { spacing, useTheme } from '@/styles/theme';
import { SOURCE_DETAILS } from './sourceDetails';
import { TintedTile } from './TintedTile';

/** Above this text scale, two tiles do not fit side by side. */
const MAX_GRID_FONT_SCALE = 1.3;

interface SourceTileProps {
  kind: SourceKind;
  isLocked: boolean;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function SourceTile({ kind, isLocked, isLoading, ...props }: SourceTileProps): ReactNode {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().fontScale > MAX_GRID_FONT_SCALE || kind === 'link';
  const { icon, label, description } = SOURCE_DETAILS[kind];
  const tone = PREMIUM_SOURCES.includes(kind) ? 'accent' : 'primary';
  return (
    <TintedTile
      {...props}
      tone={tone}
      accessibilityLabel={isLocked ? `${label}, locked` : label}
      accessibilityHint={description}
      aria-busy={isLoading}
      style={[styles.tile, isWide && styles.wideTile]}
    >
      <IconBadge icon={icon} tone={tone} size={40} />
      <View style={isWide && styles.fill}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      <View style={!isWide && styles.corner}>
        {isLocked && <IconBadge icon="lock-closed" tone="accentSoft" size={28} isRound />}
        {isLoading && <ActivityIndicator color={colors[tone]} />}
        {kind === 'link' && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </View>
    </TintedTile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 10, padding: spacing.lg, paddingRight: spacing.xs },
  wideTile: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.md,
  },
  fill: { flex: 1 },
  corner: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
