import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import type { Cookbook, Recipe } from '@/api/generated';
import {
  buildFormValues,
  EMPTY_SOURCE,
  hasUnsavedChanges,
  mergeDraftValues,
  type RecipeFormValues,
} from '@/domain/editor/formValues';
import { recipeFormSchema } from '@/domain/editor/validation';
import { navigationRef } from '@/navigation/navigationRef';
import { getAutosavedValues, setAutosavedValues } from '@/stores/editor';
import { useSessionStore } from '@/stores/session';
import { useCookbook, useDefaultCookbook } from './useCookbooks';

const AUTOSAVE_DELAY_MS = 500;

export type RecipeForm = UseFormReturn<RecipeFormValues>;

export function useRecipeFormContext(): RecipeForm {
  return useFormContext<RecipeFormValues>();
}

/** Returns the cookbook chosen in the form, or "My recipes" when none is chosen or the user has left it. */
export function useTargetCookbook(): Cookbook | undefined {
  const { control } = useRecipeFormContext();
  const chosenCookbook = useCookbook(useWatch({ control, name: 'cookbookId' }));
  const defaultCookbook = useDefaultCookbook();
  return chosenCookbook ?? defaultCookbook;
}

/** The key names the base revision, so input is never restored on top of a newer revision. */
function getAutosaveKey(recipe: Recipe | undefined): string {
  return recipe ? `${recipe.id}/${recipe.current_revision_id}` : 'new';
}

function restoreValues(recipe: Recipe | undefined, initialValues: RecipeFormValues): RecipeFormValues {
  const autosavedValues = getAutosavedValues(getAutosaveKey(recipe));
  if (!autosavedValues) return initialValues;
  return recipe?.review ? mergeDraftValues(autosavedValues, initialValues) : autosavedValues;
}

/** Keeps the input on disk until the Editor is closed. */
function useAutosave({ subscribe, getValues }: RecipeForm, autosaveKey: string): void {
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timeout);
        timeout = setTimeout(() => setAutosavedValues(autosaveKey, getValues()), AUTOSAVE_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
      // An expired session, a crash and the end of an Android activity unmount the Editor without closing it.
      if (useSessionStore.getState().session && navigationRef.isReady()) setAutosavedValues(autosaveKey, undefined);
    };
  }, [autosaveKey, getValues, subscribe]);
}

/** recipe is undefined for a new recipe. When a voice note extends a draft, the additions are merged into the form. */
export function useRecipeForm(
  recipe: Recipe | undefined,
  cookbookId: string | null,
): { form: RecipeForm; hasChanges: boolean } {
  const { content, review } = recipe ?? EMPTY_SOURCE;
  const initialValues = useMemo(
    () => buildFormValues({ content, review }, cookbookId, randomUUID),
    [content, review, cookbookId],
  );
  const [defaultValues] = useState(() => restoreValues(recipe, initialValues));
  const form = useForm({ defaultValues, resolver: zodResolver(recipeFormSchema) });
  useAutosave(form, getAutosaveKey(recipe));

  const { control, reset, getValues } = form;
  const mergedValues = useRef(initialValues);
  useEffect(() => {
    if (mergedValues.current !== initialValues)
      reset(mergeDraftValues(getValues(), initialValues), { keepFieldsRef: true });
    mergedValues.current = initialValues;
  }, [initialValues, reset, getValues]);

  const hasChanges = useWatch({ control, compute: (values) => hasUnsavedChanges(values, initialValues) });
  return { form, hasChanges };
}
