import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Recipe } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { createIngredientLine, getFlaggedLines, type IngredientLine } from '@/domain/editor/formValues';
import { MAX_COUNTS } from '@/domain/editor/limits';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { AddLineButtons, EditorSection } from './EditorSection';
import { IngredientLineFields } from './IngredientLineFields';
import { focusField, focusNewLine } from './FormInput';
import { LineList, type LineProps, type ScrollViewRef } from './LineList';
import { SectionLineFields } from './SectionLineFields';

interface IngredientsSectionProps {
  recipe: Recipe | undefined;
  scrollViewRef: ScrollViewRef;
}

function FlagCount(): ReactNode {
  const { control } = useRecipeFormContext();
  const flagCount = useWatch({ control, compute: (values) => getFlaggedLines(values).length });
  return flagCount > 0 && <Pill tone="accentSoft" icon="alert-circle" label={`${flagCount} to check`} />;
}

export function IngredientsSection({ recipe, scrollViewRef }: IngredientsSectionProps): ReactNode {
  const { control, getValues, setValue } = useRecipeFormContext();
  const lineIds = useWatch({ control, name: 'ingredientIds' });
  const sectionIds = lineIds.filter((lineId) => getValues(`ingredients.${lineId}.kind`) === 'section');
  const ingredientIds = lineIds.filter((lineId) => !sectionIds.includes(lineId));
  const isFull = ingredientIds.length >= MAX_COUNTS.ingredients;

  function addLine(kind: IngredientLine['kind']): void {
    const lineId = randomUUID();
    setValue(`ingredients.${lineId}`, createIngredientLine(lineId, kind));
    setValue('ingredientIds', [...lineIds, lineId]);
    focusNewLine(`ingredients.${lineId}.${kind === 'section' ? 'name' : 'quantity'}`);
  }

  function focusLine(index: number): void {
    const lineId = lineIds[index];
    if (lineId) focusField(`ingredients.${lineId}.${sectionIds.includes(lineId) ? 'name' : 'quantity'}`);
    else if (!isFull) addLine('ingredient');
  }

  function getLabel(lineId: string): string {
    return sectionIds.includes(lineId)
      ? `Section ${sectionIds.indexOf(lineId) + 1}`
      : `Ingredient ${ingredientIds.indexOf(lineId) + 1}`;
  }

  function renderLine(line: LineProps): ReactNode {
    const props = { ...line, onSubmit: () => focusLine(line.index + 1) };
    if (sectionIds.includes(line.lineId)) return <SectionLineFields {...props} />;
    return <IngredientLineFields {...props} recipe={recipe} />;
  }

  return (
    <EditorSection title="Ingredients" badge={<FlagCount />} onAdd={isFull ? undefined : () => addLine('ingredient')}>
      <Card>
        <LineList name="ingredientIds" scrollViewRef={scrollViewRef} getLabel={getLabel} renderLine={renderLine} />
        <AddLineButtons
          limitMessage={isFull ? `A recipe holds up to ${MAX_COUNTS.ingredients} ingredients.` : null}
          buttons={[
            { label: 'Add ingredient', onPress: () => addLine('ingredient') },
            { label: 'Add section', onPress: () => addLine('section') },
          ]}
        />
      </Card>
    </EditorSection>
  );
}
