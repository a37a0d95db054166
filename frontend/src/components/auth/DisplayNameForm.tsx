import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { describeError } from '@/api/errors';
import { zProfileUpdate } from '@/api/generated/zod.gen';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { collapseWhitespace } from '@/domain/formatting';
import { useUpdateDisplayName } from '@/hooks/useAccount';

const nameSchema = zProfileUpdate.shape.display_name;
const resolver = zodResolver(z.object({ displayName: z.string().overwrite(collapseWhitespace).pipe(nameSchema) }), {
  error: ({ code }) => (code === 'too_big' ? `Use at most ${nameSchema.maxLength} characters.` : 'Enter your name.'),
});

interface DisplayNameFormProps {
  initialName?: string;
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({ initialName = '', submitLabel, onSaved }: DisplayNameFormProps): ReactNode {
  const updateDisplayName = useUpdateDisplayName();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { displayName: initialName } });
  const submitName = handleSubmit(({ displayName }) =>
    updateDisplayName.mutate(displayName, {
      onSuccess: onSaved,
      onError: (error) => setError('displayName', { message: describeError(error) }),
    }),
  );

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} isLoading={updateDisplayName.isPending} onPress={submitName} />
    </>
  );
}
