import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { VoteDetail } from '@/components/votes/VoteDetail';
import { VoteMenu } from '@/components/votes/VoteMenu';
import { useResident } from '@/hooks/useMe';
import { useVote } from '@/hooks/useVotes';
import { useTranslation } from '@/lib/i18n';

export default function VoteRoute(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useResident();
  const query = useVote(useLocalSearchParams<{ id: string }>().id);
  return (
    <StackScreen
      title={t('votes.one')}
      list="/votes"
      action={isAdmin && query.data && <VoteMenu vote={query.data} />}
    >
      <Loaded query={query}>{(vote) => <VoteDetail key={vote.id} vote={vote} />}</Loaded>
    </StackScreen>
  );
}
