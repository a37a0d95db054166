import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { fillField, pressButton } from './actions';
import { API_URL, ROOT_DIRECTORY } from './environment';
import { expect } from './test';

export const EXTRACTION_TIMEOUT_MS = 60_000;

export function getFixturePath(fileName: string): string {
  return path.join(ROOT_DIRECTORY, 'e2e/fixtures', fileName);
}

export function findField(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function chooseSource(page: Page, source: string | RegExp): Promise<void> {
  await pressButton(page, 'New recipe');
  await pressButton(page, source);
}

/** Answers the file picker that openPicker opens. */
export async function pickFixture(page: Page, fileName: string, openPicker: () => Promise<void>): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(getFixturePath(fileName));
}

/** Captures a page that the dev server hosts. */
export async function captureLink(page: Page, pageName: 'banana-bread' | 'lentil-soup' | 'about'): Promise<void> {
  await chooseSource(page, 'Link');
  await fillField(page, 'Recipe link', `${API_URL}/dev/pages/${pageName}`);
  await pressButton(page, 'Get the recipe');
}

export async function waitForDraft(page: Page): Promise<void> {
  await expect(findField(page, 'Title')).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
}
