import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RecipeThumbnail } from '@/components/lineage/RecipeThumbnail';
import { formatDay } from '@/domain/dates';
import { usePerson } from '@/hooks/usePeople';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { spacing } from '@/styles/theme';

export function CookbookRecipeRow({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const navigation = useNavigation();
  const { name } = usePerson(recipe.created_by);
  const isNarrow = useIsNarrow();
  const status = recipe.isPending ? 'Waiting to sync' : formatDay(recipe.created_at);
  return (
    <Touchable
      accessibilityLabel={`${recipe.content.title}, added by ${name}, ${status}`}
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      style={styles.row}
    >
      <RecipeThumbnail recipe={recipe} style={isNarrow ? styles.narrowCover : styles.cover} />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {recipe.content.title}
        </Text>
        <View style={styles.byline}>
          <Avatar userId={recipe.created_by} size={20} />
          <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.texts}>
            {`Added by ${name} · ${status}`}
          </Text>
        </View>
      </View>
      {!isNarrow && (
        <Icon name={recipe.isPending ? 'cloud-upload-outline' : 'chevron-forward'} size={18} color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  cover: { width: 96, height: 72 },
  narrowCover: { width: 64, height: 64 },
  texts: { flex: 1, gap: 6 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
