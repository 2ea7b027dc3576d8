import { peopleApi } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Directory } from '@/components/feed/Directory';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { useResource } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';

/** With `group`, that building or the board comes first. */
export default function DirectoryRoute(): ReactNode {
  const { t } = useTranslation();
  const { group } = useLocalSearchParams<{ group?: string }>();
  return (
    <StackScreen title={t('neighbour.directory')} list="/">
      <Loaded query={useResource(peopleApi.everyone, {})}>
        {({ items }) => <Directory members={items} firstGroup={group} />}
      </Loaded>
    </StackScreen>
  );
}
