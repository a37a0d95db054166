import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { useRefresh } from '@/hooks/useRefresh';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useIsShort } from '@/hooks/useWindowClass';
import { LibraryNotices } from './LibraryNotices';
import { RecipeGridSkeleton } from './RecipeGrid';

/** The Library without recipes: loading, failed to load, or really empty. */
export function EmptyLibrary({ onAddRecipe }: { onAddRecipe: () => void }): ReactNode {
  const isShort = useIsShort();
  const navigation = useNavigation();
  const { hasSynced, error } = useSyncStatus();
  const { refreshing, onRefresh } = useRefresh();

  if (!hasSynced && error && !refreshing) {
    return <ErrorState title="Couldn't load your recipes" error={error} onRetry={onRefresh} />;
  }
  if (!hasSynced) return <RecipeGridSkeleton />;

  const illustration = (
    <View aria-hidden style={[styles.illustration, isShort && styles.smallIllustration]}>
      <Image source={require('../../../assets/recipe-box.webp')} contentFit="contain" style={styles.image} />
    </View>
  );
  return (
    <>
      <LibraryNotices />
      <EmptyState
        illustration={illustration}
        title="Add your first recipe"
        message="Start with the one everybody asks for. We'll tidy it up and paint its cover."
      >
        <Button label="Add a recipe" icon="add" onPress={onAddRecipe} />
        <Button label="I have an invite code" variant="text" onPress={() => navigation.navigate('JoinCookbook')} />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', maxWidth: 320, aspectRatio: 10 / 9 },
  smallIllustration: { maxWidth: 200 },
  image: { flex: 1 },
});
