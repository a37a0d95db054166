import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeepAwake } from '@/components/capture/KeepAwake';
import { CookingSession } from '@/components/cooking/CookingSession';
import { MissingRecipe } from '@/components/recipe/MissingRecipe';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useRecipe } from '@/hooks/useRecipes';
import type { ScreenProps } from '@/navigation/types';

export function CookModeScreen({ route }: ScreenProps<'CookMode'>): ReactNode {
  const recipe = useRecipe(route.params.recipeId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  if (!recipe) return <MissingRecipe recipeId={route.params.recipeId} />;
  return (
    <>
      {isFocused && isForeground && <KeepAwake />}
      <CookingSession key={recipe.id} recipe={recipe} />
    </>
  );
}
