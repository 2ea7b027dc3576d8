import { type Currency } from '@estate/contract';
import { t } from 'i18next';
import { formatAmount } from '@/lib/i18n/format';

/** What the form offers. The API takes any other short text too. */
export const listingCategories = [
  'furniture',
  'home',
  'electronics',
  'kids',
  'clothes',
  'sport',
  'books',
  'garden',
  'other',
] as const;

export function formatCategory(category: string): string {
  const known = listingCategories.find((each) => each === category);
  return known ? t(`market.categories.${known}`) : category;
}

export function formatListingPrice(priceMinor: number, money: Currency): string {
  return priceMinor === 0 ? t('common.free') : formatAmount(priceMinor, money);
}
