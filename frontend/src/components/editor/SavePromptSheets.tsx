import type { ReactNode } from 'react';
import type { Recipe } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { SaveReasonSheet } from '@/components/lineage/SaveReasonSheet';
import { buildRecipeContent } from '@/domain/editor/content';
import { getFlaggedLines } from '@/domain/editor/formValues';
import type { SavePrompt } from '@/domain/editor/savePrompts';
import { formatCount } from '@/domain/formatting';
import { useCookbook } from '@/hooks/useCookbooks';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import type { RecipeSubmission } from '@/hooks/useSaveRecipe';
import { ReviewNotice } from './ReviewNotice';

export interface PendingSave extends RecipeSubmission {
  /** The unanswered questions. The first one is shown. */
  prompts: SavePrompt[];
}

interface SavePromptProps {
  base: Recipe;
  pendingSave: PendingSave;
  onAnswer: (answer?: Partial<RecipeSubmission>) => void;
  onCancel: () => void;
}

function FlaggedLinesSheet({ pendingSave, onAnswer, onCancel }: SavePromptProps): ReactNode {
  const { setFocus } = useRecipeFormContext();
  const lines = getFlaggedLines(pendingSave.values);

  function focusFirstLine(): void {
    onCancel();
    setFocus(`ingredients.${lines[0]?.id}.quantity`);
  }

  return (
    <Sheet
      isOpen={pendingSave.prompts[0] === 'flaggedLines'}
      onClose={onCancel}
      title={`${formatCount(lines.length, 'amount')} to check`}
      footer={
        <>
          <Button label="Check now" onPress={focusFirstLine} />
          <Button label="Save anyway" variant="text" onPress={onAnswer} />
        </>
      }
    >
      <Text color="textMuted">We were unsure here, and the reminders go away once you save.</Text>
      {lines.map(({ id, quantity, unit, name }) => (
        <ReviewNotice key={id} text={[quantity, unit, name].filter(Boolean).join(' ')} />
      ))}
    </Sheet>
  );
}

function ShareOriginalSheet({ base, pendingSave, onAnswer, onCancel }: SavePromptProps): ReactNode {
  const cookbook = useCookbook(pendingSave.cookbookId);
  const values = { ...pendingSave.values, removedMediaKeys: base.original_media.map(({ key }) => key) };
  return (
    <Sheet
      isOpen={pendingSave.prompts[0] === 'shareOriginal'}
      onClose={onCancel}
      overline={`Moving to ${cookbook?.name}`}
      title="Share the original too?"
      footer={
        <>
          <Button label="Share the original" onPress={onAnswer} />
          <Button label="Remove the original" variant="dangerText" onPress={() => onAnswer({ values })} />
        </>
      }
    >
      <Text color="textMuted">
        Every member will be able to see the picture or play the recording. If you remove it, it is gone for good.
      </Text>
    </Sheet>
  );
}

export function SavePromptSheets(props: SavePromptProps): ReactNode {
  const { base, pendingSave, onAnswer, onCancel } = props;
  const cookbook = useCookbook(base.cookbook_id);
  if (!cookbook) return <FlaggedLinesSheet {...props} />;
  return (
    <>
      <ShareOriginalSheet {...props} />
      <SaveReasonSheet
        isOpen={pendingSave.prompts[0] === 'reason'}
        onClose={onCancel}
        cookbookName={cookbook.name}
        previousContent={base.content}
        content={buildRecipeContent(pendingSave.values)}
        onSave={(reason) => onAnswer({ reason })}
      />
    </>
  );
}
