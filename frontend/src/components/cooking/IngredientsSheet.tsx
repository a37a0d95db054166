import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServingsStepper } from '@/components/common/ServingsStepper';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useServings } from '@/hooks/useServings';
import { CookingIngredients } from './CookingIngredients';

export function IngredientsSheet({ recipe, ...sheetProps }: SheetStateProps & { recipe: LocalRecipe }): ReactNode {
  const { servings, setServings } = useServings(recipe);
  const { title, ingredients } = recipe.content;
  return (
    <Sheet {...sheetProps} overline={title} title="Ingredients">
      {ingredients.length === 0 ? (
        <Text color="textMuted">This recipe has no ingredients yet. Edit it to add them.</Text>
      ) : (
        <View style={styles.stepper}>
          <ServingsStepper servings={servings} onChange={setServings} />
        </View>
      )}
      <CookingIngredients recipe={recipe} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ stepper: { alignSelf: 'flex-start' } });
