import type { ReactNode } from 'react';
import { TextCaptureForm } from '@/components/capture/TextCaptureForm';
import { PageIntro } from '@/components/common/PageIntro';
import type { ScreenProps } from '@/navigation/types';

export function LinkCaptureScreen({ route }: ScreenProps<'LinkCapture'>): ReactNode {
  return (
    <TextCaptureForm
      {...route.params}
      kind="link"
      intro={
        <PageIntro icon="link" title="Add from a link">
          We keep the ingredients and the steps, and leave the rest of the page behind.
        </PageIntro>
      }
      fieldProps={{
        label: 'Recipe link',
        placeholder: 'example.com/apple-pie',
        icon: 'globe-outline',
        inputMode: 'url',
        enterKeyHint: 'go',
        autoCapitalize: 'none',
        autoCorrect: false,
        clearButtonMode: 'while-editing',
      }}
    />
  );
}
