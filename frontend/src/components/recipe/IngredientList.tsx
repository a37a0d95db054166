import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ServingsStepper } from '@/components/common/ServingsStepper';
import { Text } from '@/components/common/Text';
import { ChangeMark } from '@/components/lineage/ChangeMark';
import { formatCount } from '@/domain/formatting';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useServings } from '@/hooks/useServings';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { spacing } from '@/styles/theme';
import { IngredientRow } from './IngredientRow';
import { IngredientRows } from './IngredientRows';

export function IngredientList({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const { servings, setServings, scaleFactor } = useServings(recipe);
  const isNarrow = useIsNarrow();
  const { ingredients, base_servings: baseServings } = recipe.content;
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Ingredients
        </Text>
        <ServingsStepper servings={servings} onChange={setServings} />
      </View>
      {servings !== baseServings && (
        <View style={styles.scalingNote}>
          <Text variant="caption" color="textMuted" style={styles.fill}>
            {`Scaled from ${formatCount(baseServings, 'serving')}. Steps stay as written.`}
          </Text>
          <Button
            label="Reset"
            accessibilityLabel="Reset servings"
            variant="text"
            isCompact
            onPress={() => setServings(baseServings)}
            style={styles.resetButton}
          />
        </View>
      )}
      {ingredients.length === 0 && <Text color="textMuted">No ingredients yet. Edit the recipe to add them.</Text>}
      <IngredientRows
        ingredients={ingredients}
        renderRow={(ingredient) => (
          <IngredientRow
            ingredient={ingredient}
            scaleFactor={scaleFactor}
            trailing={
              <ChangeMark recipe={recipe} lineId={ingredient.id} scaleFactor={scaleFactor} isCompact={isNarrow} />
            }
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  scalingNote: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  resetButton: { paddingHorizontal: spacing.sm },
});
