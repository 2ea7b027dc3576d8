import { voteApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { announceVote, notifyOfVote } from './announcing';
import { castBallot } from './ballots';
import { eraseVoter } from './erasure';
import { createVote, editVote, removeVote } from './managing';
import { getVote, listVotes } from './reading';

export const votes: Feature = {
  routes: [
    route(voteApi.list, (ctx, paging) => listVotes(ctx, paging, { withDrafts: false })),
    route(voteApi.get, (ctx, { id }) => getVote(ctx, id)),
    route(voteApi.castBallot, castBallot),
    route(voteApi.listAll, (ctx, paging) => listVotes(ctx, paging, { withDrafts: true })),
    route(voteApi.create, createVote),
    route(voteApi.edit, editVote),
    route(voteApi.patch, editVote),
    route(voteApi.remove, removeVote),
  ],

  jobs: [announceVote, notifyOfVote],

  onErasure: eraseVoter,
};
