import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Recipe } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupLabel } from '@/components/common/GroupLabel';
import { Header } from '@/components/common/Header';
import { Screen, useBottomPadding } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { RecipeLoadingScreen } from '@/components/editor/RecipeLoadingScreen';
import { OriginalRecording } from '@/components/original/OriginalRecording';
import { PageViewer } from '@/components/original/PageViewer';
import { TimerFooter } from '@/components/timers/TimerFooter';
import { getOriginalKeys, hasViewableOriginal } from '@/domain/capture/originals';
import { useRecipeOrDraft } from '@/hooks/useDraft';
import type { ScreenProps } from '@/navigation/types';
import { createStyles, radii, spacing } from '@/styles/theme';

function OriginalContent({ recipe, initialPageIndex }: { recipe: Recipe; initialPageIndex: number }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const imageKeys = getOriginalKeys(recipe, 'image');
  const hasImages = imageKeys.length > 0;
  const transcript = recipe.review?.transcript;
  return (
    <>
      {hasImages && (
        <View style={styles.viewer}>
          <PageViewer mediaKeys={imageKeys} pageIndex={pageIndex} onPageChange={setPageIndex} />
        </View>
      )}
      <ScrollView style={hasImages && styles.belowViewer} contentContainerStyle={[styles.content, { paddingBottom }]}>
        {hasImages && (
          <Text variant="caption" color="textMuted" align="center">
            Pinch or double-tap to zoom
          </Text>
        )}
        {getOriginalKeys(recipe, 'audio').map((mediaKey) => (
          <OriginalRecording key={mediaKey} mediaKey={mediaKey} />
        ))}
        {!!transcript && (
          <Card style={styles.transcript}>
            <GroupLabel label={recipe.source_kind === 'manual' ? 'What you pasted' : 'What we heard'} />
            <Text selectable style={styles.transcriptText}>
              {transcript}
            </Text>
          </Card>
        )}
      </ScrollView>
    </>
  );
}

export function OriginalScreen({ route: { params } }: ScreenProps<'Original'>): ReactNode {
  const { recipe, error, retry } = useRecipeOrDraft(params.recipeId);
  const header = <Header title="The original" subtitle={recipe?.content.title} />;
  if (!recipe) return <RecipeLoadingScreen header={header} error={error} onRetry={retry} />;
  if (!hasViewableOriginal(recipe)) {
    return (
      <Screen header={header}>
        <EmptyState icon="image-outline" title="The original was removed" message="The recipe itself is still here." />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<TimerFooter />}>
      <OriginalContent recipe={recipe} initialPageIndex={params.pageIndex ?? 0} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: {
    flex: 1,
    margin: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  belowViewer: { flexGrow: 0, maxHeight: '45%' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  transcript: { gap: spacing.sm, padding: spacing.xl },
  transcriptText: { lineHeight: 26 },
}));
