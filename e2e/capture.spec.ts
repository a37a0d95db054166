import type { CaptureJob, CoverState, Recipe } from '../frontend/src/api/generated';
import { fillField, findButton, findText, pressButton } from './support/actions';
import { callApi, createUser, type User } from './support/api';
import {
  captureLink,
  chooseSource,
  EXTRACTION_TIMEOUT_MS,
  fakeDeviceOptions,
  findField,
  pickFixture,
  recordVoiceNote,
  saveDraft,
  scanPage,
  waitForDraft,
  waitForSavedRecipe,
} from './support/capture';
import { expect, test } from './support/test';

test.use(fakeDeviceOptions);

const twoCupsOfFlour = expect.objectContaining({ quantity: 2, unit: 'cup', name: expect.stringContaining('flour') });

/** Polls faster than the app does, since a cover can be ready before the draft opens. */
async function readFirstCoverState(user: User): Promise<CoverState> {
  const readDraftId = async () => (await callApi<CaptureJob[]>(user, 'GET', '/capture-jobs'))[0]?.result_recipe_id;
  await expect.poll(readDraftId, { intervals: [50], timeout: EXTRACTION_TIMEOUT_MS }).toBeTruthy();
  return (await callApi<Recipe>(user, 'GET', `/recipes/${await readDraftId()}`)).cover.state;
}

test('acceptance check 2: a link opens as a draft whose cover is generating, then ready', async ({ openApp }) => {
  const user = await createUser('Anna');
  const page = await openApp(user);
  const [firstCoverState] = await Promise.all([readFirstCoverState(user), captureLink(page, 'banana-bread')]);
  await waitForDraft(page);

  await expect(findField(page, 'Title')).toHaveValue('Banana Bread');
  await expect(findField(page, 'Ingredient 1 name')).toHaveValue('bananas');
  await expect(findField(page, 'Step 1 text')).toHaveValue(/\w/);
  expect(firstCoverState).toBe('generating');
  await expect(page.getByRole('img', { name: 'Cover of Banana Bread' }).last()).toBeVisible({
    timeout: EXTRACTION_TIMEOUT_MS,
  });
});

test('an edited draft from a link survives a restart and is saved', async ({ openApp }) => {
  const user = await createUser('Anna');
  const page = await openApp(user);
  await captureLink(page, 'lentil-soup');
  await waitForDraft(page);
  await fillField(page, 'Recipe from', 'Grandma Rosa');
  await page.waitForFunction(() => localStorage.getItem('editor-autosave')?.includes('Grandma Rosa'));
  await page.reload();
  await pressButton(page, 'Review draft, Red Lentil Soup');
  await saveDraft(page);

  expect(await waitForSavedRecipe(user)).toMatchObject({
    source_kind: 'link',
    content: { title: 'Red Lentil Soup', original_author: 'Grandma Rosa' },
  });
});

test('a link without a recipe offers manual entry', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna'));
  await captureLink(page, 'about');
  await expect(findText(page, 'No recipe found at this link')).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
  await pressButton(page, 'Enter manually');

  await expect(findField(page, 'Title')).toHaveValue('');
});

test('a pasted recipe is saved', async ({ openApp }) => {
  const user = await createUser('Anna');
  const page = await openApp(user);
  await chooseSource(page, 'Manual');
  await pressButton(page, 'Paste a recipe');
  await fillField(page, 'Recipe text', 'Scones\n\n2 cups flour\n1 cup cream\n\nStir together and bake for 15 minutes.');
  await pressButton(page, 'Get the recipe');
  await saveDraft(page);

  expect((await waitForSavedRecipe(user)).content.ingredients).toContainEqual(twoCupsOfFlour);
});

test('a photo whose upload is interrupted by a restart is saved', async ({ openApp }) => {
  const user = await createUser('Anna');
  const page = await openApp(user);
  await page.route('**/media', (route) => route.abort());
  await pickFixture(page, 'printed-recipe.jpg', () => chooseSource(page, 'Photo'));
  await expect(findText(page, 'Upload paused')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');
  await saveDraft(page);

  expect((await waitForSavedRecipe(user)).content.ingredients).toContainEqual(twoCupsOfFlour);
});

for (const [source, fileName] of [
  ['Card scan', 'handwritten-card.jpg'],
  ['Document scan', 'printed-recipe.jpg'],
] as const) {
  test(`${source} of ${fileName} is saved with its original`, async ({ openApp }) => {
    const user = await createUser('Anna', { isPremium: true });
    const page = await openApp(user);
    await scanPage(page, source, fileName);
    await saveDraft(page);

    const recipe = await waitForSavedRecipe(user);
    expect(recipe.content.ingredients).toContainEqual(twoCupsOfFlour);
    expect(recipe.original_media).toHaveLength(1);
  });
}

test('a voice note is saved and can be played', async ({ openApp }) => {
  const user = await createUser('Anna', { isPremium: true });
  const page = await openApp(user);
  await chooseSource(page, 'Voice note');
  await recordVoiceNote(page);
  await pressButton(page, 'Use recording');
  await saveDraft(page);
  expect((await waitForSavedRecipe(user)).content.ingredients).toContainEqual(twoCupsOfFlour);

  await pressButton(page, 'The original voice note');
  await pressButton(page, 'Play');
  await expect(findButton(page, 'Pause playback')).toBeVisible();
});

test('a video is saved', async ({ openApp }) => {
  const user = await createUser('Anna', { isPremium: true });
  const page = await openApp(user);
  await pickFixture(page, 'cooking-video.webm', () => chooseSource(page, 'Video'));
  await saveDraft(page);

  expect((await waitForSavedRecipe(user)).content.ingredients).toContainEqual(
    expect.objectContaining({ quantity: 6, name: 'carrots' }),
  );
});

test('an illegible card is read aloud into the same draft', async ({ openApp }) => {
  const user = await createUser('Anna', { isPremium: true });
  const page = await openApp(user);
  await scanPage(page, 'Card scan', 'faded-card.jpg');
  await waitForDraft(page);
  await fillField(page, 'Title', 'Sunday Cake');
  await pressButton(page, 'Read aloud');
  await recordVoiceNote(page);
  await pressButton(page, 'Use recording');
  await expect(findField(page, 'Ingredient 2 name')).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
  await saveDraft(page);

  const recipe = await waitForSavedRecipe(user);
  expect(recipe.content).toMatchObject({ title: 'Sunday Cake', ingredients: expect.arrayContaining([twoCupsOfFlour]) });
  expect(recipe.original_media).toHaveLength(2);
});
