import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { describeError } from '@/api/errors';
import { zSignInCodeRequest } from '@/api/generated/zod.gen';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { useRequestCode } from '@/hooks/useSignIn';
import { radii } from '@/styles/theme';

const emailSchema = z.object({ email: z.string().trim().pipe(zSignInCodeRequest.shape.email) });
const resolver = zodResolver(emailSchema, { error: () => 'Enter an e-mail address like name@example.com.' });

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { email: '' } });
  const submitEmail = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => setError('email', { message: describeError(error) }),
    }),
  );

  return (
    <>
      <FormField
        control={control}
        name="email"
        label="Your e-mail address"
        isLabelHidden
        placeholder="Your e-mail address"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
        frameStyle={styles.field}
      />
      <Button label="E-mail me a code" isLoading={requestCode.isPending} onPress={submitEmail} />
    </>
  );
}

const styles = StyleSheet.create({ field: { borderRadius: radii.pill } });
