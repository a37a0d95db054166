import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef } from 'react';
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

/** An edit of a saved recipe is not autosaved, since its base revision could be stale when it is restored. */
function getAutosaveKey(recipe: Recipe | undefined): string | null {
  if (!recipe) return 'new';
  return recipe.review ? recipe.id : null;
}

/** Keeps the input on disk until the Editor is closed. It survives the end of the process and an expired session. */
function useAutosave({ subscribe, getValues }: RecipeForm, autosaveKey: string | null): void {
  useEffect(() => {
    if (!autosaveKey) return;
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
      if (useSessionStore.getState().session) setAutosavedValues(autosaveKey, undefined);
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
  const autosaveKey = getAutosaveKey(recipe);
  const form = useForm({
    defaultValues: (autosaveKey && getAutosavedValues(autosaveKey)) || initialValues,
    resolver: zodResolver(recipeFormSchema),
  });
  useAutosave(form, autosaveKey);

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
