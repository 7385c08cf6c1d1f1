import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The skin tone that the emoji picker applies. */
export const useSkinToneStore = create(
  persist(() => ({ skinTone: 0 }), {
    name: 'skinTone',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
