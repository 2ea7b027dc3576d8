import type { Person } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { formatName, formatFacts } from '@/lib/i18n/format';
import { BoardBadge } from './BoardBadge';

interface PersonLineProps {
  person: Person;
  /** Shown after their building. */
  details?: (string | null | false)[];
  size?: number;
  /** False inside something that is itself a button. */
  opensCard?: boolean;
  /** Cuts a long name, for rows of a fixed height. */
  oneLine?: boolean;
}

export function openNeighbour(id: string): void {
  router.push(`/neighbour/${id}`);
}

export function PersonLine({
  person,
  details = [],
  size = 40,
  opensCard = true,
  oneLine,
}: PersonLineProps): ReactNode {
  const line = (
    <Row gap="md">
      <Avatar person={person} size={size} />
      <Column grow>
        <Row gap="xs">
          <AppText kind="label" numberOfLines={oneLine ? 1 : undefined}>
            {formatName(person)}
          </AppText>
          <BoardBadge person={person} />
        </Row>
        <AppText kind="meta" color="faint">
          {formatFacts([person.buildingName, ...details])}
        </AppText>
      </Column>
    </Row>
  );
  if (!opensCard || !person.active) return <Column grow>{line}</Column>;
  return (
    <Tappable role="link" style={{ flex: 1 }} onPress={() => openNeighbour(person.id)}>
      {line}
    </Tappable>
  );
}
