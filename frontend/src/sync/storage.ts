import AsyncStorage from '@react-native-async-storage/async-storage';
import isEqual from 'fast-deep-equal';
import type { CartItem, Cookbook, Person, Profile, Recipe } from '@/api/generated';
import type { LocalData, OutboxEntry } from './types';

/** Android cannot read a row above about 2 MB, so no row holds a collection that can grow that large. */
const CART_ITEMS_PER_ROW = 250;
/** The time of one AsyncStorage.multiGet call is quadratic in its number of keys. */
const KEYS_PER_READ = 200;
const CURSOR_ROW_NAME = 'cursor';

interface CartRow {
  offset: number;
  items: CartItem[];
}

function getKeyPrefix(userId: string): string {
  return `sync.v1/${userId}/`;
}

async function listUserKeys(userId: string): Promise<string[]> {
  const prefix = getKeyPrefix(userId);
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readRows(keys: string[]): Promise<(readonly [key: string, json: string | null])[]> {
  const rows = [];
  for (let offset = 0; offset < keys.length; offset += KEYS_PER_READ) {
    rows.push(...(await AsyncStorage.multiGet(keys.slice(offset, offset + KEYS_PER_READ))));
  }
  return rows;
}

/** Maps the name of each row, except the cursor's, to its value. */
function buildRows(data: LocalData): Map<string, unknown> {
  const rows = new Map<string, unknown>([
    ['profile', data.profile],
    ['cookbooks', data.cookbooks],
    ['people', data.people],
  ]);
  for (let offset = 0; offset < data.cartItems.length; offset += CART_ITEMS_PER_ROW) {
    const row: CartRow = { offset, items: data.cartItems.slice(offset, offset + CART_ITEMS_PER_ROW) };
    rows.set(`cart/${offset}`, row);
  }
  for (const recipe of data.recipes.values()) rows.set(`recipe/${recipe.id}`, recipe);
  for (const entry of data.outbox) rows.set(`outbox/${entry.id}`, entry);
  return rows;
}

export async function readLocalData(userId: string): Promise<LocalData> {
  const rows = await readRows(await listUserKeys(userId));

  function parseRows<Value>(namePrefix: string): Value[] {
    const prefix = getKeyPrefix(userId) + namePrefix;
    return rows.flatMap(([key, json]) => (json && key.startsWith(prefix) ? [JSON.parse(json) as Value] : []));
  }

  return {
    cursor: parseRows<string>(CURSOR_ROW_NAME)[0] ?? null,
    profile: parseRows<Profile>('profile')[0] ?? null,
    cookbooks: parseRows<Cookbook[]>('cookbooks')[0] ?? [],
    people: parseRows<Person[]>('people')[0] ?? [],
    cartItems: parseRows<CartRow>('cart/')
      .sort((first, second) => first.offset - second.offset)
      .flatMap((row) => row.items),
    recipes: new Map(parseRows<Recipe>('recipe/').map((recipe) => [recipe.id, recipe])),
    outbox: parseRows<OutboxEntry>('outbox/').sort((first, second) => first.sequence - second.sequence),
  };
}

/**
 * Writes the rows that differ between previousData and data. AsyncStorage has no transactions, so the order makes an
 * interruption safe: a confirmed recipe is stored before its outbox entry is removed, and the cursor advances last.
 */
export async function writeLocalData(userId: string, previousData: LocalData, data: LocalData): Promise<void> {
  const prefix = getKeyPrefix(userId);
  const previousRows = buildRows(previousData);
  const rows = buildRows(data);
  const changedRows = [...rows].filter(([name, value]) => !isEqual(previousRows.get(name), value));
  const removedNames = [...previousRows.keys()].filter((name) => !rows.has(name));

  if (changedRows.length > 0) {
    await AsyncStorage.multiSet(changedRows.map(([name, value]) => [prefix + name, JSON.stringify(value)]));
  }
  if (removedNames.length > 0) await AsyncStorage.multiRemove(removedNames.map((name) => prefix + name));
  if (data.cursor !== previousData.cursor) {
    await AsyncStorage.setItem(prefix + CURSOR_ROW_NAME, JSON.stringify(data.cursor));
  }
}

export async function removeLocalData(userId: string): Promise<void> {
  // The cursor goes first: one that outlived its recipes would prevent them from being sent again.
  await AsyncStorage.removeItem(getKeyPrefix(userId) + CURSOR_ROW_NAME);
  const keys = await listUserKeys(userId);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
