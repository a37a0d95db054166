import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServingsStepper } from '@/components/common/ServingsStepper';
import { Text } from '@/components/common/Text';
import { ChangeMark } from '@/components/lineage/ChangeMark';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useServings } from '@/hooks/useServings';
import { spacing } from '@/styles/theme';
import { IngredientRow } from './IngredientRow';
import { IngredientRows } from './IngredientRows';

export function IngredientList({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const { servings, setServings, scaleFactor } = useServings(recipe);
  const { ingredients } = recipe.content;
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Ingredients
        </Text>
        <ServingsStepper servings={servings} onChange={setServings} />
      </View>
      {ingredients.length === 0 && <Text color="textMuted">No ingredients yet. Edit the recipe to add them.</Text>}
      <IngredientRows
        ingredients={ingredients}
        renderRow={(ingredient) => (
          <IngredientRow
            ingredient={ingredient}
            scaleFactor={scaleFactor}
            trailing={<ChangeMark recipe={recipe} lineId={ingredient.id} scaleFactor={scaleFactor} />}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
