import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorStatus } from '@/api/errors';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { ScrollScreen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { radii, spacing } from '@/styles/theme';

const SKELETON_HEIGHTS = [148, 104, 56, 280];

interface RecipeLoadingProps {
  error: Error | null;
  onRetry: () => void;
}

function RecipeLoadingState({ error, onRetry }: RecipeLoadingProps): ReactNode {
  const status = getErrorStatus(error);
  if (status === 403 || status === 404) {
    return (
      <EmptyState
        icon="document-outline"
        title="This recipe is gone"
        message="It was deleted, or it is no longer shared with you."
      />
    );
  }
  if (error) return <ErrorState title="Couldn't open this recipe" error={error} onRetry={onRetry} />;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeletons}>
      {SKELETON_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} radius={radii.card} />
      ))}
    </View>
  );
}

/** Shown while a draft loads, and when it cannot be loaded. */
export function RecipeLoadingScreen({ header, ...props }: RecipeLoadingProps & { header: ReactNode }): ReactNode {
  return (
    <ScrollScreen header={header}>
      <RecipeLoadingState {...props} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.md } });
