import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmailForm } from '@/components/auth/EmailForm';
import { ProviderButtons } from '@/components/auth/ProviderButtons';
import { Wordmark } from '@/components/auth/Wordmark';
import { Icon } from '@/components/common/Icon';
import { ScrollScreen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { ScreenProps } from '@/navigation/types';
import { radii, sizes, spacing } from '@/styles/theme';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  return (
    <ScrollScreen isEdgeToEdge contentStyle={styles.content}>
      <View aria-hidden style={styles.collage}>
        <Image
          source={require('../../../assets/sign-in-collage.webp')}
          contentPosition="bottom"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Wordmark />
      <EmailForm onCodeSent={(email) => navigation.navigate('CodeEntry', { email })} />
      <ProviderButtons />
      <Touchable
        role="link"
        accessibilityLabel="Private by default. No ads, ever. Read about privacy"
        onPress={() => navigation.navigate('Privacy')}
        style={styles.privacyLink}
      >
        <Icon name="lock-closed" size={14} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.privacyText}>
          Private by default. No ads, ever.
        </Text>
      </Touchable>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, paddingTop: 0 },
  collage: { flexGrow: 1, minHeight: 200, marginHorizontal: -spacing.xxl, marginBottom: -spacing.md },
  privacyLink: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: -spacing.xl,
    borderRadius: radii.pill,
  },
  privacyText: { flexShrink: 1 },
});
