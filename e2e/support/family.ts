import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Cookbook, Invite, Recipe, RecipeContent } from '../../frontend/src/api/generated';
import { fillField, openTab, pressButton } from './actions';
import { callApi, createFamilyCookbook, createRecipe, createUser, type User } from './api';
import { API_URL } from './environment';

interface Family {
  alice: User;
  bruno: User;
  cookbook: Cookbook;
  recipe: Recipe;
}

/** Alice owns "Rossi Family", Bruno is a member, and the contributor has added "Ricotta Cake". */
export async function createFamily(contributor: 'alice' | 'bruno' = 'alice'): Promise<Family> {
  const [alice, bruno] = await Promise.all([createUser('Alice'), createUser('Bruno')]);
  const cookbook = await createFamilyCookbook(alice, [bruno]);
  const recipe = await createRecipe({ alice, bruno }[contributor], {
    cookbookId: cookbook.id,
    title: 'Ricotta Cake',
    ingredients: [
      { quantity: 200, unit: 'g', name: 'ricotta' },
      { quantity: 100, unit: 'g', name: 'sugar' },
    ],
  });
  return { alice, bruno, cookbook, recipe };
}

export function createInvite(owner: User, cookbookId: string): Promise<Invite> {
  return callApi(owner, 'POST', `/cookbooks/${cookbookId}/invites`);
}

export function saveRevision(
  user: User,
  base: Recipe,
  changes: Partial<RecipeContent>,
  reason?: string,
): Promise<Recipe> {
  return callApi(user, 'PUT', `/recipes/${base.id}`, {
    revision_id: randomUUID(),
    current_revision: base.current_revision,
    current_revision_id: base.current_revision_id,
    content: { ...base.content, ...changes },
    reason,
  });
}

export async function openCookbook(page: Page, name = 'Rossi Family'): Promise<void> {
  await openTab(page, 'Cookbooks');
  await page.getByRole('button', { name: `${name}, ` }).click();
}

export async function enterInviteCode(page: Page, code: string): Promise<void> {
  await fillField(page, 'Invite code', code);
  await pressButton(page, 'Continue');
}

/** From Recipe Detail, changes Editor fields by their labels and answers the reason sheet. */
export async function editFamilyRecipe(page: Page, values: Record<string, string>, reason?: string): Promise<void> {
  await pressButton(page, 'Edit recipe');
  for (const [label, text] of Object.entries(values)) await fillField(page, label, text);
  await pressButton(page, 'Save');
  if (reason) await fillField(page, 'Reason for the change', reason);
  await pressButton(page, reason ? 'Save with note' : 'Save without a note');
}

/** Cuts off the API alone, so that the page can still reload its code. page.unrouteAll() restores it. */
export async function disconnectServer(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
}
