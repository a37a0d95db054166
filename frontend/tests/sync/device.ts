// Runs the sync loop without its triggers, so that a test decides when each cycle happens.
import AsyncStorage from '@react-native-async-storage/async-storage';
import AxiosMockAdapter from 'axios-mock-adapter';
import type { CartItem, Recipe, RecipeContent } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import { saveRecipe } from '@/sync/actions';
import { createSyncLoop, type SyncLoop } from '@/sync/loop';
import { getLocalData, hydrateStore, resetStore, useSyncStore } from '@/sync/store';
import { anna } from '../support/factories';
import { FakeServer } from './fakeServer';

export const apiMock = new AxiosMockAdapter(client.instance, { onNoMatch: 'throwException' });

let loop: SyncLoop | undefined;

jest.useFakeTimers();
afterEach(() => loop?.stop());

export async function restartApp(userId = anna.id) {
  loop?.stop();
  resetStore(userId);
  loop = createSyncLoop();
  await hydrateStore();
}

export async function runSyncCycle() {
  await loop?.request();
}

export async function resetServerAndStorage(recipes: Recipe[] = []) {
  apiMock.reset();
  await AsyncStorage.clear();
  return new FakeServer(apiMock, recipes);
}

/** Starts a new installation that has synced recipes once. */
export async function startSyncedDevice(recipes: Recipe[] = []) {
  const server = await resetServerAndStorage(recipes);
  await restartApp();
  await runSyncCycle();
  return server;
}

export function getVisibleRecipe(recipeId: string) {
  const recipe = useSyncStore.getState().recipesById.get(recipeId);
  if (!recipe) throw new Error(`No visible recipe has recipeId ${recipeId}`);
  return recipe;
}

export function listVisibleTitles() {
  return useSyncStore
    .getState()
    .recipes.map(({ content }) => content.title)
    .sort();
}

export function editRecipe(recipeId: string, changes: Partial<RecipeContent>, reason?: string) {
  const base = getVisibleRecipe(recipeId);
  return saveRecipe({ base, content: { ...base.content, ...changes }, reason });
}

export function getRejectedEntry() {
  const entry = getLocalData().outbox.find(({ rejection }) => rejection);
  if (!entry) throw new Error('The outbox has no rejected entry');
  return entry;
}

export function buildCartRow(name: string): CartItem {
  return {
    id: name,
    name,
    quantity: 1,
    unit: null,
    package_size: null,
    category: 'Other',
    checked: false,
    manual: true,
    is_adjustment: false,
    source_recipe_id: null,
    source_recipe_title: null,
  };
}
