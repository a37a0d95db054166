import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '@/api/errors';
import type { AvatarColor, SignInResult } from '@/api/generated';
import { InitialAvatar } from '@/components/common/Avatar';
import { RowGroup } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ErrorText } from '@/components/common/ErrorText';
import { GroupLabel } from '@/components/common/GroupLabel';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonRows } from '@/components/common/Skeleton';
import { getServices } from '@/services/registry';
import { beginSession } from '@/session/lifecycle';
import { useUserId } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { spacing } from '@/styles/theme';
import { setFakeBillingOutcome } from './fakeBilling';

const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail', 'unavailable'] as const;

interface TestLogin {
  email: string;
  display_name: string;
  avatar_color: AvatarColor;
}

async function listTestLogins(): Promise<TestLogin[]> {
  return (await axios.get<TestLogin[]>(`${getServices().apiBaseUrl}/dev/logins`)).data;
}

async function signInAs(email: string): Promise<void> {
  const { data } = await axios.post<SignInResult>(`${getServices().apiBaseUrl}/dev/login`, { email });
  await beginSession(data);
}

function TestLoginList(): ReactNode {
  const logins = useQuery({ queryKey: ['test-logins'], queryFn: listTestLogins });
  const signIn = useMutation({ mutationFn: signInAs });
  const error = logins.error ?? signIn.error;
  if (logins.isPending) return <SkeletonRows />;
  return (
    <>
      <RowGroup>
        {logins.data?.map(({ email, display_name, avatar_color }) => (
          <ListRow
            key={email}
            label={display_name}
            description={email}
            leading={<InitialAvatar name={display_name} avatarColor={avatar_color} size={36} />}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </RowGroup>
      <ErrorText message={error && describeError(error)} />
    </>
  );
}

function BillingOutcomeChips(): ReactNode {
  return (
    <View style={styles.chips}>
      {BILLING_OUTCOMES.map((outcome) => (
        <Chip
          key={outcome}
          label={outcome}
          isOnRaisedSurface
          onPress={() => {
            void setFakeBillingOutcome(outcome);
            showToast(`Fake purchase outcome: ${outcome}`);
          }}
        />
      ))}
    </View>
  );
}

/** A button over the sign-in screen that signs in as a member of the sample family. */
export function TestLogins(): ReactNode {
  return useUserId() ? null : <TestLoginsButton />;
}

function TestLoginsButton(): ReactNode {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View testID="test-logins" style={[styles.button, { top: insets.top + spacing.md }]}>
      <Chip label="Test logins" icon="flask-outline" isSelected onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} overline="Development only" title="Test logins">
        <TestLoginList />
        <GroupLabel label="Outcome of fake purchases" />
        <BillingOutcomeChips />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
