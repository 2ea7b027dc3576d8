import { splitAtPhoneNumbers } from '@/lib/device/phone-numbers';
import { spotEditSchema, spotValues } from '@/lib/parking/spot-form';
import { typedWholeNumber } from '@/lib/utils/form-schemas';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'ar-EG', regionCode: 'EG' }] }));

test('a whole number may be typed in Arabic or Persian digits', () => {
  expect(['١٤', ' ۳۰'].map((typed) => typedWholeNumber.parse(typed))).toEqual([14, 30]);
});

test.each(['٢٫١', '٢،١٠ م', '٢١٠ سم', '2,10 m'])('a height of %s is 210 cm', (height) => {
  expect(spotEditSchema.parse({ spot: { ...spotValues(), height } }).heightLimitCm).toBe(210);
});

test('a phone number in Arabic digits can be dialled', () => {
  expect(splitAtPhoneNumbers('٠١٠٠١٢٣٤٥٦٧')).toEqual([
    { kind: 'link', text: '٠١٠٠١٢٣٤٥٦٧', url: 'tel:01001234567' },
  ]);
});
