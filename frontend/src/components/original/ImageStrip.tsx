import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ImageRegion } from '@/api/generated';
import { useMediaUri } from '@/hooks/useMediaUri';
import { createStyles, spacing } from '@/styles/theme';

const MAX_STRIP_HEIGHT = 52;

interface ImageStripProps {
  mediaKey: string;
  region: ImageRegion;
  accessibilityLabel: string;
}

/** Shows one region of an image. The image is scaled and offset behind a frame with the region's proportions. */
export function ImageStrip({ mediaKey, region, accessibilityLabel }: ImageStripProps): ReactNode {
  const styles = useStyles();
  const { uri } = useMediaUri(mediaKey);
  const [imageAspectRatio, setImageAspectRatio] = useState(1);
  const { left, top, width, height } = region;
  if (!uri || width <= 0 || height <= 0) return null;

  const aspectRatio = (imageAspectRatio * width) / height;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, { aspectRatio, maxWidth: MAX_STRIP_HEIGHT * aspectRatio }]}
    >
      <Image
        accessibilityLabel=""
        source={uri}
        contentFit="fill"
        cachePolicy="memory"
        onLoad={({ source }) => setImageAspectRatio(source.width / source.height)}
        style={{
          position: 'absolute',
          left: `${(-100 * left) / width}%`,
          top: `${(-100 * top) / height}%`,
          width: `${100 / width}%`,
          height: `${100 / height}%`,
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: {
    width: '100%',
    maxHeight: MAX_STRIP_HEIGHT,
    marginTop: 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
}));
