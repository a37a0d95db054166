import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ingredient, Recipe } from '@/api/generated';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SelectionMark } from '@/components/common/SelectionMark';
import { ServingsStepper } from '@/components/common/ServingsStepper';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { Span, Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { IngredientRows } from '@/components/recipe/IngredientRows';
import { formatCount } from '@/domain/formatting';
import { formatIngredient, formatIngredientLine } from '@/domain/quantities/display';
import { useCartItems } from '@/hooks/useCartItems';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useRecipeAddition } from '@/hooks/useRecipeAddition';
import { useServings } from '@/hooks/useServings';
import { showToast } from '@/stores/toast';
import { sizes, spacing } from '@/styles/theme';

interface IngredientOptionProps {
  ingredient: Ingredient;
  scaleFactor: number;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function IngredientOption({ ingredient, scaleFactor, isSelected, onChange }: IngredientOptionProps): ReactNode {
  const { amount, name } = formatIngredient(ingredient, scaleFactor);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={formatIngredientLine(ingredient, scaleFactor)}
      onPress={() => onChange(!isSelected)}
      style={styles.option}
    >
      <SelectionMark isSelected={isSelected} />
      <Text color={isSelected ? 'text' : 'textMuted'} style={styles.fill}>
        {!!amount && <Span font="semibold">{amount} </Span>}
        {name}
        {!!ingredient.note && <Span color="textMuted">, {ingredient.note}</Span>}
      </Text>
    </Touchable>
  );
}

export function AddToCartSheet({ recipe, isOpen, onClose }: SheetStateProps & { recipe: Recipe }): ReactNode {
  const navigation = useNavigation();
  const { servings, setServings, scaleFactor } = useServings(recipe);
  const { selectedIngredients, setIsSelected, isSaving, saveSelection } = useRecipeAddition(recipe);
  const isInCart = useCartItems().some((item) => item.source_recipe_id === recipe.id);
  const offersReplacement = useLastDefined(isOpen && !isSaving ? isInCart : undefined);
  const { title, ingredients } = recipe.content;
  const itemCountLabel = formatCount(selectedIngredients.length, 'item');
  const isSelectionEmpty = selectedIngredients.length === 0;

  async function submitSelection(mode: 'add' | 'replace'): Promise<void> {
    if (!(await saveSelection(mode))) return;
    onClose();
    showToast(mode === 'add' ? `Added ${itemCountLabel}` : 'Cart updated', {
      label: 'View cart',
      onPress: () => navigation.navigate('Tabs', { screen: 'Cart' }, { pop: true }),
    });
  }

  const buttonProps = { disabled: isSelectionEmpty || isSaving, style: styles.fill };
  const footer = (
    <View style={styles.actions}>
      {offersReplacement ? (
        <>
          <Button {...buttonProps} label="Add again" variant="secondary" onPress={() => submitSelection('add')} />
          <Button {...buttonProps} label="Replace" onPress={() => submitSelection('replace')} />
        </>
      ) : (
        <Button
          {...buttonProps}
          label={`Add ${itemCountLabel}`}
          icon="cart-outline"
          onPress={() => submitSelection('add')}
        />
      )}
    </View>
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} overline={title} title="Add to cart" footer={footer}>
      {offersReplacement ? (
        <Banner
          icon="cart-outline"
          title="Already in your cart"
          message="Replace what's there, or add it again to cook it twice."
        />
      ) : (
        <Text color="textMuted">Uncheck what you already have at home.</Text>
      )}
      <View style={styles.controls}>
        <ServingsStepper servings={servings} onChange={setServings} />
        <Button
          label={isSelectionEmpty ? 'Check all' : 'Uncheck all'}
          variant="text"
          isCompact
          onPress={() => setIsSelected(ingredients, isSelectionEmpty)}
          style={styles.selectAll}
        />
      </View>
      <IngredientRows
        ingredients={ingredients}
        renderRow={(ingredient) => (
          <IngredientOption
            ingredient={ingredient}
            scaleFactor={scaleFactor}
            isSelected={selectedIngredients.includes(ingredient)}
            onChange={(isSelected) => setIsSelected([ingredient], isSelected)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  selectAll: { paddingHorizontal: spacing.sm, marginRight: -spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.md },
});
