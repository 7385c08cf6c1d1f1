import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The Unicode modifier that the emoji picker applies. It is empty for the default tone. */
export const useSkinToneStore = create(
  persist(() => ({ modifier: '' }), {
    name: 'skinTone',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
