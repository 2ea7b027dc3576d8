import type { EstateOverview } from '@estate/contract';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { phaseNameOf } from '@/lib/estate/format';
import { useTranslation } from '@/lib/i18n';

const open = (path: string) => (): void => router.push(path);

/** The long list of buildings comes last, so that every way to add something is on the first screen. */
export function StructureMenu({
  overview: { phases, buildings, contacts },
}: {
  overview: EstateOverview;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <ListGroup label={t('estate.title')}>
        <ListRow icon={Pencil} label={t('estate.editDetails')} onPress={open('/admin/details')} />
        <ListRow
          icon={contacts ? Pencil : Plus}
          label={t(contacts ? 'estate.editContacts' : 'estate.addContacts')}
          onPress={open('/admin/contacts')}
        />
      </ListGroup>
      <ListGroup label={t('estate.phases')}>
        <ListRow icon={Plus} label={t('estate.addPhase')} onPress={open('/admin/phase')} />
        {phases.map(({ id, name }) => (
          <ListRow key={id} label={name} onPress={open(`/admin/phase?id=${id}`)} />
        ))}
      </ListGroup>
      <ListGroup label={t('estate.buildings')}>
        <ListRow icon={Plus} label={t('estate.addBuildings')} onPress={open('/admin/building')} />
        {buildings.map((building) => (
          <ListRow
            key={building.id}
            label={building.name}
            detail={phaseNameOf(building, phases)}
            onPress={open(`/admin/building?id=${building.id}`)}
          />
        ))}
      </ListGroup>
    </ScrollBody>
  );
}
