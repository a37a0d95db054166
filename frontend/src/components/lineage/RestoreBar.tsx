import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { describeError } from '@/api/errors';
import type { Recipe, Revision } from '@/api/generated';
import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Text } from '@/components/common/Text';
import { isContentEqual } from '@/domain/lineage/equality';
import { useCookbook } from '@/hooks/useCookbooks';
import { useRestoreRevision } from '@/hooks/useRevisions';
import { showToast } from '@/stores/toast';
import { SaveReasonSheet } from './SaveReasonSheet';

export function RestoreBar({ recipe, revision }: { recipe: Recipe; revision: Revision }): ReactNode {
  const navigation = useNavigation();
  const cookbook = useCookbook(recipe.cookbook_id);
  const restore = useRestoreRevision(recipe, revision);
  const [isAskingReason, setIsAskingReason] = useState(false);
  const canRestore = !isContentEqual(recipe.content, revision.snapshot);

  function restoreRevision(reason: string | null): void {
    setIsAskingReason(false);
    restore.mutate(reason, {
      onSuccess() {
        showToast(`Version ${revision.number} restored`);
        navigation.goBack();
      },
    });
  }

  return (
    <ActionBar>
      <ErrorText message={restore.error && describeError(restore.error)} />
      <Text variant="caption" color="textMuted" align="center">
        {canRestore
          ? `Restoring adds version ${recipe.current_revision + 1}. Nothing is lost.`
          : 'This is how the recipe reads today.'}
      </Text>
      {canRestore && (
        <Button
          label="Restore this version"
          icon="arrow-undo"
          isLoading={restore.isPending}
          onPress={() => (cookbook?.kind === 'family' ? setIsAskingReason(true) : restoreRevision(null))}
        />
      )}
      {cookbook && (
        <SaveReasonSheet
          isOpen={isAskingReason}
          onClose={() => setIsAskingReason(false)}
          cookbookName={cookbook.name}
          previousContent={recipe.content}
          content={revision.snapshot}
          onSave={restoreRevision}
        />
      )}
    </ActionBar>
  );
}
