import type { Locator, Page } from '@playwright/test';
import { findRecipeCard, pressButton } from './actions';

/** Starts and ends in the Library. */
export async function addRecipeToCart(page: Page, title: string): Promise<void> {
  await searchAndOpenRecipe(page, title);
  await pressButton(page, 'Add to cart');
  await pressButton(page, /^Add \d+ items?$/);
  await pressButton(page, 'Back');
}

export async function searchAndOpenRecipe(page: Page, title: string): Promise<void> {
  await page.getByPlaceholder('Search').fill(title);
  await findRecipeCard(page, title).click();
}

export function findCartLine(page: Page, text: string): Locator {
  return page.getByRole('checkbox', { name: text });
}
