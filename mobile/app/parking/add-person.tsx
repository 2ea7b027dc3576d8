import { links, spotApi, type Member } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { goBack } from '@/components/layout/Headers';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { useWrite } from '@/hooks/useApi';
import { useMemberSearch } from '@/hooks/useMembers';
import { useOwnSpot } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';

const MOST_SHOWN = 20;

/** Picks a co-owner of a spot, or with `role=trusted` a neighbour to always accept. */
export default function AddPersonRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, ...params } = useLocalSearchParams<{ id: string; role?: string }>();
  const role = params.role === 'trusted' ? 'trusted' : 'owners';
  const [typed, setTyped] = useState('');
  const { query, find } = useMemberSearch();
  const spot = useOwnSpot(id).data;
  // An owner does not borrow the spot, so is left out of both lists.
  const listed = spot ? [...spot.owners, ...spot[role]] : [];
  const add = useWrite(role === 'trusted' ? spotApi.trust : spotApi.addOwner);

  async function pick({ id: userId, displayName: name }: Member): Promise<void> {
    const question = {
      title: t(`spot.${role}.question`, { name }),
      body: t(`spot.${role}.hint`),
      action: t('spot.addPerson'),
    };
    if (await confirm(question)) await add.run({ id, userId }, () => goBack(links.spot(id)));
  }

  return (
    <StackScreen title={t(`spot.${role}.add`)} list={links.spot(id)}>
      <ScrollBody>
        <SearchField label={t('spot.findNeighbour')} value={typed} onChangeText={setTyped} />
        <Loaded query={query} inset={false}>
          {() => (
            <ListGroup>
              {find(typed, MOST_SHOWN)
                .filter((member) => !listed.some((person) => person.id === member.id))
                .map((member) => (
                  <ListRow
                    key={member.id}
                    label={member.displayName}
                    detail={member.buildingName}
                    leading={<Avatar person={member} />}
                    onPress={() => pick(member)}
                  />
                ))}
            </ListGroup>
          )}
        </Loaded>
      </ScrollBody>
    </StackScreen>
  );
}
