import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Recipe } from '@/api/generated';
import { useMediaUri } from '@/hooks/useMediaUri';
import { createStyles, spacing } from '@/styles/theme';

/** A small print of the card or page from which a recipe was captured. Renders nothing without one. */
export function OriginalPreview({ recipe }: { recipe: Recipe }): ReactNode {
  const styles = useStyles();
  const { uri } = useMediaUri(recipe.original_media.find((media) => media.media_type.startsWith('image/'))?.key);
  if (!uri) return null;
  return (
    <View style={styles.frame}>
      <Image accessibilityLabel="The original" source={uri} style={styles.image} />
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  frame: {
    alignSelf: 'flex-start',
    marginLeft: spacing.xs,
    boxShadow: shadows.button,
    transform: [{ rotate: '-3deg' }],
  },
  image: { width: 96, height: 64, borderRadius: spacing.xs },
}));
