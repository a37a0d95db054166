import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { GroupLabel } from '@/components/common/GroupLabel';
import { Span, Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ReasonBubble } from '@/components/lineage/ReasonBubble';
import { RecipeThumbnail } from '@/components/lineage/RecipeThumbnail';
import { SummarySpans } from '@/components/lineage/SummarySpans';
import { Cover } from '@/components/recipe/Cover';
import { summarizeActivity, type FeedItem } from '@/domain/cookbooks/activity';
import { joinSegments } from '@/domain/lineage/wordDiff';
import { usePerson } from '@/hooks/usePeople';
import { useRecipe } from '@/hooks/useRecipes';
import { radii, spacing, useTheme } from '@/styles/theme';
import { typography } from '@/styles/typography';

function ActivityBody({ entry, timeLabel, isNew, isFeatured }: FeedItem): ReactNode {
  const { name } = usePerson(entry.actor_id);
  const recipe = useRecipe(entry.recipe_id);
  const summary = summarizeActivity(entry);
  return (
    <>
      <Avatar userId={entry.actor_id} size={40} />
      <View style={styles.body}>
        <View style={styles.headline}>
          <View style={styles.texts}>
            <Text numberOfLines={4}>
              <Span font="semibold">{name}</Span>
              {` ${entry.kind} `}
              {entry.recipe_title ? (
                <Text variant="cardTitle" style={styles.title}>
                  {entry.recipe_title}
                </Text>
              ) : (
                'the cookbook'
              )}
            </Text>
            <Text variant="caption" color="textMuted">
              {isNew && (
                <Span font="bold" color="accentText">
                  {'New · '}
                </Span>
              )}
              {summary.length > 0 ? `${timeLabel} · ` : timeLabel}
              <SummarySpans segments={summary} />
            </Text>
          </View>
          {recipe && !isFeatured && <RecipeThumbnail recipe={recipe} />}
        </View>
        <ReasonBubble authorId={entry.actor_id} reason={entry.revision?.reason} />
        {recipe && isFeatured && (
          <Cover title={recipe.content.title} cover={recipe.cover} size="full" style={styles.featuredCover} />
        )}
      </View>
    </>
  );
}

/** An addition opens its recipe and an edit opens its diff. */
export function ActivityRow({ item }: { item: FeedItem }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { entry, periodLabel, timeLabel, isNew } = item;
  const { name } = usePerson(entry.actor_id);
  const recipe = useRecipe(entry.recipe_id);
  const rowStyle = [styles.row, isNew && { backgroundColor: colors.accentTint }];
  const labelParts = [
    `${name} ${entry.kind} ${entry.recipe_title}`,
    isNew && 'new',
    timeLabel,
    joinSegments(summarizeActivity(entry)),
    entry.revision?.reason,
  ];

  function openEntry(recipeId: string): void {
    if (entry.kind === 'added' || !entry.revision) navigation.navigate('RecipeDetail', { recipeId });
    else navigation.navigate('Revision', { recipeId, revisionNumber: entry.revision.number });
  }

  return (
    <View>
      {periodLabel && <GroupLabel label={periodLabel} style={styles.period} />}
      {recipe ? (
        <Touchable
          accessibilityLabel={labelParts.filter(Boolean).join(', ')}
          onPress={() => openEntry(recipe.id)}
          style={rowStyle}
        >
          <ActivityBody {...item} />
        </Touchable>
      ) : (
        <View accessible style={rowStyle}>
          <ActivityBody {...item} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  period: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  body: { flex: 1, gap: 6 },
  headline: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  title: { lineHeight: typography.body.lineHeight },
  featuredCover: { aspectRatio: 1.56, borderRadius: radii.field },
});
