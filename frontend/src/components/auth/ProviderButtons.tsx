import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { describeError } from '@/api/errors';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Text } from '@/components/common/Text';
import { listIdentityProviders, useProviderSignIn } from '@/hooks/useSignIn';
import { spacing } from '@/styles/theme';

const PROVIDER_ICONS = { Apple: 'logo-apple', Google: 'logo-google' } as const;

export function ProviderButtons(): ReactNode {
  const signIn = useProviderSignIn();
  const providers = listIdentityProviders();
  if (providers.length === 0) return null;
  return (
    <>
      <View style={[styles.row, styles.separator]}>
        <Divider bold style={styles.fill} />
        <Text variant="small" color="textMuted">
          or continue with
        </Text>
        <Divider bold style={styles.fill} />
      </View>
      <View style={styles.row}>
        {providers.map((provider) => (
          <Button
            key={provider}
            label={provider}
            accessibilityLabel={`Continue with ${provider}`}
            icon={PROVIDER_ICONS[provider]}
            variant="outline"
            disabled={signIn.isPending}
            isLoading={signIn.isPending && signIn.variables === provider}
            onPress={() => signIn.mutate(provider)}
            style={styles.fill}
          />
        ))}
      </View>
      <ErrorText message={signIn.error && describeError(signIn.error)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  separator: { marginVertical: spacing.xs },
  fill: { flex: 1 },
});
