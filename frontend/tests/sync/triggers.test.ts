import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { registerServices } from '@/services/registry';
import { useSessionStore } from '@/stores/session';
import { startSync, stopSync, syncNow } from '@/sync/engine';
import { anna, buildRecipe } from '../support/factories';
import { annaSession, createTestServices } from '../support/services';
import { apiMock, editRecipe, listVisibleTitles, resetServerAndStorage } from './device';
import type { FakeServer } from './fakeServer';

const soup = buildRecipe({ title: 'Soup' });
let server: FakeServer;

function getLatestSocket() {
  return jest.mocked(WebSocket).mock.results.at(-1)?.value;
}

function returnToForeground() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
}

function regainConnection() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
}

beforeEach(async () => {
  jest.mocked(WebSocket).mockClear();
  registerServices(createTestServices({ apiBaseUrl: 'https://kinspoon.example' }));
  useSessionStore.setState({ session: annaSession });
  server = await resetServerAndStorage([soup]);
  startSync(anna.id);
  await syncNow();
});

afterEach(stopSync);

test('the socket is encrypted and sends the token as a message, not in its address', () => {
  getLatestSocket().onopen();
  expect(WebSocket).toHaveBeenCalledWith('wss://kinspoon.example/live');
  expect(getLatestSocket().send).toHaveBeenCalledWith(JSON.stringify({ token: annaSession.token }));
});

test.each([
  ['a socket message', () => getLatestSocket().onmessage()],
  ['returning to the foreground', returnToForeground],
  ['regaining a connection', regainConnection],
])('%s starts a sync', async (_name, fireTrigger) => {
  server.editAsMarco(soup.id, { title: 'Stew' });
  fireTrigger();
  await jest.advanceTimersByTimeAsync(0);
  expect(listVisibleTitles()).toEqual(['Stew']);
});

test('a queued edit is sent at once', async () => {
  await editRecipe(soup.id, { title: 'Stew' });
  await jest.advanceTimersByTimeAsync(0);
  expect(server.getRecipe(soup.id).content.title).toBe('Stew');
});

test('a burst of messages causes one pull', async () => {
  apiMock.resetHistory();
  for (let index = 0; index < 10; index++) getLatestSocket().onmessage();
  await jest.advanceTimersByTimeAsync(0);
  expect(apiMock.history.get).toHaveLength(1);
});

test('a closed socket reconnects', async () => {
  getLatestSocket().onclose();
  await jest.advanceTimersByTimeAsync(1000);
  expect(WebSocket).toHaveBeenCalledTimes(2);
});

test('stopSync cancels a scheduled reconnection', async () => {
  getLatestSocket().onclose();
  stopSync();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(WebSocket).toHaveBeenCalledTimes(1);
});

test('a socket that opens after stopSync does not send the token', () => {
  stopSync();
  getLatestSocket().onopen();
  expect(getLatestSocket().send).not.toHaveBeenCalled();
});

test('syncNow rejects when the server is unreachable', async () => {
  server.isReachable = false;
  await expect(syncNow()).rejects.toThrow('timeout exceeded');
});
