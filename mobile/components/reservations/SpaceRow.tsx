import type { Space } from '@estate/contract';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { formatTerms } from '@/lib/reservations/format';
import { SpaceDisc } from './SpaceDisc';

interface SpaceRowProps {
  space: Space;
  /** A second line, under the hours. */
  note?: string | null;
  onPress(): void;
}

export function SpaceRow({ space, note, onPress }: SpaceRowProps): ReactNode {
  return (
    <ListGroup>
      <ListRow
        label={space.name}
        detail={[formatTerms(space), note].filter(Boolean).join('\n')}
        leading={<SpaceDisc kind={space.kind} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
