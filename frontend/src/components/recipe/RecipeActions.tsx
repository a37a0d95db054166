import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddToCartSheet } from '@/components/cart/AddToCartSheet';
import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { CompactTimerTray } from '@/components/timers/CompactTimerTray';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { spacing } from '@/styles/theme';

export function RecipeActions({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const navigation = useNavigation();
  const [isCartSheetOpen, setIsCartSheetOpen] = useState(false);
  return (
    <ActionBar>
      <CompactTimerTray />
      <View style={styles.buttons}>
        <Button
          label="Add to cart"
          icon="cart-outline"
          variant="secondary"
          disabled={recipe.content.ingredients.length === 0}
          onPress={() => setIsCartSheetOpen(true)}
          style={styles.button}
        />
        <Button
          label="Cook"
          icon="flame"
          onPress={() => navigation.navigate('CookMode', { recipeId: recipe.id })}
          style={styles.button}
        />
      </View>
      <AddToCartSheet isOpen={isCartSheetOpen} onClose={() => setIsCartSheetOpen(false)} recipe={recipe} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
