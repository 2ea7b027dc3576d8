import { asciiDigits, splitAtTokens, type Segment, type Token } from '@estate/contract';
import { getLocales } from 'expo-localization';
import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js/min';

/** Some countries have shorter numbers, but those cannot be told from a gate code, a date or a price. */
const FEWEST_NATIONAL_DIGITS = 9;

/** Finds numbers that start with `+`, and those of the phone's own country. */
export function splitAtPhoneNumbers(text: string): Segment[] {
  const defaultCountry = (getLocales()[0].regionCode ?? undefined) as CountryCode | undefined;
  const tokens = findPhoneNumbersInText(text, { defaultCountry }).flatMap(
    ({ number, startsAt: start, endsAt }): Token | [] => {
      const written = text.slice(start, endsAt);
      const isInternational = /[+＋]/.test(written);
      // The country is only a guess, so a national number is dialled as it was written.
      const dialled = isInternational
        ? number.number
        : (/^[\d\s().-]+/.exec(asciiDigits(written))?.[0] ?? '').replace(/\D/g, '');
      if (!isInternational && dialled.length < FEWEST_NATIONAL_DIGITS) return [];
      const unbroken = written.replace(/ /g, '\u00a0');
      return { start, segment: { kind: 'link', text: unbroken, url: `tel:${dialled}` } };
    },
  );
  return splitAtTokens(text, tokens);
}
