import { act, cleanupAsync, fireEventAsync, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform, Vibration } from 'react-native';
import * as TextModule from '@/components/common/Text';
import { deviceTimerNotifications } from '@/services/timerNotifications';
import appConfig from '../../app.json';
import { setAppState } from '../support/appState';
import { mockPlayer } from '../support/audioMock';
import { buildRecipe, buildStep } from '../support/factories';
import * as notifications from '../support/notificationsMock';
import { openScreen, pressButton, renderApp } from '../support/renderApp';

jest.mock('expo-notifications', () => jest.requireActual('../support/notificationsMock'));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

const steps = ['Steep for 5 minutes.', 'Boil for 1 minute.'].map((text) => buildStep({ text }));
const recipe = buildRecipe({ title: 'Chai', steps });

const listRequests = () => [...notifications.pendingRequests.values()];
const advanceSeconds = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const launchApp = () =>
  renderApp({ page: { recipes: [recipe] }, services: { timerNotifications: deviceTimerNotifications } });

async function startStepTimer(buttonName = 'Start 1 min timer: Boil') {
  await openScreen('RecipeDetail', { recipeId: recipe.id });
  await pressButton(buttonName);
}

/** As on a phone, the clock advances in the background but no timeout runs. */
async function suspendApp(seconds: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  notifications.pendingRequests.clear();
  notifications.setIsPermitted(true);
  await launchApp();
});

test('acceptance check 10: a 1-minute timer leaves a notification for 60 seconds later in the background', async () => {
  await startStepTimer();
  const startedAt = Date.now();
  await suspendApp(30);
  expect(listRequests()).toMatchObject([
    {
      content: { title: "Boil: time's up", body: 'Chai, step 2', sound: 'timer_chime.wav' },
      trigger: { type: 'date', date: expect.closeTo(startedAt + 60_000, -3), channelId: 'timers' },
    },
  ]);
});

test('only Android creates the channel, with the chime as its sound', async () => {
  await startStepTimer();
  const androidCall = ['timers', expect.objectContaining({ sound: 'timer_chime.wav' })];
  expect(notifications.setNotificationChannelAsync.mock.lastCall).toEqual(Platform.select({ android: androidCall }));
});

test('a 5-minute timer shows 3:00 after 2 minutes in another app, and has one notification', async () => {
  await startStepTimer('Start 5 min timer: Steep');
  await suspendApp(120);
  await setAppState('active');
  expect(await screen.findByText('3:00')).toBeOnTheScreen();
  expect(listRequests()).toHaveLength(1);
});

test.each(['Pause Boil', 'Cancel Boil'])('"%s" withdraws the notification', async (buttonName) => {
  await startStepTimer();
  await pressButton('Show all timers');
  await pressButton(buttonName);
  expect(listRequests()).toEqual([]);
});

test('adding a minute moves the notification', async () => {
  await startStepTimer();
  const startedAt = Date.now();
  await pressButton('Show all timers');
  await pressButton('Add a minute to Boil');
  expect(listRequests()).toMatchObject([{ trigger: { date: expect.closeTo(startedAt + 120_000, -3) } }]);
});

test('with notifications denied, a timer rings and vibrates until it is dismissed', async () => {
  notifications.setIsPermitted(false);
  await startStepTimer();
  await advanceSeconds(60);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  expect(mockPlayer.pause).not.toHaveBeenCalled();
  await pressButton('Dismiss');
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});

test('a timer still finishes on screen when its chime cannot play', async () => {
  mockPlayer.play.mockImplementationOnce(() => {
    throw new Error('Audio session activation failed');
  });
  await startStepTimer();
  await advanceSeconds(60);
  expect(await screen.findByText("Time's up")).toBeOnTheScreen();
});

test('allowing notifications in the system settings schedules the running timer', async () => {
  notifications.setIsPermitted(false);
  await startStepTimer();
  await openScreen('Tabs', { screen: 'Settings' });
  await pressButton('Timer alerts, Off');
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await suspendApp(5);
  notifications.setIsPermitted(true);
  await setAppState('active');
  expect(listRequests()).toHaveLength(1);
});

test('tapping a notification opens its step', async () => {
  await startStepTimer();
  await suspendApp(90);
  await setAppState('active');
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;
  await act(async () => listener({ notification: { request: listRequests()[0] } }));
  expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
});

test('tapping a notification hides the sheet of the previous screen', async () => {
  await startStepTimer();
  await pressButton('Add to cart');
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;
  await act(async () => listener({ notification: { request: listRequests()[0] } }));
  expect(screen.queryByText('Uncheck what you already have at home.')).toBeNull();
  expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
});

test('tapping a notification opens its step from a cold start', async () => {
  await startStepTimer();
  await cleanupAsync();
  notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: listRequests()[0] } });
  await launchApp();
  expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
});

test('an ad-hoc timer runs beside a step timer', async () => {
  await startStepTimer();
  await pressButton('Cook');
  await pressButton('New timer');
  await fireEventAsync.changeText(screen.getByLabelText('Name (optional)'), 'Toast');
  await pressButton('3 min');
  await pressButton('Start timer');
  expect(screen.getByText('2 timers running')).toBeOnTheScreen();
  expect(screen.getByLabelText('Toast, Chai, 3:00 left')).toBeOnTheScreen();
});

test('a running timer re-renders only its own row', async () => {
  await startStepTimer();
  for (const name of ['Pause Boil', 'Cook', 'Start 5 min timer']) await pressButton(name);
  await advanceSeconds(1);
  // Every component with visible content renders a Text, so its calls show what rendered again.
  const renderText = jest.spyOn(TextModule, 'Text');
  await advanceSeconds(1);
  const renderedTexts = new Set(
    renderText.mock.calls.map(([{ children }]) => String(children).replace(/^4:\d\d$/, 'countdown')),
  );
  renderText.mockRestore();
  expect([...renderedTexts]).toEqual(['Steep', 'Chai', 'countdown']);
});

if (Platform.OS === 'android') {
  test('the exact alarm permission is declared', () => {
    expect(appConfig.expo.android.permissions).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  });

  test('Android 12 offers its exact alarm settings with the first timer only', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    await startStepTimer();
    await pressButton('Open settings');
    await pressButton('Start 5 min timer: Steep');
    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', expect.anything());
    expect(screen.queryByText('Let timers ring on time')).toBeNull();
  });
}
