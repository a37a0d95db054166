import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { createStyles, radii, spacing } from '@/styles/theme';

/** The size at a scale of 1. The positions in the style sheet are relative to this canvas. */
export const INVITE_ART_SIZE = { width: 360, height: 324 };
const LONG_TITLE_LENGTH = 20;

/** A bound book with title on its cover. The dishes are bundled, since a non-member may not see the real covers. */
export function InviteArt({ title, scale }: { title: string; scale: number }): ReactNode {
  const styles = useStyles();
  const isLongTitle = title.length > LONG_TITLE_LENGTH;
  return (
    <View aria-hidden style={[styles.frame, { height: INVITE_ART_SIZE.height * scale }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <View style={styles.disc} />
        <View style={[styles.print, styles.leftPrint]}>
          <Image source={require('../../../assets/invite-muffins.webp')} style={styles.printImage} />
        </View>
        <View style={[styles.print, styles.rightPrint]}>
          <Image source={require('../../../assets/invite-soup.webp')} style={styles.printImage} />
        </View>
        <View style={styles.book}>
          <View style={styles.spine} />
          <View style={styles.frontCover}>
            <View style={styles.medallion}>
              <Image source={require('../../../assets/invite-pie.webp')} style={styles.medallionImage} />
            </View>
            <Text
              variant={isLongTitle ? 'cardTitle' : 'title'}
              color="onHero"
              align="center"
              numberOfLines={isLongTitle ? 3 : 2}
              allowFontScaling={false}
              style={styles.title}
            >
              {title}
            </Text>
            <View style={styles.rule} />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  canvas: { ...INVITE_ART_SIZE, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    width: 320,
    height: 320,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
    opacity: 0.7,
  },
  print: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.onHero,
    boxShadow: shadows.floating,
  },
  leftPrint: { left: 6, top: 166, transform: [{ rotate: '-10deg' }] },
  rightPrint: { right: 4, top: 62, transform: [{ rotate: '9deg' }] },
  printImage: { width: 108, height: 86, borderRadius: radii.thumbnail },
  book: {
    width: 208,
    height: 276,
    flexDirection: 'row',
    borderRadius: spacing.sm,
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.heroControl,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-3deg' }],
  },
  spine: {
    width: 18,
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.hero,
  },
  frontCover: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
  medallion: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.heroAccent },
  medallionImage: { width: 126, height: 126, borderRadius: radii.pill },
  title: { width: 148 },
  rule: { width: 32, height: 2, backgroundColor: colors.heroAccent },
}));
