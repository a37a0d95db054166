import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { GroupLabel } from '@/components/common/GroupLabel';
import { ServingsStepper } from '@/components/common/ServingsStepper';
import { Text } from '@/components/common/Text';
import { ChangeMark } from '@/components/lineage/ChangeMark';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useServings } from '@/hooks/useServings';
import { spacing } from '@/styles/theme';
import { IngredientRow } from './IngredientRow';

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
      {ingredients.map((ingredient, index) => {
        const sectionTitle = ingredient.section !== ingredients[index - 1]?.section ? ingredient.section : null;
        return (
          <Fragment key={ingredient.id}>
            {sectionTitle ? (
              <GroupLabel label={sectionTitle} style={index === 0 ? styles.firstSection : styles.section} />
            ) : (
              index > 0 && <Divider bold />
            )}
            <IngredientRow
              ingredient={ingredient}
              scaleFactor={scaleFactor}
              trailing={<ChangeMark recipe={recipe} lineId={ingredient.id} scaleFactor={scaleFactor} />}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  firstSection: { marginTop: spacing.xs },
  section: { marginTop: spacing.md },
});
