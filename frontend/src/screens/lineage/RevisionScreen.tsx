import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Revision } from '@/api/generated';
import { ErrorState } from '@/components/common/ErrorState';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { AuthoredSection } from '@/components/lineage/AuthoredSection';
import { DiffView } from '@/components/lineage/DiffView';
import { ReasonBubble } from '@/components/lineage/ReasonBubble';
import { RecipeThumbnail } from '@/components/lineage/RecipeThumbnail';
import { RestoreBar } from '@/components/lineage/RestoreBar';
import { SnapshotView } from '@/components/lineage/SnapshotView';
import { SummarySpans } from '@/components/lineage/SummarySpans';
import { MissingRecipe } from '@/components/recipe/MissingRecipe';
import { formatDateTime } from '@/domain/dates';
import { buildDiffBlocks } from '@/domain/lineage/diffBlocks';
import { summarizeChange } from '@/domain/lineage/summary';
import { usePerson } from '@/hooks/usePeople';
import { useRecipe, type LocalRecipe } from '@/hooks/useRecipes';
import { useRevision } from '@/hooks/useRevisions';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/styles/theme';

const CONTEXT_LINE_COUNT = 1;

function RevisionDetails({ recipe, revision }: { recipe: LocalRecipe; revision: Revision }): ReactNode {
  const { author_id: authorId, previous_content: previousContent, snapshot } = revision;
  const { name } = usePerson(authorId);
  const blocks = previousContent ? buildDiffBlocks(previousContent, snapshot, CONTEXT_LINE_COUNT) : [];
  const isExplainedByDiff = revision.kind === 'edited' && blocks.length > 0;
  return (
    <>
      <AuthoredSection authorId={authorId} heading={name} timeLabel={formatDateTime(revision.created_at)}>
        {!isExplainedByDiff && (
          <Text variant="small" color="textMuted">
            <SummarySpans segments={summarizeChange(revision, { ...recipe, content: snapshot })} />
          </Text>
        )}
        <ReasonBubble authorId={authorId} reason={revision.reason} />
      </AuthoredSection>
      {previousContent ? <DiffView blocks={blocks} /> : <SnapshotView content={snapshot} />}
    </>
  );
}

function RevisionPage({ recipe, revisionNumber }: { recipe: LocalRecipe; revisionNumber: number }): ReactNode {
  const { data: revision, error, refetch } = useRevision(recipe.id, revisionNumber);
  const header = (
    <Header
      title={`Version ${revisionNumber}`}
      subtitle={revision?.previous_content ? `Compared with version ${revisionNumber - 1}` : recipe.content.title}
      trailing={<RecipeThumbnail recipe={recipe} />}
      hasDivider
    />
  );
  const placeholder = error ? (
    <ErrorState title="Couldn't load this version" error={error} onRetry={() => void refetch()} />
  ) : (
    <SkeletonRows rowCount={3} />
  );
  return (
    <ScrollScreen
      background="surfaceRaised"
      header={header}
      footer={revision && <RestoreBar recipe={recipe} revision={revision} />}
      contentStyle={styles.content}
    >
      {revision ? <RevisionDetails recipe={recipe} revision={revision} /> : placeholder}
    </ScrollScreen>
  );
}

export function RevisionScreen({ route }: ScreenProps<'Revision'>): ReactNode {
  const recipe = useRecipe(route.params.recipeId);
  if (!recipe) return <MissingRecipe recipeId={route.params.recipeId} />;
  return <RevisionPage recipe={recipe} revisionNumber={route.params.revisionNumber} />;
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.lg } });
