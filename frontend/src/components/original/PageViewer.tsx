import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { fitContainer, ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaUri } from '@/hooks/useMediaUri';
import { createStyles, radii, spacing, useTheme } from '@/styles/theme';

/** A double tap goes straight to this scale. */
const MAX_ZOOM_SCALE = 3.5;
const PAGE_OFFSETS: Partial<Record<SwipeDirection, number>> = { left: 1, right: -1 };

interface ZoomablePageProps extends Pick<PageViewerProps, 'fillsWidth'> {
  mediaKey: string | undefined;
  accessibilityLabel: string;
  onSwipe: (direction: SwipeDirection) => void;
}

function ZoomablePage({ mediaKey, accessibilityLabel, fillsWidth, onSwipe }: ZoomablePageProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { uri, error, retry } = useMediaUri(mediaKey);
  const [frameSize, setFrameSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);

  if (!uri) {
    return (
      <View style={styles.status}>
        {error ? (
          <>
            <Text color="onHero">{isOnline ? "Couldn't load the original" : OFFLINE_MESSAGE}</Text>
            <Button label="Try again" variant="heroSecondary" icon="refresh" isCompact onPress={retry} />
          </>
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.onHero} />
        )}
      </View>
    );
  }
  return (
    <View key={uri} style={styles.fill} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
      <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE} onSwipe={onSwipe}>
        <Image
          accessible
          accessibilityLabel={accessibilityLabel}
          source={uri}
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={fitContainer(aspectRatio, fillsWidth ? { ...frameSize, height: Infinity } : frameSize)}
        />
      </ResumableZoom>
    </View>
  );
}

interface PageViewerProps {
  mediaKeys: string[];
  pageIndex: number;
  /** True to show a tall page at full width, to be panned, instead of whole. */
  fillsWidth?: boolean;
  onPageChange: (pageIndex: number) => void;
}

/** Fills a hero-colored parent with one page, which zooms on pinch and double tap. */
export function PageViewer({ mediaKeys, pageIndex, fillsWidth, onPageChange }: PageViewerProps): ReactNode {
  const styles = useStyles();
  const position = `${pageIndex + 1} of ${mediaKeys.length}`;

  function turnPage(offset = 0): void {
    if (mediaKeys[pageIndex + offset]) onPageChange(pageIndex + offset);
  }

  return (
    <View style={styles.fill}>
      <ZoomablePage
        mediaKey={mediaKeys[pageIndex]}
        fillsWidth={fillsWidth}
        accessibilityLabel={`Original, page ${position}`}
        onSwipe={(direction) => turnPage(PAGE_OFFSETS[direction])}
      />
      {mediaKeys.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            variant="heroText"
            accessibilityLabel="Previous page"
            disabled={pageIndex === 0}
            onPress={() => turnPage(-1)}
          />
          <Text aria-live="polite" variant="small" font="semibold" color="onHero">
            {position}
          </Text>
          <IconButton
            icon="chevron-forward"
            variant="heroText"
            accessibilityLabel="Next page"
            disabled={pageIndex === mediaKeys.length - 1}
            onPress={() => turnPage(1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  fill: { flex: 1, overflow: 'hidden' },
  status: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  pager: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.heroControl,
    boxShadow: shadows.button,
  },
}));
