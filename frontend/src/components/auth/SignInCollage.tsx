import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '@/styles/theme';

const IMAGE_ASPECT_RATIO = 1170 / 1152;

/** Fills the width and the free height. In a short window its top fades out under the status bar. */
export function SignInCollage(): ReactNode {
  const { screenBackground } = useTheme().colors;
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={styles.frame}>
      <Image source={require('../../../assets/sign-in-collage.webp')} style={styles.image} />
      <LinearGradient
        colors={[screenBackground, `${screenBackground}00`]}
        locations={[0.5, 1]}
        style={{ height: insets.top + spacing.xl }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 200, marginHorizontal: -spacing.xxl, marginBottom: -spacing.md, overflow: 'hidden' },
  image: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: IMAGE_ASPECT_RATIO },
});
