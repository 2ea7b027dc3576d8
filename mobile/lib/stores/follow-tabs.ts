import { otherTabs } from '@/lib/device/other-tabs';

interface PersistedStore {
  persist: { getOptions(): { name?: string }; rehydrate(): unknown };
}

/** A store that is written whole must first take in what another tab has written. */
export function followOtherTabs({ persist }: PersistedStore): void {
  otherTabs.onWrite((key) => key === persist.getOptions().name && persist.rehydrate());
}
