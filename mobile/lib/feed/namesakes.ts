import type { Member, NameEntry } from '@estate/contract';
import { t } from 'i18next';
import { formatMonth } from '@/lib/time/format';
import { wall } from '@/lib/time/wall-clock';

const formatDate = (time: string): string => wall(time).format(t('mentions.dateFormat'));

/** The first of these that differs for all of them is shown. A unit never is. */
const DISTINCTIONS: ((member: Member, at: number) => string)[] = [
  ({ joinedAt }) => t('mentions.joined', { month: formatMonth(joinedAt) }),
  ({ joinedAt }) => t('mentions.joinedOn', { day: formatDate(joinedAt) }),
  ({ joinedAt }, at) => t('mentions.joinedInTurn', { day: formatDate(joinedAt), turn: at + 1 }),
];

/** By id, what sets apart those who share both a name and a building. */
export function describeNamesakes(index: NameEntry<Member>[]): Map<string, string> {
  const alike = new Map<string, Member[]>();
  for (const { item, words } of index) {
    const key = `${item.buildingId} ${words.join('')}`;
    alike.set(key, [...(alike.get(key) ?? []), item]);
  }

  const notes = new Map<string, string>();
  for (const members of alike.values()) {
    if (members.length === 1) continue;
    members.sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt));
    const distinct = DISTINCTIONS.map((describe) => members.map(describe)).find(
      (texts) => new Set(texts).size === members.length,
    ) as string[];
    members.forEach(({ id }, at) => notes.set(id, distinct[at] as string));
  }
  return notes;
}
