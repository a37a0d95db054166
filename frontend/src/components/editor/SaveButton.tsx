import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import type { Recipe } from '@/api/generated';
import { Button } from '@/components/common/Button';
import type { RecipeFormValues } from '@/domain/editor/formValues';
import { getSavePrompts } from '@/domain/editor/savePrompts';
import { useCookbook } from '@/hooks/useCookbooks';
import { useRecipeFormContext, useTargetCookbook } from '@/hooks/useRecipeForm';
import { useSaveRecipe } from '@/hooks/useSaveRecipe';
import { showToast } from '@/stores/toast';
import { spacing } from '@/styles/theme';
import { SavePromptSheets, type PendingSave } from './SavePromptSheets';

interface SaveButtonProps {
  base: Recipe | undefined;
  onSaved: (recipeId: string) => void;
}

/** Validates the form, asks each question that applies, and then saves. */
export function SaveButton({ base, onSaved }: SaveButtonProps): ReactNode {
  const { handleSubmit } = useRecipeFormContext();
  const currentCookbook = useCookbook(base?.cookbook_id);
  const targetCookbook = useTargetCookbook();
  const save = useSaveRecipe(base);
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);

  function continueSave(nextSave: PendingSave): void {
    setPendingSave(nextSave);
    if (nextSave.prompts.length === 0) save.mutate(nextSave, { onSuccess: onSaved });
  }

  function beginSave(values: RecipeFormValues): void {
    if (!targetCookbook) return showToast("Your cookbooks haven't loaded yet. Connect and try again.");
    Keyboard.dismiss();
    // After a loss of membership the edit stays with its cookbook, and the outbox offers to keep it elsewhere.
    const cookbookId = (!currentCookbook && base?.cookbook_id) || targetCookbook.id;
    continueSave({ values, cookbookId, prompts: getSavePrompts(values, { base, currentCookbook, targetCookbook }) });
  }

  return (
    <>
      <Button
        label="Save"
        isCompact
        disabled={save.isPending || save.isSuccess}
        onPress={handleSubmit(beginSave, () => AccessibilityInfo.announceForAccessibility('Some fields need a fix'))}
        style={styles.button}
      />
      {base && pendingSave && (
        <SavePromptSheets
          base={base}
          pendingSave={pendingSave}
          onAnswer={(answer) => continueSave({ ...pendingSave, ...answer, prompts: pendingSave.prompts.slice(1) })}
          onCancel={() => setPendingSave({ ...pendingSave, prompts: [] })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xl } });
