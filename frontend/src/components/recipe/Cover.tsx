import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Cover as CoverData } from '@/api/generated';
import { useMediaUri } from '@/hooks/useMediaUri';
import { createStyles } from '@/styles/theme';
import { GeneratingCover } from './GeneratingCover';
import { PlaceholderCover } from './PlaceholderCover';

const FADE_DURATION_MS = 250;

interface CoverProps {
  title: string;
  cover: CoverData;
  /** "thumbnail" is too small for text. Only "full" downloads the full image. */
  size: 'thumbnail' | 'card' | 'full';
  /** Sets the dimensions and the radius. */
  style?: StyleProp<ViewStyle>;
}

function ReadyCover({ title, cover, size }: CoverProps): ReactNode {
  const thumbnail = useMediaUri(cover.thumbnail_key);
  const fullImage = useMediaUri(size === 'full' ? cover.image_key : null);
  const isMotionReduced = useReducedMotion();
  const uri = fullImage.uri ?? thumbnail.uri;
  return (
    <Image
      accessibilityLabel={`Cover of ${title}`}
      source={uri}
      placeholder={cover.blurhash && { blurhash: cover.blurhash }}
      placeholderContentFit="cover"
      recyclingKey={cover.thumbnail_key}
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Cover({ style, ...props }: CoverProps): ReactNode {
  const styles = useStyles();
  const { title, cover, size } = props;
  return (
    <View style={[styles.frame, style]}>
      {cover.state === 'ready' && <ReadyCover {...props} />}
      {cover.state === 'generating' && <GeneratingCover isCompact={size === 'thumbnail'} />}
      {(cover.state === 'failed' || cover.state === 'none') && <PlaceholderCover title={title} size={size} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.primarySoft },
}));
