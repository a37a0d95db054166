import type { ReactNode } from 'react';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SyncProblems } from '@/components/sync/SyncProblems';
import { useRetryCover } from '@/hooks/useCover';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useRejectedEntries } from '@/hooks/useSyncProblems';

function CoverFailureBanner({ recipeId }: { recipeId: string }): ReactNode {
  const isOnline = useIsOnline();
  const retryCover = useRetryCover(recipeId);
  return (
    <Banner
      icon="brush-outline"
      title="Couldn't paint the cover"
      message={isOnline ? undefined : OFFLINE_MESSAGE}
      trailing={
        <Button
          label="Try again"
          variant="outline"
          isCompact
          disabled={!isOnline}
          isLoading={retryCover.isPending}
          onPress={retryCover.mutate}
        />
      }
    />
  );
}

export function RecipeNotices({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const hasSyncProblem = useRejectedEntries(recipe.id).length > 0;
  return (
    <>
      <SyncProblems recipeId={recipe.id} />
      {recipe.isPending && !hasSyncProblem && (
        <Banner icon="cloud-upload-outline" title="Waiting to sync" message="Your changes are saved on this phone." />
      )}
      {recipe.cover.state === 'failed' && <CoverFailureBanner recipeId={recipe.id} />}
    </>
  );
}
