import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { forceColourScheme } from '@/lib/device/colour-scheme';
import { deviceStorage } from '@/lib/device/storage';

export type AppearanceChoice = 'system' | 'light' | 'dark';

/** Belongs to the device, so it outlasts signing out. */
export const useAppearance = create<{ choice: AppearanceChoice }>()(
  persist((): { choice: AppearanceChoice } => ({ choice: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

useAppearance.subscribe(({ choice }) => forceColourScheme(choice === 'system' ? null : choice));
