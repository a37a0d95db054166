import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isConnectionError } from '@/api/errors';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { getResolutions, useRejectedEntries, type RejectedEntry } from '@/hooks/useSyncProblems';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { reopenConflict } from '@/stores/conflictPrompt';
import { createStyles, radii, spacing } from '@/styles/theme';
import { requestSync } from '@/sync/engine';
import { isEditEntry } from '@/sync/outbox';
import { RetryBanner } from './RetryBanner';

function getFailureTitle(entry: RejectedEntry): string {
  switch (entry.kind) {
    case 'create':
    case 'save':
      return `Couldn't save ${entry.content.title}`;
    case 'delete':
      return `Couldn't delete ${entry.recipe.content.title}`;
    case 'undelete':
      return `Couldn't restore ${entry.recipe.content.title}`;
    case 'cart':
      return "Couldn't update your cart";
  }
}

function ProblemRow({ entry }: { entry: RejectedEntry }): ReactNode {
  const styles = useStyles();
  const { rejection } = entry;
  const title = getFailureTitle(entry);
  if (rejection.kind === 'conflict') {
    const reviewButton = <Button label="Review" isCompact onPress={() => reopenConflict(entry.id)} />;
    const message = 'It was changed while you were editing.';
    return <Banner icon="git-compare-outline" title={title} message={message} trailing={reviewButton} />;
  }

  const { discard, retry, saveToMyRecipes } = getResolutions(entry.id);
  const message =
    rejection.kind === 'failed' ? rejection.message : 'It was deleted, or it is no longer shared with you.';
  const isOrphanedEdit = rejection.kind === 'orphaned' && isEditEntry(entry);
  return (
    <View style={styles.problem}>
      <Banner
        icon="alert-circle-outline"
        title={title}
        message={isOrphanedEdit ? `${message} Your version is safe on this phone.` : message}
      />
      <View style={styles.actions}>
        <Button label="Discard" variant="dangerText" isCompact onPress={discard} />
        {isOrphanedEdit ? (
          <Button label="Save to My recipes" isCompact onPress={saveToMyRecipes} />
        ) : (
          <Button label="Try again" isCompact onPress={retry} />
        )}
      </View>
    </View>
  );
}

/** The changes that the server refused: those of one recipe, or all of them together with a failing sync. */
export function SyncProblems({ recipeId }: { recipeId?: string }): ReactNode {
  const styles = useStyles();
  const entries = useRejectedEntries(recipeId);
  const { error, hasSynced } = useSyncStatus();
  const hasSyncFailure = !recipeId && hasSynced && !!error && !isConnectionError(error);
  if (entries.length === 0 && !hasSyncFailure) return null;
  return (
    <View style={styles.list}>
      {hasSyncFailure && <RetryBanner title="Couldn't sync" error={error} onRetry={() => void requestSync()} />}
      {entries.map((entry) => (
        <ProblemRow key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  problem: { paddingTop: spacing.xs, borderRadius: radii.field, backgroundColor: colors.accentSoft },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
}));
