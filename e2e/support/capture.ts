import { copyFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { LaunchOptions, Locator, Page } from '@playwright/test';
import type { Recipe, SyncPage } from '../../frontend/src/api/generated';
import { fillField, findButton, pressButton } from './actions';
import { callApi, type User } from './api';
import { launchOptions } from './baseConfig';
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

/** Saves a draft, and confirms the save if the extractor flagged an amount. */
export async function saveDraft(page: Page): Promise<void> {
  await waitForDraft(page);
  await pressButton(page, 'Save');
  await findButton(page, /^(Save anyway|Edit recipe)$/).waitFor();
  if (await findButton(page, 'Save anyway').isVisible()) await pressButton(page, 'Save anyway');
}

/** Waits until the user's only recipe has reached revisionNumber on the server. */
export async function waitForSavedRecipe(user: User, revisionNumber = 1): Promise<Recipe> {
  const readRecipe = async () => (await callApi<SyncPage>(user, 'GET', '/sync')).recipes[0];
  await expect.poll(async () => (await readRecipe())?.current_revision).toBe(revisionNumber);
  return (await readRecipe())!;
}

/** Chromium reads this file whenever the camera starts. A JPEG is a valid MJPEG stream of one frame. */
const CAMERA_FEED_PATH = path.join(tmpdir(), `kinspoon-camera-${process.env.TEST_PARALLEL_INDEX}.mjpeg`);

/** Replaces the camera and the microphone with fixtures and grants access to both. */
export const fakeDeviceOptions: { launchOptions: LaunchOptions } = {
  launchOptions: {
    ...launchOptions,
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`,
      `--use-file-for-fake-audio-capture=${getFixturePath('voice-note.wav')}%noloop`,
    ],
  },
};

export async function setCameraFeed(fileName: string): Promise<void> {
  await copyFile(getFixturePath(fileName), CAMERA_FEED_PATH);
}

export async function takePhoto(page: Page): Promise<void> {
  // In a browser, expo-camera reports that it is ready before the first frame has arrived.
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
  await pressButton(page, 'Take photo');
}

export async function scanPage(page: Page, source: 'Card scan' | 'Document scan', fileName: string): Promise<void> {
  await setCameraFeed(fileName);
  await chooseSource(page, source);
  await takePhoto(page);
  await pressButton(page, 'Done');
}

/** Records until the 13 seconds of voice-note.wav have played. */
export async function recordVoiceNote(page: Page): Promise<void> {
  await pressButton(page, 'Record');
  await expect(page.getByRole('timer')).toHaveText(/^0:(1[3-9]|[2-5]\d)$/, { timeout: EXTRACTION_TIMEOUT_MS });
  await pressButton(page, 'Finish');
}
