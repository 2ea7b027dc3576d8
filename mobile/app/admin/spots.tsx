import { spotApi } from '@estate/contract';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useState, type ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { usePages, useWrite } from '@/hooks/useApi';
import { useDebounced } from '@/hooks/useDebounced';
import { useTranslation } from '@/lib/i18n';
import { formatSpotLabel } from '@/lib/parking/format';

export default function SpotClaimsRoute(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const claims = usePages(spotApi.claims, { search: useDebounced(search) }, { keepPrevious: true });
  const release = useWrite(spotApi.release);

  async function askAndRelease(id: string, label: string, name: string): Promise<void> {
    const question = {
      title: t('admin.releaseTitle', { label, name }),
      body: t('admin.releaseBody'),
      ifNone: t('offer.cancelsNothing'),
      action: t('admin.release'),
      destructive: true,
    };
    await release.ask(question, { id });
  }

  return (
    <StackScreen title={t('admin.spots')} list="/admin">
      <PagedList
        paged={claims}
        header={<SearchField label={t('admin.spotSearch')} value={search} onChangeText={setSearch} />}
        empty={<EmptyView icon={SquareParking} title={t('admin.noSpots')} />}
        renderItem={({ id, label, garage, owner: { displayName } }) => (
          <ListGroup>
            <ListRow
              label={formatSpotLabel({ label, garage })}
              detail={displayName}
              trailing={
                <ActionButton
                  compact
                  look="danger"
                  label={t('admin.release')}
                  onPress={() => askAndRelease(id, label, displayName)}
                />
              }
            />
          </ListGroup>
        )}
      />
    </StackScreen>
  );
}
