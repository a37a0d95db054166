import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DisplayNameForm } from '@/components/auth/DisplayNameForm';
import { Button } from '@/components/common/Button';
import { PageIntro } from '@/components/common/PageIntro';
import { ScrollScreen } from '@/components/common/Screen';
import { useSignOut } from '@/hooks/useAccount';
import { spacing } from '@/styles/theme';

export function DisplayNameScreen(): ReactNode {
  const signOut = useSignOut();
  return (
    <ScrollScreen contentStyle={styles.content}>
      <PageIntro icon="person-outline" title="What does your family call you?">
        This name appears beside the recipes you add and the changes you make.
      </PageIntro>
      <DisplayNameForm submitLabel="Continue" />
      <Button label="Use another account" variant="text" isLoading={signOut.isPending} onPress={signOut.mutate} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 2 * spacing.xxxl } });
