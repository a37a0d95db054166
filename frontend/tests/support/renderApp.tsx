import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import type { SyncPage } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import { queryClient } from '@/api/queryClient';
import { createApp } from '@/createApp';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/types';
import type { Services } from '@/services/registry';
import { useSessionStore } from '@/stores/session';
import { useToastStore } from '@/stores/toast';
import { resetUserStores } from '@/stores/userStore';
import { requestSync } from '@/sync/engine';
import { buildSyncPage } from './factories';
import { createTestServices } from './services';

export const SYNC_PATH = /^\/sync/;

/** Answers the app's requests. A request without a handler fails, and an outbox entry then stays queued. */
export const apiMock = new AxiosMockAdapter(client.instance, { onNoMatch: 'throwException' });

// Retry and garbage collection timers would keep the Jest process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  apiMock.reset();
  apiMock.onGet(SYNC_PATH).reply(200, buildSyncPage());
  apiMock.onGet('/capture-jobs').reply(200, []);
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  onlineManager.setOnline(true);
  useToastStore.setState({ toast: null });
  await resetUserStores();
  await AsyncStorage.clear();
});

interface RenderAppOptions {
  /** What the server returns for every sync. */
  page?: Partial<SyncPage>;
  services?: Partial<Services>;
}

/** Renders the whole app, by default signed in as Anna, and waits for the first sync. */
export async function renderApp({ page, services }: RenderAppOptions = {}): Promise<Services> {
  if (page) apiMock.onGet(SYNC_PATH).reply(200, buildSyncPage(page));
  const testServices = createTestServices(services);
  const App = createApp(testServices);
  await renderAsync(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (useSessionStore.getState().session) await act(requestSync);
  return testServices;
}

export async function openScreen<Name extends keyof RootStackParamList>(name: Name, params?: RootStackParamList[Name]) {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

export async function setIsOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
