import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactNode } from 'react';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { useParkingRequests } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { RequestCard } from './RequestCard';

/** Requests for one's own spot, which wait for an answer, stand above those that are open to all. */
export function RequestsTab({ top }: { top: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const received = useParkingRequests({ box: 'received' });
  const { items, query } = useParkingRequests({ box: 'all' });
  return (
    <PagedList
      paged={{ items: [...received.items, ...items], query }}
      header={top}
      empty={<EmptyView icon={HandHelping} title={t('parking.noRequests')} />}
      renderItem={(request) => <RequestCard request={request} />}
    />
  );
}
