import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Change } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { Span, Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatDay } from '@/domain/dates';
import { summarizeChange } from '@/domain/lineage/summary';
import { joinSegments } from '@/domain/lineage/wordDiff';
import { usePerson } from '@/hooks/usePeople';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { useAvatarColors } from '@/styles/avatarColors';
import { spacing } from '@/styles/theme';
import { bubbleShape } from './ReasonBubble';
import { SummarySpans } from './SummarySpans';

const AVATAR_SIZE = 36;

function LatestChange({ recipe, change }: { recipe: LocalRecipe; change: Change }): ReactNode {
  const navigation = useNavigation();
  const { name } = usePerson(change.author_id);
  const { tint } = useAvatarColors(change.author_id);
  const isNarrow = useIsNarrow();
  const summary = summarizeChange(change, recipe);
  return (
    <View style={styles.row}>
      <Avatar userId={change.author_id} size={AVATAR_SIZE} />
      <Touchable
        accessibilityLabel={`Latest change by ${name}: ${joinSegments(summary)}. ${change.reason ?? ''}`.trim()}
        accessibilityHint="Opens History"
        onPress={() => navigation.navigate('History', { recipeId: recipe.id })}
        style={[styles.bubble, { backgroundColor: tint }]}
      >
        <View style={styles.summaryLine}>
          <Text variant="caption" color="textMuted" numberOfLines={3} style={styles.fill}>
            <Span font="semibold" color="text">
              {name}
            </Span>
            {' · '}
            <SummarySpans segments={summary} />
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDay(change.created_at)}
          </Text>
        </View>
        <View style={styles.reasonLine}>
          {!!change.reason && (
            <Text variant="quote" numberOfLines={3} style={styles.reason}>{`“${change.reason}”`}</Text>
          )}
          <View style={styles.link}>
            {!(isNarrow && change.reason) && (
              <Text variant="small" font="semibold" color="primary">
                History
              </Text>
            )}
            <Icon name="chevron-forward" size={14} color="primary" />
          </View>
        </View>
      </Touchable>
    </View>
  );
}

/** Who added a recipe, whose recipe it is, and its latest change. */
export function RecipeAttribution({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const { name } = usePerson(recipe.created_by);
  const { latest_change: change, content } = recipe;
  return (
    <View style={styles.attribution}>
      <View style={[styles.row, styles.contributor]}>
        <Avatar userId={recipe.created_by} size={AVATAR_SIZE} />
        <View accessible style={styles.fill}>
          <Text variant="small" color="textMuted">
            <Span font="semibold" color="text">{`Added by ${name}`}</Span>
            {` · ${formatDay(recipe.created_at)}`}
          </Text>
          {!!content.original_author && (
            <Text variant="quote" color="accentText">{`Recipe from ${content.original_author}`}</Text>
          )}
        </View>
      </View>
      {change && change.kind !== 'created' && <LatestChange recipe={recipe} change={change} />}
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  contributor: { alignItems: 'center' },
  fill: { flex: 1 },
  bubble: { ...bubbleShape, flex: 1, gap: spacing.xs, padding: spacing.md },
  summaryLine: { flexDirection: 'row', gap: spacing.sm },
  reasonLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  reason: { flexShrink: 1 },
  link: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginRight: -spacing.xs },
});
