import { useEffect } from 'react';
import { create } from 'zustand';
import { downloadScript } from '@/lib/scripts/download';
import type { PhoneFinder } from './usePhoneFinder';

const useLoaded = create<{ finder?: PhoneFinder }>(() => ({}));

/** The world's numbering plans load only once a text may hold a number. Until then, or offline, it stays plain. */
export function usePhoneFinder(needed: boolean): PhoneFinder | undefined {
  const finder = useLoaded((loaded) => (needed ? loaded.finder : undefined));
  useEffect(() => {
    if (!needed || finder) return;
    downloadScript(() => import('@/lib/device/phone-numbers')).then(
      ({ splitAtPhoneNumbers }) => useLoaded.setState({ finder: splitAtPhoneNumbers }),
      () => {},
    );
  }, [needed, finder]);
  return finder;
}
