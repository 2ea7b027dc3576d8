import { voteApi, type Vote } from '@estate/contract';
import { editCached, findListed, keyOf } from '@/lib/api/query-client';
import { useResource, useWrite, type Resource, type Write } from './useApi';

export function useVote(id = ''): Resource<typeof voteApi.get> {
  const seed = (): Vote | undefined => findListed(voteApi.list, id) ?? findListed(voteApi.listAll, id);
  return useResource(voteApi.get, { id }, { enabled: id !== '', seed });
}

type VoteChange = (typeof voteApi)['create' | 'patch' | 'remove' | 'castBallot'];

export function useVoteWrite<E extends VoteChange>(endpoint: E): Write<E> {
  return useWrite(endpoint, {
    // The ballot is gone as soon as it is cast, however long the refetch takes.
    onDone(vote) {
      if (vote) editCached(keyOf(voteApi.get, { id: vote.id }), () => vote);
    },
  });
}
