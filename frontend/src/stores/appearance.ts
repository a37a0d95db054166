import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface AppearanceState {
  appearance: Appearance;
}

/** A device setting: it is not erased at sign-out. */
export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: 'system' }), {
    name: 'appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
