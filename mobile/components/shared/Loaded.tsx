import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { hasCode } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';
import { formatFailure, OutdatedApp } from '@/lib/i18n/failures';
import { EmptyView } from './EmptyView';
import { Placeholder } from './Placeholder';

interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  /** False where the parent already has gutters. */
  inset?: boolean;
  children(data: Data): ReactNode;
}

function LoadFailure({ error, refetch }: Loadable<unknown>): ReactNode {
  const { t } = useTranslation();
  const action =
    error instanceof OutdatedApp
      ? { label: t('install.reload'), onPress: () => reloadAppAsync() }
      : { label: t('common.retry'), onPress: refetch };
  if (hasCode(error, 'not_found'))
    return <EmptyView icon={SearchX} title={formatFailure(error)} body={t('common.gone')} />;
  if (hasCode(error, 'offline'))
    return (
      <EmptyView
        icon={WifiOff}
        title={t('common.notSaved')}
        body={t('common.offlineEmpty')}
        action={action}
      />
    );
  return (
    <EmptyView
      icon={CircleAlert}
      title={t('common.loadFailed')}
      body={formatFailure(error)}
      action={action}
    />
  );
}

/** Loading, error, offline, or the data. A cached copy outranks any failure but the news that it is gone. */
export function Loaded<Data>({ query, inset, children }: LoadedProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined && !hasCode(error, 'not_found')) return children(data);
  return error ? <LoadFailure data={data} error={error} refetch={refetch} /> : <Placeholder inset={inset} />;
}
