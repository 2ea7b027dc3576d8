import { DAY, limits, loanApi, offerApi, parkingRequestApi, spotApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { askForMore, createRequest, declineRequest, withdrawRequest } from './asking';
import { accept, lendMySpot } from './lending';
import { cancelLoan, endEarly, setPlate, thankOwner } from './loan-changes';
import { getLoan, listLoans } from './loans';
import { labelOf, remindOfLoan, remindOfWeeklyEnd } from './notices';
import { createOffer } from './offering';
import { getOffer, listOffers } from './offers';
import { getRequest, listRequests } from './requests';
import { findOffer, isLentBetween } from './rows';
import { editSpot, listClaims, listOwnSpots } from './spots';
import { summarise } from './summary';
import {
  clearOut,
  declineBetween,
  listDays,
  releaseSpot,
  shortenOffer,
  skipDay,
  withdrawOffer,
} from './taking-back';

export const parking: Feature = {
  routes: [
    route(spotApi.mine, listOwnSpots),
    route(spotApi.edit, editSpot),
    route(spotApi.release, (ctx, { id }) => releaseSpot(ctx, id)),
    route(spotApi.claims, listClaims),

    route(offerApi.summary, summarise),
    route(offerApi.list, listOffers),
    route(offerApi.create, createOffer),
    route(offerApi.get, getOffer),
    route(offerApi.accept, accept),
    route(offerApi.withdraw, (ctx, { id }) => withdrawOffer(ctx, id)),
    route(offerApi.shorten, shortenOffer),
    route(offerApi.days, (ctx, { id }) => listDays(ctx, id)),
    route(offerApi.skipDay, skipDay),

    route(parkingRequestApi.list, listRequests),
    route(parkingRequestApi.create, createRequest),
    route(parkingRequestApi.get, (ctx, { id }) => getRequest(ctx, id)),
    route(parkingRequestApi.withdraw, (ctx, { id }) => withdrawRequest(ctx, id)),
    route(parkingRequestApi.decline, (ctx, { id }) => declineRequest(ctx, id)),
    route(parkingRequestApi.lend, lendMySpot),

    route(loanApi.list, listLoans),
    route(loanApi.get, (ctx, { id }) => getLoan(ctx, id)),
    route(loanApi.setPlate, setPlate),
    route(loanApi.cancel, (ctx, { id }) => cancelLoan(ctx, id)),
    route(loanApi.endEarly, (ctx, { id }) => endEarly(ctx, id)),
    route(loanApi.askForMore, askForMore),
    route(loanApi.thank, (ctx, { id }) => thankOwner(ctx, id)),
  ],

  jobs: [remindOfLoan, remindOfWeeklyEnd],

  chatSubjects: {
    parkingOffer: {
      async describe(ctx, id) {
        const offer = await findOffer(ctx, id);
        return offer && { title: await labelOf(ctx, offer), ownerId: offer.ownerId };
      },
      outlastsBlock: isLentBetween,
    },
  },

  onBlock: declineBetween,
  onDeparture: clearOut,

  async onErasure({ db }, userId) {
    await db.updateTable('loans').set({ plate: null }).where('borrowerId', '=', userId).execute();
    await db.updateTable('parkingRequests').set({ note: '' }).where('requesterId', '=', userId).execute();
    await db
      .updateTable('spots')
      .set({ location: '', directions: '' })
      .where('ownerId', '=', userId)
      .execute();
    await db
      .deleteFrom('notifications')
      .where('actorId', '=', userId)
      .where('kind', '=', 'parking_request_fits')
      .execute();
  },

  async sweep({ db, now }) {
    await db
      .updateTable('loans')
      .set({ plate: null })
      .where('plate', 'is not', null)
      .where('to', '<=', now - limits.plateDays * DAY)
      .execute();
  },
};
