import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Ingredient } from '@/api/generated';
import { GroupLabel } from '@/components/common/GroupLabel';
import { spacing } from '@/styles/theme';

interface IngredientRowsProps {
  ingredients: Ingredient[];
  renderRow: (ingredient: Ingredient) => ReactNode;
  hasSectionLabels?: boolean;
}

/** Separates rows with a divider, or with a label where a section begins. */
export function IngredientRows({ ingredients, renderRow, hasSectionLabels = true }: IngredientRowsProps): ReactNode {
  return (
    <View>
      {ingredients.map((ingredient, index) => {
        const { id, section } = ingredient;
        const label = hasSectionLabels && section !== ingredients[index - 1]?.section ? section : null;
        return (
          <Fragment key={id}>
            {!!label && <GroupLabel label={label} style={index === 0 ? styles.firstLabel : styles.label} />}
            {!label && index > 0 && <Divider bold />}
            {renderRow(ingredient)}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ firstLabel: { marginTop: spacing.xs }, label: { marginTop: spacing.md } });
