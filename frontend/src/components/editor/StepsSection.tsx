import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/common/Card';
import { createStepLine } from '@/domain/editor/formValues';
import { MAX_COUNTS } from '@/domain/editor/limits';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { AddLineButtons, EditorSection } from './EditorSection';
import { focusNewLine } from './FormInput';
import { LineList, type ScrollViewRef } from './LineList';
import { StepLineFields } from './StepLineFields';

export function StepsSection({ scrollViewRef }: { scrollViewRef: ScrollViewRef }): ReactNode {
  const { control, setValue } = useRecipeFormContext();
  const lineIds = useWatch({ control, name: 'stepIds' });
  const isFull = lineIds.length >= MAX_COUNTS.steps;

  function addStep(): void {
    const lineId = randomUUID();
    setValue(`steps.${lineId}`, createStepLine(lineId));
    setValue('stepIds', [...lineIds, lineId]);
    focusNewLine(`steps.${lineId}.text`);
  }

  return (
    <EditorSection title="Steps" onAdd={isFull ? undefined : addStep}>
      <Card>
        <LineList
          name="stepIds"
          scrollViewRef={scrollViewRef}
          getLabel={(_, index) => `Step ${index + 1}`}
          renderLine={(line) => <StepLineFields {...line} />}
        />
        <AddLineButtons
          limitMessage={isFull ? `A recipe holds up to ${MAX_COUNTS.steps} steps.` : null}
          buttons={[{ label: 'Add step', onPress: addStep }]}
        />
      </Card>
    </EditorSection>
  );
}
