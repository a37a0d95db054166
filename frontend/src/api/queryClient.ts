import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, onlineManager, QueryClient } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { millisecondsInWeek } from 'date-fns/constants';
import { getErrorStatus } from './errors';

const MAX_RETRY_COUNT = 2;
/** Android cannot read an AsyncStorage row above about 2 MB. A UTF-16 code unit takes at most 3 bytes there. */
const MAX_PERSISTED_LENGTH = 500_000;

function shouldRetry(failureCount: number, error: unknown): boolean {
  const status = getErrorStatus(error);
  const isTransient = status === undefined || status >= 500;
  return isTransient && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT;
}

// The default scheduler reports isPending one task late, which lets a queued second tap repeat a mutation.
notifyManager.setScheduler(queueMicrotask);

// With networkMode "always", an offline request fails instead of pausing, so screens can show their offline state.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry, gcTime: millisecondsInWeek },
    mutations: { networkMode: 'always' },
  },
});

function serializeWithinLimit(persistedClient: PersistedClient): string {
  const json = JSON.stringify(persistedClient);
  if (json.length > MAX_PERSISTED_LENGTH) {
    throw new RangeError(`Query cache length ${json.length} exceeds MAX_PERSISTED_LENGTH ${MAX_PERSISTED_LENGTH}`);
  }
  return json;
}

/** Persists the queries that set meta.isPersisted, dropping the oldest until the rest fit in one row. */
export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queries',
    serialize: serializeWithinLimit,
    retry: removeOldestQuery,
  }),
  maxAge: millisecondsInWeek,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
  },
};
