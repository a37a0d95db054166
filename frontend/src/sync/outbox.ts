import { randomUUID } from 'expo-crypto';
import type { EditEntry, LocalData, Operation, OutboxEntry, RecipeEntry, Rejection } from './types';

export function isRecipeEntry(entry: OutboxEntry): entry is RecipeEntry {
  return entry.kind !== 'cart';
}

export function isEditEntry(entry: OutboxEntry): entry is EditEntry {
  return entry.kind === 'create' || entry.kind === 'save';
}

export function listEdits(outbox: OutboxEntry[], recipeId: string): EditEntry[] {
  return outbox.filter(isEditEntry).filter((entry) => entry.recipe.id === recipeId);
}

/** Returns the oldest entry that can be sent. A rejected entry blocks the later entries of its own recipe only. */
export function findSendableEntry(outbox: OutboxEntry[]): OutboxEntry | undefined {
  const blockedRecipeIds = new Set<string>();
  for (const entry of outbox) {
    const isBlocked = isRecipeEntry(entry) && blockedRecipeIds.has(entry.recipe.id);
    if (!entry.rejection && !isBlocked) return entry;
    if (isRecipeEntry(entry)) blockedRecipeIds.add(entry.recipe.id);
  }
  return undefined;
}

export function appendEntry(data: LocalData, operation: Operation, rejection: Rejection | null = null): LocalData {
  const sequence = (data.outbox.at(-1)?.sequence ?? 0) + 1;
  const entry = { ...operation, id: randomUUID(), sequence, createdAt: new Date().toISOString(), rejection };
  return { ...data, outbox: [...data.outbox, entry] };
}

/** Replaces the entry that has the id of replacement. */
export function replaceEntry(data: LocalData, replacement: OutboxEntry): LocalData {
  return { ...data, outbox: data.outbox.map((entry) => (entry.id === replacement.id ? replacement : entry)) };
}

export function removeEntries(data: LocalData, entries: OutboxEntry[]): LocalData {
  const removedIds = new Set(entries.map((entry) => entry.id));
  return { ...data, outbox: data.outbox.filter((entry) => !removedIds.has(entry.id)) };
}
