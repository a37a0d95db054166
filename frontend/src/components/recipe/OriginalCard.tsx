import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Recipe } from '@/api/generated';
import { SOURCE_DETAILS } from '@/components/capture/sourceDetails';
import { TintedTile } from '@/components/capture/TintedTile';
import { Icon } from '@/components/common/Icon';
import { IconBadge } from '@/components/common/IconBadge';
import { Text } from '@/components/common/Text';
import { describeOriginal, getOriginalKeys } from '@/domain/capture/originals';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useOpenOriginal } from '@/hooks/useOpenOriginal';
import { createStyles, spacing } from '@/styles/theme';

/** Opens the card, photo, recording or page that a recipe came from. Renders nothing when there is none. */
export function OriginalCard({ recipe }: { recipe: Recipe }): ReactNode {
  const styles = useStyles();
  const openOriginal = useOpenOriginal(recipe);
  const { uri } = useMediaUri(getOriginalKeys(recipe, 'image')[0]);
  if (!openOriginal) return null;

  const { title, detail } = describeOriginal(recipe);
  return (
    <TintedTile
      tone="accent"
      accessibilityLabel={title}
      accessibilityHint={detail}
      onPress={openOriginal}
      style={styles.card}
    >
      {uri ? (
        <View style={styles.thumbnailFrame}>
          <Image accessibilityLabel="" source={uri} cachePolicy="memory" style={styles.thumbnail} />
        </View>
      ) : (
        <IconBadge icon={SOURCE_DETAILS[recipe.source_kind].icon} tone="accentSoft" size={44} />
      )}
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <Icon name={recipe.source_kind === 'link' ? 'open-outline' : 'chevron-forward'} size={18} color="textMuted" />
    </TintedTile>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  card: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  thumbnailFrame: { borderRadius: spacing.xs, boxShadow: shadows.button, transform: [{ rotate: '-4deg' }] },
  thumbnail: { width: 80, height: 54, borderRadius: spacing.xs },
  texts: { flex: 1, gap: 2 },
}));
