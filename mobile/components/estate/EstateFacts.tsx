import type { EstateOverview } from '@estate/contract';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/building';
import Layers from 'lucide-react-native/icons/layers';
import BallotBox from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { Column } from '@/components/ui/Flex';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { LinkedText } from '@/components/mentions/LinkedText';
import { AppText } from '@/components/ui/AppText';
import { useResident } from '@/hooks/useMe';
import { phaseNameOf } from '@/lib/estate/format';
import { useTranslation } from '@/lib/i18n';

export function EstateFacts({ overview }: { overview: EstateOverview }): ReactNode {
  const { t } = useTranslation();
  const { name, address, phases, buildings, contacts } = overview;
  const { buildingId } = useResident().membership;
  return (
    <ScrollBody>
      <Column gap="xs">
        <AppText kind="title">{name}</AppText>
        {address ? (
          <AppText selectable color="second">
            {address}
          </AppText>
        ) : null}
      </Column>
      <ListGroup>
        <ListRow
          icon={BallotBox}
          label={t('votes.title')}
          detail={t('estate.votesDetail')}
          onPress={() => router.push('/votes')}
        />
      </ListGroup>
      <ListGroup label={t('estate.phases')}>
        {phases.map((phase) => (
          <ListRow key={phase.id} icon={Layers} label={phase.name} detail={phase.description} />
        ))}
      </ListGroup>
      <ListGroup label={t('estate.buildings')}>
        {buildings.map((building) => (
          <ListRow
            key={building.id}
            icon={House}
            label={building.name}
            detail={phaseNameOf(building, phases)}
            trailing={building.id === buildingId && <Tag label={t('estate.yourBuilding')} accent="brand" />}
          />
        ))}
      </ListGroup>
      <ListGroup label={t('estate.administration')}>
        <Column padding="lg">
          {contacts ? (
            <LinkedText rich={contacts} selectable />
          ) : (
            <AppText color="faint">{t('estate.noContacts')}</AppText>
          )}
        </Column>
      </ListGroup>
    </ScrollBody>
  );
}
