import { useState, type ReactNode } from 'react';
import { describeError } from '@/api/errors';
import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Header } from '@/components/common/Header';
import { PageIntro } from '@/components/common/PageIntro';
import { ScrollScreen } from '@/components/common/Screen';
import { Span } from '@/components/common/Text';
import { useRequestCode, useVerifyCode } from '@/hooks/useSignIn';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/toast';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactNode {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(email);
  const requestCode = useRequestCode();
  const error = verifyCode.error ?? requestCode.error;

  function updateCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    requestCode.reset();
    if (newCode.length === CODE_LENGTH) verifyCode.mutate(newCode);
    else verifyCode.reset();
  }

  function resendCode(): void {
    setCode('');
    verifyCode.reset();
    requestCode.mutate(email, { onSuccess: () => showToast('We sent you a new code') });
  }

  return (
    <ScrollScreen header={<Header />}>
      <PageIntro icon="mail-open-outline" title="Check your e-mail">
        We sent a 6-digit code to{' '}
        <Span font="semibold" color="text">
          {email}
        </Span>
        . It works for 10 minutes.
      </PageIntro>
      <CodeInput code={code} isInvalid={verifyCode.isError} onChange={updateCode} />
      <ErrorText message={error && describeError(error)} />
      <Button
        label="Sign in"
        disabled={code.length < CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => verifyCode.mutate(code)}
      />
      <Button label="Send a new code" variant="text" isLoading={requestCode.isPending} onPress={resendCode} />
    </ScrollScreen>
  );
}
