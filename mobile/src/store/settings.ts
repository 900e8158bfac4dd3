import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Appearance } from '../theme';

interface Settings {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

/** Preferences that belong to the device, whoever is signed in. */
export const useSettings = create<Settings>()(
  persist(
    (set) => ({
      appearance: 'system',
      setAppearance: (appearance) => void set({ appearance }),
    }),
    { name: 'sternlight.settings', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
