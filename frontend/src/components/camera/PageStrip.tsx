import { Image } from 'expo-image';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, radii, spacing } from '@/styles/theme';

const THUMBNAIL_SIZE = 56;

interface PageStripProps {
  pageUris: string[];
  highlightedIndex: number | null;
  onPress: (pageIndex: number) => void;
}

export function PageStrip({ pageUris, highlightedIndex, onPress }: PageStripProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  if (pageUris.length === 0) {
    return (
      <View style={styles.strip}>
        <Text variant="small" color="onHeroMuted" align="center">
          {'Lay it flat in good light,\non a surface darker than the paper.'}
        </Text>
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      style={styles.scrollView}
      contentContainerStyle={[styles.strip, styles.pages]}
    >
      {pageUris.map((uri, index) => (
        <Touchable
          key={index}
          accessibilityLabel={`Page ${index + 1}`}
          accessibilityHint="Retake, reorder or remove"
          onPress={() => onPress(index)}
          style={[styles.page, index === highlightedIndex && styles.highlighted]}
        >
          <Image accessibilityLabel="" source={uri} style={StyleSheet.absoluteFill} />
          <View style={styles.number}>
            <Text variant="micro" color="onHero" align="center" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flexGrow: 0 },
  strip: {
    minHeight: THUMBNAIL_SIZE + 2 * spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  pages: { flexGrow: 1, gap: spacing.sm },
  page: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: radii.thumbnail,
    borderWidth: 2,
    borderColor: colors.heroControl,
  },
  highlighted: { borderWidth: 3, borderColor: colors.heroAccent },
  number: { minWidth: 20, margin: 2, padding: 2, borderRadius: radii.pill, backgroundColor: colors.hero },
}));
