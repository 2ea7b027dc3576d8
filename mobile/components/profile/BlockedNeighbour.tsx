import { peopleApi, type Person } from '@estate/contract';
import type { ReactNode } from 'react';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { useWrite } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';

export function BlockedNeighbour({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const unblock = useWrite(peopleApi.unblock);
  return (
    <Card>
      <Row>
        <PersonLine person={person} />
      </Row>
      <ActionButton
        compact
        look="outlined"
        label={t('neighbour.unblock')}
        aria-label={t('profile.unblockName', { name: formatName(person) })}
        busy={unblock.pending}
        onPress={() => unblock.run({ id: person.id })}
      />
    </Card>
  );
}
