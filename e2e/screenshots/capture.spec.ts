import type { Page } from '@playwright/test';
import type { Recipe } from '../../frontend/src/api/generated';
import { buildJob } from '../../frontend/tests/capture/jobFixtures';
import { fillField, findButton, findText, pressButton } from '../support/actions';
import { createUser } from '../support/api';
import {
  chooseSource,
  fakeDeviceOptions,
  pickFixture,
  recordVoiceNote,
  scanPage,
  setCameraFeed,
  takePhoto,
  waitForDraft,
} from '../support/capture';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.use(fakeDeviceOptions);

/** The first ingredient line of handwritten-card.jpg. */
const FIRST_LINE_REGION = { page_index: 0, left: 0.24, top: 0.23, width: 0.14, height: 0.07 };

/** Flags a line if the extractor flagged none, so that the state can always be shown. */
async function ensureFlaggedLine(page: Page): Promise<void> {
  await page.route(/\/recipes\/[^/]+$/, async (route) => {
    const response = await route.fetch();
    const recipe: Recipe = await response.json();
    const flags = recipe.review?.flagged_ingredients;
    const [ingredient] = recipe.content.ingredients;
    if (ingredient && flags?.length === 0)
      flags.push({ ingredient_id: ingredient.id, source_region: FIRST_LINE_REGION });
    await route.fulfill({ response, json: recipe });
  });
}

test('text sources', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna'));
  await pressButton(page, 'New recipe');
  await captureScreen(page, '04-capture');
  await page.context().setOffline(true);
  await captureScreen(page, 'capture-offline');
  await page.context().setOffline(false);

  await pressButton(page, 'Link');
  await captureScreen(page, 'capture-link');
  await fillField(page, 'Recipe link', 'apple pie');
  await pressButton(page, 'Get the recipe');
  await captureScreen(page, 'capture-link-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await chooseSource(page, 'Manual');
  await pressButton(page, 'Paste a recipe');
  await captureScreen(page, 'capture-paste');
});

test('progress rows', async ({ openApp }) => {
  const activeJob = buildJob({ status: 'extracting' });
  const jobs = [
    activeJob,
    buildJob({ id: 'failed', kind: 'voice', status: 'failed', error: "Couldn't hear a recipe" }),
    buildJob({
      id: 'done',
      kind: 'card',
      status: 'done',
      result_recipe_id: 'a',
      draft_title: "Aunt Julia's Lemon Poppy Seed Muffins",
    }),
    buildJob({ id: 'older', status: 'done', result_recipe_id: 'b', draft_title: 'Focaccia' }),
  ];
  const page = await openApp(await createUser('Anna'));
  await page.route('**/capture-jobs', (route) => route.fulfill({ json: jobs }));
  await page.route('**/capture-jobs/*', (route) => route.fulfill({ json: activeJob }));
  await page.reload();
  await expect(findText(page, 'Reading your link…')).toBeVisible();
  await captureScreen(page, 'capture-rows');
});

test('upload', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna'));
  await page.route('**/media', () => undefined);
  await pickFixture(page, 'printed-recipe.jpg', () => chooseSource(page, 'Photo'));
  await expect(findText(page, /^Uploading/)).toBeVisible();
  await captureScreen(page, 'capture-uploading');
});

test('card scan', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna', { isPremium: true }));
  await ensureFlaggedLine(page);
  // A browser mirrors the preview of a camera that reports no direction.
  await page.addStyleTag({ content: 'video { transform: none !important }' });
  await setCameraFeed('handwritten-card.jpg');
  await chooseSource(page, 'Card scan');
  await expect(findButton(page, 'Take photo')).toBeEnabled();
  await captureScreen(page, 'camera');
  await takePhoto(page);
  await takePhoto(page);
  await captureScreen(page, 'camera-pages');
  await pressButton(page, 'Page 2');
  await captureScreen(page, 'camera-page-menu');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Done');

  await waitForDraft(page);
  await findButton(page, 'See original')
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'editor-flagged');
  await findButton(page, 'See original').first().click();
  await captureScreen(page, 'original-card');
  await page
    .getByRole('img', { name: /^Original, page/ })
    .last()
    .dblclick({ delay: 30 });
  await captureScreen(page, 'original-card-zoomed');
  await pressButton(page, 'Back');
  await findButton(page, 'Remove the card').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-original');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-unchecked-amounts');
});

test('illegible card', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna', { isPremium: true }));
  await scanPage(page, 'Card scan', 'faded-card.jpg');
  await waitForDraft(page);
  await captureScreen(page, 'editor-illegible');
  await pressButton(page, 'Read aloud');
  await expect(findButton(page, 'Record')).toBeVisible();
  await captureScreen(page, 'voice-read-aloud');
});

test('voice note', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna', { isPremium: true }));
  await chooseSource(page, 'Voice note');
  await expect(findButton(page, 'Record')).toBeVisible();
  await captureScreen(page, 'voice-ready');
  await pressButton(page, 'Record');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await captureScreen(page, '21-voice-note');
  await pressButton(page, 'Start over');
  await pressButton(page, 'Discard recording');
  await recordVoiceNote(page);
  await captureScreen(page, 'voice-playback');

  await pressButton(page, 'Use recording');
  await waitForDraft(page);
  await pressButton(page, 'The original voice note');
  await captureScreen(page, 'original-voice-note');
});

test('denied permissions', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna', { isPremium: true }));
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await chooseSource(page, 'Document scan');
  await expect(findButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'camera-denied');

  await pressButton(page, 'Close');
  await chooseSource(page, 'Voice note');
  await expect(findButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'microphone-denied');
});
