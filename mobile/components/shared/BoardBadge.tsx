import type { Person } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';

export function BoardBadge({ person }: { person: Pick<Person, 'board'> }): ReactNode {
  const { t } = useTranslation();
  return person.board && <Tag label={t('neighbour.board')} accent="brand" />;
}
