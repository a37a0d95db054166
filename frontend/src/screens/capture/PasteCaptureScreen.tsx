import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextCaptureForm } from '@/components/capture/TextCaptureForm';
import { PageIntro } from '@/components/common/PageIntro';
import type { ScreenProps } from '@/navigation/types';
import { typography } from '@/styles/typography';

export function PasteCaptureScreen({ route }: ScreenProps<'PasteCapture'>): ReactNode {
  return (
    <TextCaptureForm
      {...route.params}
      kind="manual"
      intro={
        <PageIntro icon="clipboard-outline" title="Paste a recipe">
          From a message, an e-mail or your notes. We sort it into ingredients and steps.
        </PageIntro>
      }
      fieldProps={{
        label: 'Recipe text',
        placeholder: 'The title, the ingredients and the steps, in any layout',
        multiline: true,
        style: styles.input,
      }}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 220, paddingTop: 14, paddingBottom: 14, lineHeight: typography.body.lineHeight },
});
