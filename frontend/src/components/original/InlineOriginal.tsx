import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Recipe } from '@/api/generated';
import { IconButton } from '@/components/common/IconButton';
import { getOriginalKeys } from '@/domain/capture/originals';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { PageViewer } from './PageViewer';

/** Fractions of the window height. */
const HEIGHT_FRACTION = 0.28;
const HEIGHT_FRACTION_WITH_KEYBOARD = 0.18;

/** The zoomable pages of a recipe, small enough to share a screen with fields or a recorder. */
export function InlineOriginal({ recipe, style }: { recipe: Recipe; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [pageIndex, setPageIndex] = useState(0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const height = useWindowDimensions().height * (isKeyboardVisible ? HEIGHT_FRACTION_WITH_KEYBOARD : HEIGHT_FRACTION);
  return (
    <View style={[styles.viewer, { height }, style]}>
      <PageViewer
        mediaKeys={getOriginalKeys(recipe, 'image')}
        pageIndex={pageIndex}
        fillsWidth
        onPageChange={setPageIndex}
      />
      <IconButton
        icon="expand-outline"
        size={sizes.chip}
        hasShadow
        accessibilityLabel="Show the original full screen"
        onPress={() => navigation.navigate('Original', { recipeId: recipe.id, pageIndex })}
        style={styles.expandButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { borderRadius: radii.card, backgroundColor: colors.hero, overflow: 'hidden' },
  expandButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
