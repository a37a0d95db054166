import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@/api/queryClient';
import { getCartItems } from '@/sync/actions';
import { COOKBOOK_SCOPE, RECIPE_SCOPE } from '@/sync/dependentQueries';
import { eraseSyncData } from '@/sync/engine';
import { getLocalData, useSyncStore } from '@/sync/store';
import { anna, buildRecipe, buildSyncPage, defaultCookbook, familyCookbook, marco } from '../support/factories';
import {
  apiMock,
  buildCartRow,
  editRecipe,
  getVisibleRecipe,
  listVisibleTitles,
  resetServerAndStorage,
  restartApp,
  runSyncCycle,
  startSyncedDevice,
} from './device';

const soup = buildRecipe({ title: 'Soup' }, { cookbook_id: familyCookbook.id });
const toast = buildRecipe({ title: 'Toast' });
const diskFullError = new Error('database or disk is full');

async function readRowLengths() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, json]) => json?.length ?? 0);
}

describe('storage', () => {
  test('a 3 MB library reopens offline from small rows', async () => {
    const recipes = Array.from({ length: 600 }, () => buildRecipe({ notes: 'x'.repeat(5000) }));
    await startSyncedDevice(recipes);
    await restartApp();
    expect(useSyncStore.getState().recipes).toHaveLength(600);
    expect(Math.max(...(await readRowLengths()))).toBeLessThan(10_000);
  });

  test('a large cart reopens in order from small rows', async () => {
    const server = await startSyncedDevice();
    server.cartItems = Array.from({ length: 3000 }, (_, index) => buildCartRow(`item ${index}`));
    await runSyncCycle();
    await restartApp();
    expect(getCartItems()).toEqual(server.cartItems);
    expect(Math.max(...(await readRowLengths()))).toBeLessThan(100_000);
  });

  test('a save that cannot be stored rejects and is not shown', async () => {
    await startSyncedDevice([soup]);
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(diskFullError);
    await expect(editRecipe(soup.id, { title: 'Stew' })).rejects.toBe(diskFullError);
    expect(listVisibleTitles()).toEqual(['Soup']);
  });

  test('a page that cannot be stored is reported and does not advance the cursor', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(diskFullError);
    await startSyncedDevice([soup]);
    expect(useSyncStore.getState().error).toBe(diskFullError);
    await restartApp();
    expect(getLocalData().cursor).toBeNull();
  });

  test("erasing a user's data leaves only the other user's rows", async () => {
    await startSyncedDevice([soup]);
    const annaKeys = await AsyncStorage.getAllKeys();
    await restartApp(marco.id);
    await runSyncCycle();
    await eraseSyncData(marco.id);
    expect(await AsyncStorage.getAllKeys()).toEqual(annaKeys);
  });

  test('a response that arrives after sign-out is not stored', async () => {
    const server = await startSyncedDevice();
    server.recipes.set(soup.id, soup);
    server.beforeResponse = () => eraseSyncData(anna.id);
    await runSyncCycle();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('pull', () => {
  test('the first page is visible while the second is requested', async () => {
    await resetServerAndStorage();
    await restartApp();
    let titlesBeforeSecondPage: string[] = [];
    apiMock.reset();
    apiMock.onGet('/sync').reply(200, buildSyncPage({ recipes: [soup], cursor: 'second', has_more: true }));
    apiMock.onGet('/sync?since=second').reply(() => {
      titlesBeforeSecondPage = listVisibleTitles();
      return [200, buildSyncPage({ recipes: [toast] })];
    });
    await runSyncCycle();
    expect([titlesBeforeSecondPage, listVisibleTitles()]).toEqual([['Soup'], ['Soup', 'Toast']]);
  });

  test('a recipe that moved between two of my cookbooks is kept', async () => {
    const server = await startSyncedDevice([soup]);
    server.recipes.set(soup.id, { ...soup, cookbook_id: defaultCookbook.id });
    await runSyncCycle();
    expect(getVisibleRecipe(soup.id).cookbook_id).toBe(defaultCookbook.id);
  });

  test('a recipe that another member deleted is removed from storage', async () => {
    const server = await startSyncedDevice([soup, toast]);
    server.deletedIds.add(soup.id);
    await runSyncCycle();
    await restartApp();
    expect(listVisibleTitles()).toEqual(['Toast']);
  });

  test('an unchanged recipe keeps its identity', async () => {
    const server = await startSyncedDevice([soup, toast]);
    const toastBeforePull = getVisibleRecipe(toast.id);
    server.editAsMarco(soup.id, { title: 'Stew' });
    await runSyncCycle();
    expect(getVisibleRecipe(toast.id)).toBe(toastBeforePull);
  });

  test('removal from a cookbook also removes its cached history and activity', async () => {
    const server = await startSyncedDevice([soup]);
    queryClient.setQueryData([RECIPE_SCOPE, soup.id, 'revisions'], []);
    queryClient.setQueryData([COOKBOOK_SCOPE, familyCookbook.id, 'activity'], []);
    server.cookbooks = [defaultCookbook];
    await runSyncCycle();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });
});
