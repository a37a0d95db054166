import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/Skeleton';
import { SyncProblems } from '@/components/sync/SyncProblems';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Replaces a screen whose recipe is not in the local store, and offers to keep an unsent edit of it. */
export function MissingRecipe({ recipeId }: { recipeId: string }): ReactNode {
  const navigation = useNavigation();
  const { isHydrated } = useSyncStatus();
  return (
    <ScrollScreen header={<Header />}>
      <SyncProblems recipeId={recipeId} />
      {isHydrated ? (
        <EmptyState
          icon="book-outline"
          title="This recipe is no longer here"
          message="It was moved or deleted, or you're no longer a member of its cookbook."
        >
          <Button
            label="Go to Library"
            onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <SkeletonRows />
      )}
    </ScrollScreen>
  );
}
