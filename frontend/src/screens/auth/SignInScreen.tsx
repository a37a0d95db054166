import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmailForm } from '@/components/auth/EmailForm';
import { ProviderButtons } from '@/components/auth/ProviderButtons';
import { SignInCollage } from '@/components/auth/SignInCollage';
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
      <SignInCollage />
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
