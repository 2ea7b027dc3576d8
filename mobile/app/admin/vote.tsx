import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { VoteForm } from '@/components/votes/VoteForm';
import { useVote } from '@/hooks/useVotes';

export default function VoteEditorRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useVote(id);
  return (
    <StackScreen title={t(id ? 'votes.edit' : 'votes.create')} list="/admin/votes">
      {id ? <Loaded query={query}>{(vote) => <VoteForm vote={vote} />}</Loaded> : <VoteForm />}
    </StackScreen>
  );
}
