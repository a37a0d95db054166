import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { navigationRef } from '@/navigation/navigationRef';
import { usePendingUploadsStore } from '@/stores/uploads';
import { buildDraft } from '../domain/editor/formFixtures';
import { mockRecorder, requestRecordingPermissionsAsync } from '../support/audioMock';
import { buildProfile, buildRecipe } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp, setIsOnline } from '../support/renderApp';
import { createTestServices } from '../support/services';
import { mockTakePicture } from './cameraMock';
import { buildJob } from './jobFixtures';

jest.mock('expo-camera', () => jest.requireActual('./cameraMock'));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}));

function renderPremiumApp() {
  const uploads = { ...createTestServices().uploads, storeFile: async (uri: string) => uri };
  return renderApp({
    page: { profile: buildProfile({ premium_until: '2999-01-01T00:00:00Z' }) },
    services: { uploads },
  });
}

function expectQueuedFiles(fileNames: string[]) {
  return waitFor(() => expect(usePendingUploadsStore.getState().uploads).toMatchObject([{ fileNames }]));
}

describe('the capture sheet', () => {
  test('disables every source but Manual while offline', async () => {
    await renderPremiumApp();
    await setIsOnline(false);
    await pressButton('New recipe');
    expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(6);
    expect(screen.getByLabelText('Manual')).toBeEnabled();
  });

  test.each([
    ['Photo', requestMediaLibraryPermissionsAsync, 'Photo access is off'],
    ['Card scan', Camera.requestCameraPermissionsAsync, 'Camera access is off'],
    ['Voice note', requestRecordingPermissionsAsync, 'Microphone access is off'],
  ])('explains a denied permission for %s', async (source, requestPermission, title) => {
    (requestPermission as jest.Mock).mockResolvedValueOnce({ granted: false });
    await renderPremiumApp();
    await pressButton('New recipe');
    await pressButton(source);
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
  });

  test('refuses a video that is too long', async () => {
    (launchImageLibraryAsync as jest.Mock).mockResolvedValueOnce({ assets: [{ uri: 'long.mp4', duration: 960_000 }] });
    await renderPremiumApp();
    await pressButton('New recipe');
    await pressButton('Video');
    expect(await screen.findByText(/longer than 15 minutes/)).toBeOnTheScreen();
  });
});

test.each([
  ['Apple Pie https://example.com/pie', 'Recipe link'],
  ['Toast\n1 slice bread', 'Recipe text'],
])('puts the shared text %j in the field %j', async (sharedText, label) => {
  await renderApp({ services: { incomingShares: { takeSharedText: jest.fn().mockReturnValueOnce(sharedText) } } });
  expect(await screen.findByLabelText(label)).toHaveProp('value', sharedText);
});

describe('a finished draft', () => {
  const draft = buildDraft();
  const recipe = buildRecipe();
  let finishJob: () => void;

  beforeEach(async () => {
    const doneJob = buildJob({ status: 'done', result_recipe_id: draft.id, draft_title: 'Apple Pie' });
    const jobCompletion = new Promise<void>((resolve) => (finishJob = resolve));
    apiMock.onPost('/capture-jobs').reply(201, buildJob());
    apiMock.onGet('/capture-jobs/job').reply(() => jobCompletion.then(() => [200, doneJob]));
    apiMock.onGet(`/recipes/${draft.id}`).reply(200, draft);
    await renderApp({ page: { recipes: [recipe] } });
    await openScreen('LinkCapture', { sharedText: 'example.com/pie' });
    await fireEventAsync(screen.getByLabelText('Recipe link'), 'submitEditing');
    await screen.findByLabelText('Capture progress');
  });

  test('opens in the Editor from the Library', async () => {
    finishJob();
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(draft.content.title);
  });

  test('is offered in a toast on another screen', async () => {
    await openScreen('RecipeDetail', { recipeId: recipe.id });
    finishJob();
    expect(await screen.findByText('Your draft is ready')).toBeOnTheScreen();
  });

  test('does not interrupt an edit', async () => {
    await openScreen('Editor', { mode: 'new' });
    finishJob();
    await screen.findByText('Apple Pie', { includeHiddenElements: true });
    expect(navigationRef.getCurrentRoute()?.params).toEqual({ mode: 'new' });
  });
});

describe('a failed capture', () => {
  beforeEach(async () => {
    apiMock.onGet('/capture-jobs').reply(200, [buildJob({ status: 'failed', error: 'No recipe found at this link' })]);
    await renderApp();
  });

  test('can be retried', async () => {
    apiMock.onPost('/capture-jobs/job/retry').reply(200, buildJob());
    await pressButton('Try again');
    expect(await screen.findByLabelText('Capture progress')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    apiMock.onDelete('/capture-jobs/job').reply(204);
    await pressButton('Remove capture');
    await screen.findByText('Remove this capture?');
    await pressButton('Remove capture');
    await waitFor(() => expect(screen.queryByText(/No recipe found/, { includeHiddenElements: true })).toBeNull());
  });
});

describe('the camera', () => {
  async function scanCard(...uris: string[]) {
    await renderPremiumApp();
    await openScreen('CameraCapture', { kind: 'card' });
    for (const uri of uris) await takePhoto(uri);
  }

  async function takePhoto(uri: string) {
    mockTakePicture.mockResolvedValueOnce({ uri });
    await pressButton('Take photo');
  }

  test('stops at 4 pages for a card', async () => {
    await scanCard('a', 'b', 'c', 'd');
    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });

  test('uploads the pages in their new order', async () => {
    await scanCard('back', 'front');
    await pressButton('Page 2');
    await pressButton('Move earlier');
    await pressButton('Done');
    await expectQueuedFiles(['front', 'back']);
  });

  test('replaces a retaken page in place', async () => {
    await scanCard('blurred', 'back');
    await pressButton('Page 1');
    await pressButton('Retake');
    await takePhoto('sharp');
    await pressButton('Done');
    await expectQueuedFiles(['sharp', 'back']);
  });
});

describe('the voice recorder', () => {
  beforeEach(async () => {
    await renderPremiumApp();
    await openScreen('VoiceCapture', {});
    await pressButton('Record');
    await screen.findByText('2:14');
  });

  test('finishes by itself at 10 minutes', async () => {
    mockRecorder.getStatus.mockReturnValueOnce({ isRecording: true, durationMillis: 599_900, metering: -30 });
    expect(await screen.findByLabelText('Use recording')).toBeOnTheScreen();
  });

  test('shows a pause caused by a phone call', async () => {
    mockRecorder.pause();
    expect(await screen.findByText('Paused')).toBeOnTheScreen();
  });

  test('stays paused when the system resumes the recorder', async () => {
    await pressButton('Pause');
    mockRecorder.record();
    await waitFor(() => expect(mockRecorder.getStatus().isRecording).toBe(false));
  });

  test('asks before a recording is dropped', async () => {
    await pressButton('Pause');
    await pressButton('Close');
    expect(await screen.findByText('Discard this recording?')).toBeOnTheScreen();
  });

  test('queues a recording that was finished offline', async () => {
    await setIsOnline(false);
    await pressButton('Finish');
    await pressButton('Use recording');
    await expectQueuedFiles([mockRecorder.uri]);
  });
});
