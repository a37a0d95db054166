import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Pill } from '@/components/common/Pill';
import { Span, Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Cover } from '@/components/recipe/Cover';
import { formatCount, formatDuration } from '@/domain/formatting';
import { usePerson } from '@/hooks/usePeople';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { createStyles, radii, spacing } from '@/styles/theme';

function describeRecipe({ cover, content }: LocalRecipe): string {
  if (cover.state === 'failed') return 'No cover yet';
  const totalMinutes = (content.prep_min ?? 0) + (content.cook_min ?? 0);
  return totalMinutes > 0 ? formatDuration(totalMinutes * 60) : formatCount(content.base_servings, 'serving');
}

export const RecipeCard = memo(function RecipeCard({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const contributor = usePerson(recipe.created_by);
  const { title } = recipe.content;
  return (
    <Touchable
      accessibilityLabel={`${title}, added by ${contributor.name}${recipe.isPending ? ', waiting to sync' : ''}`}
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      style={styles.card}
    >
      <View>
        <Cover title={title} cover={recipe.cover} size="card" style={styles.cover} />
        <Avatar userId={recipe.created_by} size={28} hasRing style={styles.avatar} />
        {recipe.isPending && (
          <View style={styles.pendingPill}>
            <Pill label="Not synced" icon="cloud-upload-outline" tone="accent" />
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          <Span font="semibold">{contributor.name}</Span> · {describeRecipe(recipe)}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { flexGrow: 1, borderRadius: radii.card, backgroundColor: colors.cardBackground, boxShadow: shadows.card },
  cover: { aspectRatio: 1.27 },
  avatar: { position: 'absolute', right: spacing.sm, bottom: -10 },
  pendingPill: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  texts: { gap: 2, padding: spacing.md },
}));
