import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { describeError } from '@/api/errors';
import { OfflineBanner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { FormField } from '@/components/common/FormField';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/Screen';
import type { TextFieldProps } from '@/components/common/TextField';
import { linkFormSchema, pasteFormSchema } from '@/domain/capture/textInput';
import { useStartTextCapture } from '@/hooks/useCaptures';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';

interface TextCaptureFormProps {
  kind: 'link' | 'manual';
  cookbookId?: string;
  sharedText?: string;
  intro: ReactNode;
  fieldProps: TextFieldProps;
}

/** The screen of a capture that starts from one text: a link or a pasted recipe. */
export function TextCaptureForm({
  kind,
  cookbookId,
  sharedText = '',
  intro,
  fieldProps,
}: TextCaptureFormProps): ReactNode {
  const isOnline = useIsOnline();
  const capture = useStartTextCapture();
  const isLink = kind === 'link';
  const { control, handleSubmit, setValue, setError } = useForm({
    defaultValues: { text: sharedText },
    resolver: zodResolver(isLink ? linkFormSchema : pasteFormSchema),
  });
  const hasText = useWatch({ control, compute: ({ text }) => text.trim() !== '' });
  const { confirmSheet, closeScreen } = useDiscardGuard(hasText);

  async function pasteClipboard(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) setValue('text', text, { shouldValidate: true });
    else setError('text', { message: `There's nothing to paste. Copy a ${isLink ? 'link' : 'recipe'} first.` });
  }

  const submit = handleSubmit(({ text }) => {
    if (capture.isPending) return;
    capture.mutate(
      { kind, cookbook_id: cookbookId, ...(isLink ? { url: text } : { text }) },
      {
        onError: (error) => setError('text', { message: describeError(error) }),
        onSuccess: () => closeScreen(),
      },
    );
  });

  return (
    <ScrollScreen header={<Header leading="close" />}>
      {intro}
      <OfflineBanner message="Reading a recipe needs a connection." />
      <FormField {...fieldProps} control={control} name="text" onSubmitEditing={isLink ? () => submit() : undefined} />
      <Button label="Get the recipe" disabled={!isOnline} isLoading={capture.isPending} onPress={submit} />
      {!hasText && (
        <Button label="Paste from clipboard" icon="clipboard-outline" variant="secondary" onPress={pasteClipboard} />
      )}
      <ConfirmSheet
        {...confirmSheet}
        title={`Discard this ${isLink ? 'link' : 'text'}?`}
        message="It hasn't been turned into a recipe yet."
        confirmLabel="Discard"
        cancelLabel="Keep it"
      />
    </ScrollScreen>
  );
}
