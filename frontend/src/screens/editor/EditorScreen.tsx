import { useState, type ReactNode } from 'react';
import type { Recipe } from '@/api/generated';
import { Header } from '@/components/common/Header';
import { RecipeEditor } from '@/components/editor/RecipeEditor';
import { RecipeLoadingScreen } from '@/components/editor/RecipeLoadingScreen';
import { useRecipeOrDraft } from '@/hooks/useDraft';
import type { ScreenProps } from '@/navigation/types';

const TITLES = { new: 'New recipe', draft: 'Review draft', edit: 'Edit recipe' };

interface ExistingRecipeEditorProps {
  title: string;
  recipeId: string;
  cookbookId: string | null;
}

/** Holds a saved recipe as it was when the Editor opened, so that a concurrent edit conflicts. A draft stays current. */
function useBaseRecipe(recipe: Recipe | undefined): Recipe | undefined {
  const [base, setBase] = useState(recipe);
  if (recipe && recipe !== base && (!base || (base.review && recipe.review))) setBase(recipe);
  return base;
}

function ExistingRecipeEditor({ title, recipeId, cookbookId }: ExistingRecipeEditorProps): ReactNode {
  const { recipe, error, retry } = useRecipeOrDraft(recipeId);
  const base = useBaseRecipe(recipe);
  if (!base)
    return <RecipeLoadingScreen header={<Header leading="close" title={title} />} error={error} onRetry={retry} />;
  return (
    <RecipeEditor
      title={title}
      recipe={base}
      cookbookId={base.cookbook_id ?? base.review?.target_cookbook_id ?? cookbookId}
    />
  );
}

export function EditorScreen({ route: { params } }: ScreenProps<'Editor'>): ReactNode {
  const props = { title: TITLES[params.mode], cookbookId: params.cookbookId ?? null };
  if (params.mode === 'new') return <RecipeEditor {...props} recipe={undefined} />;
  return <ExistingRecipeEditor key={params.recipeId} {...props} recipeId={params.recipeId} />;
}
