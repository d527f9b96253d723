import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Choices that belong to this phone, not to the account. */
export const usePreferences = create(
  persist(
    (set) => ({
      /** @type {'system' | 'light' | 'dark'} */
      appearance: 'system',
      /** A language code, or 'system' to follow the phone. */
      language: 'system',
      selectedChildId: null,
      setAppearance: (appearance) => set({ appearance }),
      setLanguage: (language) => set({ language }),
      selectChild: (selectedChildId) => set({ selectedChildId }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function useArePreferencesLoaded() {
  const { onFinishHydration, hasHydrated } = usePreferences.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}
