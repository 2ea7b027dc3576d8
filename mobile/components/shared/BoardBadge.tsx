import type { Person } from '@estate/contract';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Tag';
import { useTranslation } from '@/lib/i18n';

export function BoardBadge({ person }: { person: Pick<Person, 'board'> }): ReactNode {
  const { t } = useTranslation();
  return person.board && <Tag label={t('neighbour.board')} accent="brand" />;
}
