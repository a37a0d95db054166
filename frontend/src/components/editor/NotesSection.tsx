import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormField } from '@/components/common/FormField';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { setLineFocus } from '@/stores/editor';
import { typography } from '@/styles/typography';
import { EditorSection } from './EditorSection';

export function NotesSection(): ReactNode {
  const { control } = useRecipeFormContext();
  return (
    <EditorSection title="Notes">
      <FormField
        control={control}
        name="notes"
        label="Notes"
        isLabelHidden
        placeholder="Tips, or the story behind it"
        multiline
        scrollEnabled={false}
        onFocus={() => setLineFocus(null)}
        style={styles.input}
      />
    </EditorSection>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 96, paddingTop: 14, paddingBottom: 14, lineHeight: typography.body.lineHeight },
});
