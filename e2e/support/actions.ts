import type { Locator, Page } from '@playwright/test';

export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that stay mounted behind the current screen or sheet. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await findButton(page, name).click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(page, name);
}

export async function fillField(page: Page, name: string | RegExp, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openTab(page: Page, name: 'Library' | 'Cookbooks' | 'Cart' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export function findRecipeCard(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title}, added by` });
}

/** Opens a recipe from the Library. */
export async function openRecipe(page: Page, title: string): Promise<void> {
  await findRecipeCard(page, title).click();
}
