import { voteApi } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { VoteList } from '@/components/votes/VoteList';
import { usePages } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';

export default function AdminVotesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('votes.title')} list="/admin">
      <VoteList paged={usePages(voteApi.listAll, {})} emptyBody={t('votes.emptyForAdmins')} />
      <StickyBar>
        <ActionButton label={t('votes.create')} onPress={() => router.push('/admin/vote')} />
      </StickyBar>
    </StackScreen>
  );
}
