import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { StackScreen } from '@/components/layout/StackScreen';
import { NewVoteForm, VoteForm } from '@/components/votes/VoteForms';
import { useVote } from '@/hooks/useVotes';
import { useTranslation } from '@/lib/i18n';

export default function VoteEditorRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useVote(id);
  return (
    <StackScreen title={t(id ? 'votes.edit' : 'votes.create')} list="/admin/votes">
      {id ? (
        <LoadedForEditing query={query}>{(vote) => <VoteForm vote={vote} />}</LoadedForEditing>
      ) : (
        <NewVoteForm />
      )}
    </StackScreen>
  );
}
