import { links, type Vote } from '@estate/contract';
import { router } from 'expo-router';
import BallotBox from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { Card } from '@/components/ui/Card';
import type { Paged } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';
import { VoteSummary } from './VoteSummary';

export function VoteList({ paged, emptyBody }: { paged: Paged<Vote>; emptyBody: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      paged={paged}
      empty={<EmptyView icon={BallotBox} title={t('votes.empty')} body={emptyBody} />}
      renderItem={(vote) => (
        <Card testID="vote" onPress={() => router.push(links.vote(vote.id))}>
          <VoteSummary vote={vote} size="strong" />
        </Card>
      )}
    />
  );
}
