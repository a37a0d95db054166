import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Recipe } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Cover } from '@/components/recipe/Cover';
import { useIsShort } from '@/hooks/useWindowClass';
import { createStyles, radii, spacing } from '@/styles/theme';

export function FinishPage({ recipe, onEdit }: { recipe: Recipe; onEdit: () => void }): ReactNode {
  const styles = useStyles();
  const isShort = useIsShort();
  const { title, original_author: originalAuthor } = recipe.content;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Cover title={title} cover={recipe.cover} size="card" style={[styles.cover, isShort && styles.smallCover]} />
      <View style={styles.texts}>
        <Text role="heading" variant="display" align="center">
          Ready to serve
        </Text>
        <Text variant="quote" color="accentText" align="center">
          {originalAuthor ? `Recipe from ${originalAuthor}` : 'Enjoy every bite.'}
        </Text>
      </View>
      <Button label="Add your changes" icon="create-outline" variant="text" isCompact onPress={onEdit} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  cover: {
    width: 240,
    aspectRatio: 1,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-3deg' }],
  },
  smallCover: { width: 140 },
  texts: { gap: spacing.xs, marginTop: spacing.lg },
}));
