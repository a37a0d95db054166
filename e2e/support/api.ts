import { randomUUID } from 'node:crypto';
import type {
  Cookbook,
  Ingredient,
  Invite,
  Recipe,
  RecipeContent,
  SignInResult,
  Step,
  SyncPage,
} from '../../frontend/src/api/generated';
import { buildContent, buildIngredient, buildStep } from '../../frontend/tests/support/factories';
import { API_URL } from './environment';

export type User = SignInResult;

/** Calls the API to arrange or inspect a test's data. Throws on an error status. */
export async function callApi<Result>(
  user: User | null,
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(user && { Authorization: `Bearer ${user.token}` }) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

export function createEmailAddress(name: string): string {
  return `${name.toLowerCase().replace(/\W/g, '')}.${randomUUID().slice(0, 8)}@example.com`;
}

export function createUser(name: string, { isPremium = false } = {}): Promise<User> {
  return callApi(null, 'POST', '/dev/login', {
    email: createEmailAddress(name),
    display_name: name,
    is_premium: isPremium,
  });
}

export function signInSampleUser(name: 'anna' | 'rosa' | 'marco' | 'julia' | 'theo'): Promise<User> {
  return callApi(null, 'POST', '/dev/login', { email: `${name}@example.com` });
}

export async function createFamilyCookbook(
  owner: User,
  members: User[] = [],
  name = 'Rossi Family',
): Promise<Cookbook> {
  const cookbook = await callApi<Cookbook>(owner, 'POST', '/cookbooks', { name, kind: 'family' });
  for (const member of members) {
    const { code } = await callApi<Invite>(owner, 'POST', `/cookbooks/${cookbook.id}/invites`);
    await callApi(member, 'POST', `/invites/${code}/accept`);
  }
  return cookbook;
}

interface RecipeOptions extends Partial<Omit<RecipeContent, 'ingredients' | 'steps'>> {
  /** Defaults to "My recipes". */
  cookbookId?: string;
  ingredients?: Partial<Ingredient>[];
  steps?: Partial<Step>[];
}

export async function createRecipe(user: User, options: RecipeOptions = {}): Promise<Recipe> {
  const { cookbookId, ingredients = [{ unit: 'cup' }], steps = [{}], ...fields } = options;
  const { cookbooks } = await callApi<SyncPage>(user, 'GET', '/sync');
  return callApi(user, 'POST', '/recipes', {
    id: randomUUID(),
    revision_id: randomUUID(),
    cookbook_id: cookbookId ?? cookbooks.find((cookbook) => cookbook.is_default)?.id,
    content: buildContent({
      ...fields,
      ingredients: ingredients.map((ingredient) => buildIngredient({ unit: null, ...ingredient })),
      steps: steps.map((step) => buildStep(step)),
    }),
  });
}
