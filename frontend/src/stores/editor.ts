import { create } from 'zustand';
import type { RecipeFormValues } from '@/domain/editor/formValues';
import { createUserStore } from './userStore';

export interface LineFocus {
  lineId: string;
  field: 'quantity' | 'unit' | 'text';
}

/** The field of an ingredient or step that is being edited. */
export const useLineFocusStore = create<{ focus: LineFocus | null }>(() => ({ focus: null }));

export function setLineFocus(focus: LineFocus | null): void {
  useLineFocusStore.setState({ focus });
}

const useAutosaveStore = createUserStore<Record<string, RecipeFormValues | undefined>>('editor-autosave', {});

/** Returns the unsaved input that the Editor held when the app was closed. */
export function getAutosavedValues(autosaveKey: string): RecipeFormValues | undefined {
  return useAutosaveStore.getState()[autosaveKey];
}

export function setAutosavedValues(autosaveKey: string, values: RecipeFormValues | undefined): void {
  useAutosaveStore.setState({ [autosaveKey]: values });
}
