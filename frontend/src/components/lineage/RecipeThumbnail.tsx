import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Recipe } from '@/api/generated';
import { Cover } from '@/components/recipe/Cover';
import { radii, sizes } from '@/styles/theme';

export function RecipeThumbnail({ recipe, style }: { recipe: Recipe; style?: StyleProp<ViewStyle> }): ReactNode {
  return <Cover title={recipe.content.title} cover={recipe.cover} size="thumbnail" style={[styles.thumbnail, style]} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.thumbnail },
});
