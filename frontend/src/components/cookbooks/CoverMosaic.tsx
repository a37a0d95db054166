import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Recipe } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { Cover } from '@/components/recipe/Cover';
import { createStyles, radii } from '@/styles/theme';

const TILE_COUNT = 3;
const TILE_GAP = 2;

interface CoverMosaicProps {
  recipes: Recipe[];
  /** Puts the two small covers below the large one instead of beside it. */
  isStacked?: boolean;
  style: StyleProp<ViewStyle>;
}

/** One large cover and two small ones, from the first recipes that have a cover. */
export function CoverMosaic({ recipes, isStacked, style }: CoverMosaicProps): ReactNode {
  const styles = useStyles();
  const [mainRecipe, ...otherRecipes] = recipes.filter(({ cover }) => cover.state === 'ready').slice(0, TILE_COUNT);
  if (!mainRecipe) {
    return (
      <View style={[styles.placeholder, style]}>
        <View style={styles.medallion}>
          <Icon name="restaurant-outline" size={30} color="heroAccent" />
        </View>
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.mosaic, !isStacked && styles.row, style]}>
      <Cover
        title={mainRecipe.content.title}
        cover={mainRecipe.cover}
        size={isStacked ? 'card' : 'full'}
        style={styles.mainTile}
      />
      {otherRecipes.length > 0 && (
        <View style={[styles.mosaic, styles.tile, isStacked && styles.row]}>
          {otherRecipes.map(({ id, content, cover }) => (
            <Cover key={id} title={content.title} cover={cover} size="thumbnail" style={styles.tile} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.heroControl },
  medallion: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.heroAccent,
    backgroundColor: colors.hero,
  },
  mosaic: { gap: TILE_GAP, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  mainTile: { flex: 1.9 },
  tile: { flex: 1 },
}));
