import { unavailableBilling } from '@/services/billing';
import type { Services } from '@/services/registry';
import { deviceSharing } from '@/services/sharing';
import type { Session, TokenStore } from '@/services/tokenStore';
import { anna } from './factories';

export const annaSession: Session = {
  token: 'anna-token',
  expiresAt: '2999-01-01T00:00:00Z',
  userId: anna.id,
  needsDisplayName: false,
};

export function createTokenStore(initialSession: Session | null): TokenStore {
  let storedSession = initialSession;
  return {
    readSession: async () => storedSession,
    async writeSession(session) {
      storedSession = session;
    },
  };
}

const createAsyncMock = () => jest.fn(async () => undefined);

/** apiBaseUrl is empty, so API mocks match on the path alone. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiBaseUrl: '',
    billing: unavailableBilling,
    connectivity: { subscribe: () => jest.fn() },
    identity: {},
    incomingShares: { takeSharedText: () => null },
    mediaFiles: {
      findUri: (mediaKey) => `file:///media/${mediaKey}`,
      download: async (mediaKey) => `file:///media/${mediaKey}`,
      listKeys: async () => [],
      deleteFiles: createAsyncMock(),
    },
    sharing: { ...deviceSharing, shareJsonFile: createAsyncMock() },
    timerNotifications: {
      needsExactAlarmAccess: () => false,
      openExactAlarmSettings: createAsyncMock(),
      openSettings: createAsyncMock(),
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      schedule: createAsyncMock(),
      cancel: createAsyncMock(),
      cancelAll: createAsyncMock(),
      subscribeToTaps: () => jest.fn(),
    },
    tokenStore: createTokenStore(annaSession),
    uploads: {
      storeFile: async () => 'stored-file',
      sendFile: async () => ({ status: 201, body: JSON.stringify({ key: 'upload.jpg', media_type: 'image/jpeg' }) }),
      deleteFile: createAsyncMock(),
      deleteAllFiles: createAsyncMock(),
    },
    ...overrides,
  };
}
