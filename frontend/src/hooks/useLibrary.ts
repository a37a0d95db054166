import { useMemo, useState } from 'react';
import type { Cookbook } from '@/api/generated';
import { searchCookbooks, searchRecipes } from '@/domain/search';
import { isSameTag, listTags } from '@/domain/tags';
import { useCookbooks } from './useCookbooks';
import { useRecipes, type LocalRecipe } from './useRecipes';

interface LibraryFilter {
  query: string;
  cookbookId: string | null;
  tag: string | null;
}

export interface Library {
  allRecipes: readonly LocalRecipe[];
  matchingRecipes: readonly LocalRecipe[];
  matchingCookbooks: Cookbook[];
  query: string;
  selectedCookbook: Cookbook | undefined;
  /** The tags in use in the selected cookbook. */
  tags: string[];
  selectedTag: string | undefined;
  updateFilter: (changes: Partial<LibraryFilter>) => void;
  clearFilter: () => void;
}

const EMPTY_FILTER: LibraryFilter = { query: '', cookbookId: null, tag: null };

/** A filter on a cookbook or tag that no longer exists is ignored. */
export function useLibrary(): Library {
  const allRecipes = useRecipes();
  const cookbooks = useCookbooks();
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const selectedCookbook = cookbooks.find((cookbook) => cookbook.id === filter.cookbookId);
  const cookbookId = selectedCookbook?.id;
  const { tags, selectedTag, filteredRecipes } = useMemo(() => {
    const recipes = allRecipes.filter((recipe) => !cookbookId || recipe.cookbook_id === cookbookId);
    const tags = listTags(recipes);
    const selectedTag = tags.find((tag) => filter.tag && isSameTag(tag, filter.tag));
    const filteredRecipes = recipes.filter(
      ({ content }) => !selectedTag || content.tags.some((tag) => isSameTag(tag, selectedTag)),
    );
    return { tags, selectedTag, filteredRecipes };
  }, [allRecipes, cookbookId, filter.tag]);
  const matchingRecipes = useMemo(() => searchRecipes(filteredRecipes, filter.query), [filteredRecipes, filter.query]);

  return {
    allRecipes,
    matchingRecipes,
    matchingCookbooks: searchCookbooks(cookbooks, filter.query),
    query: filter.query,
    selectedCookbook,
    tags,
    selectedTag,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
