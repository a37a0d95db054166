import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { useBottomPadding } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/Skeleton';
import { useRefresh } from '@/hooks/useRefresh';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Until the first sync a cart without items is loading or failed, not empty. */
export function EmptyCart({ onAdd }: { onAdd: () => void }): ReactNode {
  const navigation = useNavigation();
  const { hasSynced, error } = useSyncStatus();
  const { onRefresh } = useRefresh();
  const paddingBottom = useBottomPadding();
  if (!hasSynced && !error) return <SkeletonRows />;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      {hasSynced ? (
        <EmptyState
          icon="basket-outline"
          title="Your cart is empty"
          message="Add recipes, and their ingredients become one list, sorted by aisle."
        >
          <Button label="Choose a recipe" onPress={() => navigation.navigate('Tabs', { screen: 'Library' })} />
          <Button label="Type an item" variant="text" onPress={onAdd} />
        </EmptyState>
      ) : (
        <ErrorState title="Couldn't load your cart" error={error} onRetry={onRefresh} />
      )}
    </ScrollView>
  );
}
