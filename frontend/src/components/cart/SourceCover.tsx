import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge } from '@/components/common/IconBadge';
import { Cover } from '@/components/recipe/Cover';
import type { CartSource } from '@/domain/cart/merge';
import { useRecipe } from '@/hooks/useRecipes';
import { radii } from '@/styles/theme';

const SIZE = 28;

/** Shows an icon for a recipe that was deleted, or whose cookbook the user has left. */
export function SourceCover({ source }: { source: CartSource }): ReactNode {
  const recipe = useRecipe(source.recipeId);
  if (!recipe) return <IconBadge icon="restaurant-outline" tone="accentSoft" size={SIZE} isRound />;
  return <Cover title={source.title} cover={recipe.cover} size="thumbnail" style={styles.cover} />;
}

const styles = StyleSheet.create({ cover: { width: SIZE, height: SIZE, borderRadius: radii.pill } });
