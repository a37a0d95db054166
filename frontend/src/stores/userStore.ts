import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const userStores: { hydrate: () => Promise<void> | void; reset: () => unknown }[] = [];

/** Creates a persisted store that is hydrated at startup and reset at sign-out. State must be JSON-serializable. */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  userStores.push({ hydrate: store.persist.rehydrate, reset: () => store.setState(initialState, true) });
  return store;
}

export async function hydrateUserStores(): Promise<void> {
  await Promise.all(userStores.map((store) => store.hydrate()));
}

export async function resetUserStores(): Promise<void> {
  await Promise.all(userStores.map((store) => store.reset()));
}
