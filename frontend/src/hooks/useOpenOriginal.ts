import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Recipe } from '@/api/generated';
import { getSiteName, hasViewableOriginal } from '@/domain/capture/originals';
import { showToast } from '@/stores/toast';

/** Returns the function that opens the original media or the source page of a recipe, or null if it has neither. */
export function useOpenOriginal(recipe: Recipe): ((pageIndex?: number) => void) | null {
  const navigation = useNavigation();
  const { id: recipeId, source_url: url } = recipe;
  if (hasViewableOriginal(recipe)) return (pageIndex) => navigation.navigate('Original', { recipeId, pageIndex });
  if (!url || !getSiteName(url)) return null;
  return () => void Linking.openURL(url).catch(() => showToast("Couldn't open that page."));
}
