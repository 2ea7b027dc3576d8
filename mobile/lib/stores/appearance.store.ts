import { Appearance } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { forceColourScheme } from '@/lib/device/colour-scheme';
import { deviceStorage } from '@/lib/device/storage';
import { followOtherTabs } from './follow-tabs';

export type AppearanceChoice = 'system' | 'light' | 'dark';

interface AppearanceState {
  choice: AppearanceChoice;
  isSystemDark: boolean;
}

const readSystem = (): Pick<AppearanceState, 'isSystemDark'> => ({
  isSystemDark: Appearance.getColorScheme() === 'dark',
});

/** Belongs to the device, so it outlasts signing out. */
export const useAppearance = create<AppearanceState>()(
  persist((): AppearanceState => ({ choice: 'system', ...readSystem() }), {
    name: 'appearance',
    storage: createJSONStorage(() => deviceStorage),
    partialize: ({ choice }) => ({ choice }),
  }),
);

followOtherTabs(useAppearance);
Appearance.addChangeListener(() => useAppearance.setState(readSystem()));

useAppearance.subscribe(({ choice }, before) => {
  if (choice === before.choice) return;
  forceColourScheme(choice === 'system' ? null : choice);
  // A phone reports the forced scheme as its own, so it is read again.
  useAppearance.setState(readSystem());
});
