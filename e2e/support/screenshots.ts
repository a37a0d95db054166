import path from 'node:path';
import type { Page } from '@playwright/test';
import { PHONE_VIEWPORT, ROOT_DIRECTORY } from './environment';

const LAYOUT_DELAY_MS = 500;

// The last variant restores the defaults for the steps that follow.
const VARIANTS = [
  { directory: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 693 } },
  { directory: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { directory: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
] as const;

/** Writes screenshots/VARIANT/NAME.png for each variant. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  for (const { directory, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', directory, `${name}.png`),
      animations: 'disabled',
      style: '[data-testid="test-logins"] { display: none !important }',
    });
  }
}
