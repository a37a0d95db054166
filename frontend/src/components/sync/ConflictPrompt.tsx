import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { AuthoredSection } from '@/components/lineage/AuthoredSection';
import { DiffView } from '@/components/lineage/DiffView';
import { ReasonBubble } from '@/components/lineage/ReasonBubble';
import { formatElapsedTime } from '@/domain/dates';
import { buildDiffBlocks } from '@/domain/lineage/diffBlocks';
import { usePerson } from '@/hooks/usePeople';
import { getResolutions, useOpenConflict, type Conflict } from '@/hooks/useSyncProblems';
import { postponeConflict } from '@/stores/conflictPrompt';
import { useUserId } from '@/stores/session';
import { spacing } from '@/styles/theme';

interface ConflictSheetProps {
  conflict: Conflict;
  userId: string;
  isOpen: boolean;
}

function ConflictSheet({ conflict, userId, isOpen }: ConflictSheetProps): ReactNode {
  const { entryId, myEdit, serverRecipe } = conflict;
  const { keepMine, discard } = getResolutions(entryId);
  const authorId = serverRecipe.latest_change?.author_id ?? serverRecipe.created_by;
  const { name } = usePerson(authorId);
  const isOwnChange = authorId === userId;
  const possessive = isOwnChange ? 'Your other' : `${name}'s`;
  const changeCount = serverRecipe.current_revision - myEdit.base.current_revision;
  const theirBlocks = buildDiffBlocks(myEdit.base.content, serverRecipe.content);

  const footer = (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {`${possessive} version stays in History either way.`}
      </Text>
      <View style={styles.actions}>
        <Button label="Discard" variant="dangerOutline" onPress={discard} style={styles.action} />
        <Button label="Keep mine" onPress={keepMine} style={styles.action} />
      </View>
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => postponeConflict(entryId)}
      overline={myEdit.content.title}
      title={isOwnChange ? 'You changed this on another device' : `${name} changed this too`}
      footer={footer}
    >
      <AuthoredSection
        authorId={authorId}
        heading={changeCount > 1 ? `${changeCount} changes, the latest by ${name}` : `${possessive} change`}
        timeLabel={formatElapsedTime(serverRecipe.latest_change?.created_at ?? serverRecipe.updated_at)}
      >
        <View style={styles.change}>
          <ReasonBubble authorId={authorId} reason={serverRecipe.latest_change?.reason} />
          {theirBlocks.length > 0 ? (
            <DiffView blocks={theirBlocks} isCompact />
          ) : (
            <Text color="textMuted">The recipe reads the same as when you started.</Text>
          )}
        </View>
      </AuthoredSection>
      <Divider bold style={styles.divider} />
      <AuthoredSection authorId={userId} heading="Your change" timeLabel="Not saved yet">
        <View style={styles.change}>
          <ReasonBubble authorId={userId} reason={myEdit.reason} />
          <DiffView blocks={buildDiffBlocks(myEdit.base.content, myEdit.content)} isCompact />
        </View>
      </AuthoredSection>
    </Sheet>
  );
}

/** Asks about each edit conflict in turn, over whichever screen is open. */
export function ConflictPrompt(): ReactNode {
  const userId = useUserId();
  const openConflict = useOpenConflict();
  // The last conflict stays rendered while the sheet slides away.
  const [conflict, setConflict] = useState(openConflict);
  if (openConflict && openConflict !== conflict) setConflict(openConflict);
  if (!conflict || !userId) return null;
  return <ConflictSheet conflict={conflict} userId={userId} isOpen={openConflict !== null} />;
}

const styles = StyleSheet.create({
  change: { gap: spacing.sm },
  divider: { marginVertical: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs },
  action: { flex: 1 },
});
