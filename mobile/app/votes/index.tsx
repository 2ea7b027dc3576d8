import { voteApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { VoteList } from '@/components/votes/VoteList';
import { usePages } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';

export default function VotesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('votes.title')} list="/estate">
      <VoteList paged={usePages(voteApi.list, {})} emptyBody={t('votes.emptyBody')} />
    </StackScreen>
  );
}
