import { splitAtPhoneNumbers } from '@/lib/device/phone-numbers';

export type PhoneFinder = typeof splitAtPhoneNumbers;

export function usePhoneFinder(needed: boolean): PhoneFinder | undefined {
  return needed ? splitAtPhoneNumbers : undefined;
}
