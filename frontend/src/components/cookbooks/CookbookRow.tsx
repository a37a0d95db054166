import type { ReactNode } from 'react';
import type { Cookbook } from '@/api/generated';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { RecipeThumbnail } from '@/components/lineage/RecipeThumbnail';
import { describeCookbook } from '@/domain/cookbooks/contributors';
import { useCookbookRecipes } from '@/hooks/useRecipes';
import { sizes } from '@/styles/theme';
import { openCookbook } from './navigation';

/** A cookbook as a list row. It opens the cookbook unless onPress is given. */
export function CookbookRow({ cookbook, ...props }: { cookbook: Cookbook } & Partial<ListRowProps>): ReactNode {
  const recipes = useCookbookRecipes(cookbook.id);
  const coverRecipe = recipes.find(({ cover }) => cover.state === 'ready');
  return (
    <ListRow
      label={cookbook.name}
      description={describeCookbook(cookbook, recipes.length)}
      leading={
        coverRecipe ? (
          <RecipeThumbnail recipe={coverRecipe} />
        ) : (
          <IconBadge icon="book-outline" tone="primarySoft" size={sizes.touchTarget} />
        )
      }
      onPress={() => openCookbook(cookbook.id)}
      {...props}
    />
  );
}
