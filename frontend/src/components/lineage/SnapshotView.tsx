import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecipeContent } from '@/api/generated';
import { GroupLabel } from '@/components/common/GroupLabel';
import { Text } from '@/components/common/Text';
import { IngredientRow } from '@/components/recipe/IngredientRow';
import { IngredientRows } from '@/components/recipe/IngredientRows';
import { RecipeNotes } from '@/components/recipe/RecipeNotes';
import { formatCount } from '@/domain/formatting';
import { formatMinutes, formatTimer } from '@/domain/lineage/contentDiff';
import { spacing } from '@/styles/theme';

/** A whole version, read-only. It is shown for a revision that has no predecessor to compare with. */
export function SnapshotView({ content }: { content: RecipeContent }): ReactNode {
  const facts = [
    formatCount(content.base_servings, 'serving'),
    content.prep_min && `Prep ${formatMinutes(content.prep_min)}`,
    content.cook_min && `Cook ${formatMinutes(content.cook_min)}`,
  ];
  return (
    <>
      <View style={styles.group}>
        <Text role="heading" variant="title">
          {content.title}
        </Text>
        {!!content.original_author && (
          <Text variant="quote" color="accentText">{`Recipe from ${content.original_author}`}</Text>
        )}
        <Text variant="small" color="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <IngredientRows
        ingredients={content.ingredients}
        renderRow={(ingredient) => <IngredientRow ingredient={ingredient} scaleFactor={1} />}
      />
      {content.steps.map((step, index) => (
        <View key={step.id} style={styles.group}>
          <GroupLabel label={[`Step ${index + 1}`, formatTimer(step)].filter(Boolean).join(' · ')} />
          <Text>{step.text}</Text>
        </View>
      ))}
      <RecipeNotes content={content} />
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
