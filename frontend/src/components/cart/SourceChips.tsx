import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { CartSource } from '@/domain/cart/merge';
import { removeRecipeShare } from '@/stores/cart';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { SourceCover } from './SourceCover';

/** The recipes in the cart. A chip opens its recipe, and its cross removes that recipe's share. */
export function SourceChips({ sources }: { sources: CartSource[] }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      {sources.map((source) => (
        <View key={source.recipeId} style={styles.chip}>
          <Touchable
            accessibilityLabel={`Open ${source.title}`}
            hitSlop={spacing.xs}
            onPress={() => navigation.navigate('RecipeDetail', { recipeId: source.recipeId })}
            style={styles.link}
          >
            <SourceCover source={source} />
            <Text variant="small" font="medium" numberOfLines={1} style={styles.title}>
              {source.title}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            variant="mutedText"
            size={32}
            accessibilityLabel={`Remove ${source.title} from the cart`}
            onPress={() => removeRecipeShare(source)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  link: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.xs,
    paddingRight: 2,
    borderRadius: radii.field,
  },
  title: { maxWidth: 180 },
}));
