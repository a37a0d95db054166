import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { create } from 'zustand';
import type { CartItem } from '@/api/generated';
import { isRecipeEntry } from './outbox';
import { projectCartItems, projectRecipes, reuseIfEqual } from './projection';
import { readLocalData, removeLocalData, writeLocalData } from './storage';
import type { LocalData, LocalRecipe } from './types';

interface SyncState {
  userId: string | null;
  isHydrated: boolean;
  /** The failure of the last sync cycle, or null if it succeeded. */
  error: unknown;
  /** What storage held after the last successful write. */
  data: LocalData;
  /** This and the fields below are projected from data: server state with the outbox applied. */
  recipes: LocalRecipe[];
  recipesById: ReadonlyMap<string, LocalRecipe>;
  cartItems: CartItem[];
}

export const useSyncStore = create<SyncState>(() => ({
  userId: null,
  isHydrated: false,
  error: null,
  data: { cursor: null, profile: null, cookbooks: [], people: [], cartItems: [], recipes: new Map(), outbox: [] },
  recipes: [],
  recipesById: new Map(),
  cartItems: [],
}));

const storageMutex = new Mutex();

function hasSameRecipeInputs(first: LocalData, second: LocalData): boolean {
  return (
    first.recipes === second.recipes &&
    first.cookbooks === second.cookbooks &&
    isEqual(first.outbox.filter(isRecipeEntry), second.outbox.filter(isRecipeEntry))
  );
}

/** Has no effect if the store was closed, or opened for another user, while storage was in use. */
function publishData(userId: string, data: LocalData): void {
  useSyncStore.setState((state) => {
    if (state.userId !== userId) return state;
    const nextState = { isHydrated: true, data, cartItems: reuseIfEqual(state.cartItems, projectCartItems(data)) };
    if (hasSameRecipeInputs(state.data, data)) return nextState;
    const recipesById = projectRecipes(data, userId, state.recipesById);
    return { ...nextState, recipesById, recipes: reuseIfEqual(state.recipes, [...recipesById.values()]) };
  });
}

/** Empties the store and assigns it to userId. Storage is not changed. */
export function resetStore(userId: string | null): void {
  useSyncStore.setState({ ...useSyncStore.getInitialState(), userId });
}

export function getStoreUserId(): string {
  const { userId } = useSyncStore.getState();
  if (!userId) throw new Error('The local store has no userId; startSync must be called first.');
  return userId;
}

export function getLocalData(): LocalData {
  return useSyncStore.getState().data;
}

/** Runs task with exclusive access to the current user's data, which is first read from storage if necessary. */
async function lockLocalData(task?: (userId: string, data: LocalData) => Promise<void>): Promise<void> {
  const userId = getStoreUserId();
  await storageMutex.runExclusive(async () => {
    const state = useSyncStore.getState();
    if (state.userId !== userId) throw new Error(`The local store is no longer open for userId ${userId}.`);
    const data = state.isHydrated ? state.data : await readLocalData(userId);
    if (!state.isHydrated) publishData(userId, data);
    await task?.(userId, data);
  });
}

export function hydrateStore(): Promise<void> {
  return lockLocalData();
}

/** Stores the result of transform, then shows it. If storage fails, it rejects and screens keep the previous data. */
export function updateLocalData(transform: (data: LocalData) => LocalData): Promise<void> {
  return lockLocalData(async (userId, previousData) => {
    const data = transform(previousData);
    await writeLocalData(userId, previousData, data);
    publishData(userId, data);
  });
}

export function eraseLocalData(userId: string): Promise<void> {
  return storageMutex.runExclusive(() => removeLocalData(userId));
}
