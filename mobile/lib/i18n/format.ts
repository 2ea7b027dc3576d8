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
export function formatFacts(facts: (string | false | null | undefined)[]): string {
  const given = facts.flatMap((fact) => fact || []);
  // A lone fact keeps its own direction, or a long one would be cut at its start.
  return (given.length > 1 ? given.map(isolate) : given).join(' · ');
}

export const formatList = (items: string[]): string => items.join(t('common.listSeparator'));
