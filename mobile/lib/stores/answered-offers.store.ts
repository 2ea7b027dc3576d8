import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/lib/device/storage';
import { followOtherTabs } from './follow-tabs';

type DeviceOffer = 'install' | 'notifications';

/** What the app offers only once, and has had an answer to. It belongs to the device, so it outlasts signing out. */
export const useAnsweredOffers = create<Partial<Record<DeviceOffer, true>>>()(
  persist(() => ({}), { name: 'answeredOffers', storage: createJSONStorage(() => deviceStorage) }),
);

followOtherTabs(useAnsweredOffers);

export function noteAnswer(offer: DeviceOffer): void {
  useAnsweredOffers.setState({ [offer]: true });
}
