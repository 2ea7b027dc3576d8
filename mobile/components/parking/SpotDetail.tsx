import { links, spotApi, type OwnSpot, type Person } from '@estate/contract';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { EmailPrompt } from '@/components/auth/EmailPrompt';
import { goBack } from '@/components/layout/Headers';
import { ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { formatSpotLabel } from '@/lib/parking/format';
import { confirm } from '@/lib/utils/confirm';
import { SpotFacts } from './SpotFacts';

const leave = (): void => goBack(links.myParking);

interface PeopleProps {
  spotId: string;
  role: 'owners' | 'trusted';
  people: Person[];
  onRemove?(person: Person): unknown;
}

function People({ spotId, role, people, onRemove }: PeopleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup label={t(`spot.${role}.title`)}>
      {people.map((person) => (
        <ListRow
          key={person.id}
          label={formatName(person)}
          leading={<Avatar person={person} size={32} />}
          trailing={
            onRemove && (
              <IconButton
                icon={X}
                size={16}
                label={t('spot.removePerson', { name: formatName(person) })}
                style={{ marginVertical: -8 }}
                onPress={() => onRemove(person)}
              />
            )
          }
        />
      ))}
      <ListRow
        icon={Plus}
        label={t(`spot.${role}.add`)}
        detail={t(`spot.${role}.hint`)}
        onPress={() => router.push({ pathname: '/parking/add-person', params: { id: spotId, role } })}
      />
    </ListGroup>
  );
}

export function SpotDetail({ spot }: { spot: OwnSpot }): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const removeOwner = useWrite(spotApi.removeOwner);
  const distrust = useWrite(spotApi.distrust);
  const release = useWrite(spotApi.release);
  const { id, label, owners } = spot;
  const removing = {
    title: t('spot.removeTitle', { label }),
    body: t('spot.removeBody'),
    ifNone: t('offer.cancelsNothing'),
    action: t('common.remove'),
    destructive: true,
  };

  async function askAndRemoveOwner({ id: userId, displayName: name }: Person): Promise<void> {
    const question = {
      title: t('spot.removeOwnerTitle', { name, label }),
      body: t('spot.removeOwnerBody'),
      action: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await removeOwner.run({ id, userId }, () => userId === user.id && leave());
  }

  return (
    <>
      <ScrollBody>
        <Card>
          <AppText kind="title">{formatSpotLabel(spot)}</AppText>
          <SpotFacts spot={spot} />
          <AppText color={spot.directions ? 'main' : 'faint'}>
            {spot.directions || t('spot.noDirections')}
          </AppText>
          <ActionButton
            compact
            look="outlined"
            icon={Pencil}
            label={t('spot.edit')}
            onPress={() => router.push({ pathname: '/parking/edit-spot', params: { id } })}
          />
        </Card>
        <EmailPrompt reason="parking" />
        <People
          spotId={id}
          role="owners"
          people={owners}
          onRemove={owners.length > 1 ? askAndRemoveOwner : undefined}
        />
        <People
          spotId={id}
          role="trusted"
          people={spot.trusted}
          onRemove={({ id: userId }) => distrust.run({ id, userId })}
        />
        <ListGroup>
          <ListRow
            destructive
            label={t('spot.remove')}
            onPress={() => release.ask(removing, { id }, leave)}
          />
        </ListGroup>
      </ScrollBody>
      <StickyBar>
        <ActionButton
          label={t('parking.offerSpot')}
          onPress={() => router.push({ pathname: '/parking/new-offer', params: { spotId: id } })}
        />
      </StickyBar>
    </>
  );
}
