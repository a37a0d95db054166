import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { moveRecipe, setCoverPhoto, type Recipe } from '@/api/generated';
import { removeCachedDraftJobs } from '@/capture/jobCache';
import { getKeptOriginalKeys } from '@/domain/capture/originals';
import { buildRecipeContent } from '@/domain/editor/content';
import type { RecipeFormValues } from '@/domain/editor/formValues';
import { showToast } from '@/stores/toast';
import { createRecipe, saveDraft, saveRecipe } from '@/sync/actions';
import { requestSync, syncNow } from '@/sync/engine';
import { useSyncStore } from '@/sync/store';

export interface RecipeSubmission {
  values: RecipeFormValues;
  cookbookId: string;
  reason?: string | null;
}

/** Sends a request that needs the saved recipe on the server. The save itself stands when this fails. */
async function sendAfterSave(
  recipeId: string,
  sendRequest: () => Promise<unknown>,
  failureText: string,
): Promise<void> {
  try {
    await syncNow();
    if (useSyncStore.getState().recipesById.get(recipeId)?.isPending) return showToast(failureText);
    await sendRequest();
    await requestSync();
  } catch {
    showToast(failureText);
  }
}

async function submitNewRecipe({ values, cookbookId }: RecipeSubmission): Promise<string> {
  const recipeId = await createRecipe({ cookbookId, content: buildRecipeContent(values) });
  const { coverPhotoKey } = values;
  if (coverPhotoKey) {
    void sendAfterSave(
      recipeId,
      () => setCoverPhoto({ path: { recipe_id: recipeId }, body: { media_key: coverPhotoKey } }),
      "The recipe is saved, but its photo wasn't. Add it again from Edit.",
    );
  }
  return recipeId;
}

async function submitEdit(base: Recipe, { values, cookbookId, reason }: RecipeSubmission): Promise<string> {
  const edit = {
    content: buildRecipeContent(values),
    originalMediaKeys:
      values.removedMediaKeys.length > 0 ? getKeptOriginalKeys(base, values.removedMediaKeys) : undefined,
  };
  if (base.review) {
    await saveDraft({ ...edit, draft: base, cookbookId });
    removeCachedDraftJobs(base.id);
    return base.id;
  }
  // The edit precedes the move, so that the new cookbook's members cannot see what it removed.
  await saveRecipe({ ...edit, base, reason });
  if (cookbookId !== base.cookbook_id) {
    void sendAfterSave(
      base.id,
      () =>
        moveRecipe({ path: { recipe_id: base.id }, body: { cookbook_id: cookbookId, include_original_media: true } }),
      "The recipe is saved, but it couldn't be moved. Try Move or copy later.",
    );
  }
  return base.id;
}

/** Resolves to the recipe's id once the save is in the outbox. base is undefined for a new recipe. */
export function useSaveRecipe(base: Recipe | undefined): UseMutationResult<string, Error, RecipeSubmission> {
  return useMutation({
    mutationFn: (submission) => (base ? submitEdit(base, submission) : submitNewRecipe(submission)),
    onError: () => showToast("Couldn't save on this phone. Your changes are still here, so try again."),
  });
}
