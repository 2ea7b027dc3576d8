import { formatMoney, type Currency, type Person } from '@estate/contract';
import { t } from 'i18next';
import { currentLocale, isolate } from './locale';

export const formatAmount = (minor: number, money: Currency): string =>
  formatMoney(minor, money, currentLocale());

export function formatNumber(value: number, minimumFractionDigits = 0): string {
  return new Intl.NumberFormat(currentLocale(), { minimumFractionDigits }).format(value);
}

export function formatName({
  displayName,
  deleted,
}: Pick<Person, 'displayName'> & { deleted?: boolean }): string {
  return deleted ? t('common.formerResident') : displayName;
}

/** Separate facts on one line, such as a building and an age. Those that are missing are left out. */
export const formatFacts = (facts: (string | false | null | undefined)[]): string =>
  facts.flatMap((fact) => (fact ? isolate(fact) : [])).join(' · ');

export const formatList = (items: string[]): string => items.join(t('common.listSeparator'));
