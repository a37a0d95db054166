import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { spacing } from '@/styles/theme';
import { CookingIngredients } from './CookingIngredients';

/** Replaces the steps of a recipe that has none. The ingredients and timers remain usable. */
export function NoStepsPage({ recipe, onEdit }: { recipe: LocalRecipe; onEdit: () => void }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Banner
        icon="reader-outline"
        title="No steps yet"
        trailing={<Button label="Add steps" variant="outline" isCompact onPress={onEdit} />}
      />
      <CookingIngredients recipe={recipe} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
