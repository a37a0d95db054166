import type { ReactNode } from 'react';
import type { Recipe } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { getImageNoun } from '@/domain/capture/originals';
import type { TransferMode } from '@/hooks/useRecipeTransfer';

interface ShareOriginalSheetProps extends SheetStateProps {
  recipe: Recipe;
  cookbookName: string;
  mode: TransferMode;
  onAnswer: (includesOriginal: boolean) => void;
}

function nameOriginal(recipe: Recipe): string {
  const imageName = getImageNoun(recipe);
  const names = recipe.original_media.map(({ media_type }) =>
    media_type.startsWith('image/') ? imageName : 'recording',
  );
  return [...new Set(names)].join(' and ');
}

/** Asks before a card or recording follows its recipe into a Family Cookbook. */
export function ShareOriginalSheet({
  recipe,
  cookbookName,
  mode,
  onAnswer,
  ...props
}: ShareOriginalSheetProps): ReactNode {
  const isMove = mode === 'move';
  const footer = (
    <>
      <Button label="Share the original" onPress={() => onAnswer(true)} />
      <Button
        label={isMove ? 'Delete the original and move' : 'Copy without it'}
        variant={isMove ? 'dangerText' : 'text'}
        onPress={() => onAnswer(false)}
      />
    </>
  );
  return (
    <Sheet {...props} title="Share the original too?" footer={footer}>
      <Text color="textMuted">
        {`Everyone in ${cookbookName} would be able to open the original ${nameOriginal(recipe)}.`}
        {isMove && ' Moving without it deletes it for good. To keep it to yourself, copy the recipe instead.'}
      </Text>
    </Sheet>
  );
}
