import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import type { User } from './api';
import { APP_URL } from './environment';

export { expect };

/** The status bar and home indicator of the phone in the design. */
const SAFE_AREA_INSETS = { top: 48, bottom: 28 };

function buildStorageState({ token, expires_at, profile }: User) {
  const session = { token, expiresAt: expires_at, userId: profile.id, needsDisplayName: profile.needs_display_name };
  return {
    cookies: [],
    origins: [{ origin: APP_URL, localStorage: [{ name: 'session', value: JSON.stringify(session) }] }],
  };
}

interface Fixtures {
  /** Opens the app on a separate device, signed in if user is given. An uncaught error in it fails the test. */
  openApp: (user?: User, path?: string) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    await provideFixture(async (user, path = '/') => {
      const context = await browser.newContext({ storageState: user && buildStorageState(user) });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      const devtools = await context.newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
