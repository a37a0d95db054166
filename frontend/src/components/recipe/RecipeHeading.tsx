import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecipeContent } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { openCookbook } from '@/components/cookbooks/navigation';
import { formatDuration } from '@/domain/formatting';
import { useCookbook } from '@/hooks/useCookbooks';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { spacing } from '@/styles/theme';

const LONG_TITLE_LENGTH = 48;

function describeTimes({ prep_min, cook_min }: RecipeContent): string {
  const prepTime = prep_min && `Prep ${formatDuration(prep_min * 60)}`;
  const cookTime = cook_min && `Cook ${formatDuration(cook_min * 60)}`;
  return [prepTime, cookTime].filter(Boolean).join(' · ');
}

export function RecipeHeading({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const cookbook = useCookbook(recipe.cookbook_id);
  const { title } = recipe.content;
  const times = describeTimes(recipe.content);
  return (
    <View style={styles.heading}>
      <View style={styles.details}>
        {cookbook && (
          <Touchable
            role="link"
            accessibilityLabel={`Open cookbook ${cookbook.name}`}
            hitSlop={14}
            onPress={() => openCookbook(cookbook.id)}
            style={styles.shrink}
          >
            <Text variant="overline" color="accentText" numberOfLines={1}>
              {cookbook.name}
            </Text>
          </Touchable>
        )}
        {times !== '' && (
          <View style={[styles.times, styles.shrink]}>
            <Icon name="time-outline" size={16} color="textMuted" />
            <Text variant="small" color="textMuted" style={styles.shrink}>
              {times}
            </Text>
          </View>
        )}
      </View>
      <Text role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'display'}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  times: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
});
