import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { findButton } from './actions';
import { PHONE_VIEWPORT, ROOT_DIRECTORY } from './environment';

const LAYOUT_DELAY_MS = 500;
const THEME_TIMEOUT_MS = 3000;
const BACKGROUND_COLORS = { light: 'rgb(246, 241, 232)', dark: 'rgb(20, 26, 22)' };
const NARROW_VIEWPORT = { width: 320, height: 693 };

export const SYNC_URL = /\/sync(\?|$)/;

/** Retries, because the page can miss the media query's change event while it is rendering. */
async function switchColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS('background-color', BACKGROUND_COLORS[colorScheme], {
      timeout: THEME_TIMEOUT_MS,
    });
  }).toPass();
}

async function writeScreenshot(page: Page, directory: string, name: string): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', directory, `${name}.png`),
    animations: 'disabled',
    style: '[data-testid="test-logins"] { display: none !important }',
  });
}

/** Writes NAME.png to screenshots/light, screenshots/dark and screenshots/narrow. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await writeScreenshot(page, 'light', name);
  await switchColorScheme(page, 'dark');
  await writeScreenshot(page, 'dark', name);
  await switchColorScheme(page, 'light');
  await page.setViewportSize(NARROW_VIEWPORT);
  await writeScreenshot(page, 'narrow', name);
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Captures NAME-loading while the requests to url are held, then NAME-error after they have failed. */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  url: RegExp,
  openScreen: () => Promise<void>,
): Promise<void> {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => released.then(() => route.fulfill({ status: 500 })));
  await openScreen();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  releaseRequests();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unroute(url);
}

/** Reloads the app as on a first launch, with the session but without the local store. */
export async function reloadWithoutLocalData(page: Page): Promise<void> {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key !== 'session') localStorage.removeItem(key);
  });
  await page.reload();
}
