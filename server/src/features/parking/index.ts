import { loanApi, offerApi, parkingRequestApi, spotApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { eraseParking, leaveParking, partWays, sweepParking } from './departure';
import { describeLender, setLender } from './lender';
import { cancelLoan, editLoan, endEarly, reportOccupied, thankOwner } from './loan-changes';
import { accept } from './loan-create';
import { endLoansLater } from './loan-ending';
import { getLoan, isLentBetween, listLoans } from './loan-reads';
import { remindOfLoan } from './loan-reminders';
import { nameOfSpot } from './notices';
import { editOffer, shortenOffer, skipDay, withdrawOffer } from './offer-changes';
import { createOffer } from './offer-create';
import { getOffer, listDays, listOffers, listWeeks } from './offer-reads';
import { findOffer, lendersOf } from './offer-rows';
import { remindOfWeeklyEnd, renewWeeklyOffer } from './offer-weeks';
import { acceptProposal, dropProposal, lendMySpot, propose } from './request-answers';
import { declineRequest, withdrawRequest } from './request-closing';
import { askForMore, createRequest } from './request-create';
import { getRequest, listRequests } from './request-reads';
import { askMoreOwners } from './request-waves';
import { askForNextWeek } from './request-weeks';
import { editSpot, registerSpot } from './spot-changes';
import { addOwner, distrust, removeOwner, trust } from './spot-people';
import { getOwnSpot, listClaims, listOwnSpots } from './spot-reads';
import { releaseSpot } from './spot-release';
import { summarise } from './summary';

export const parking: Feature = {
  routes: [
    route(spotApi.mine, listOwnSpots),
    route(spotApi.register, registerSpot),
    route(spotApi.get, (ctx, { id }) => getOwnSpot(ctx, id)),
    route(spotApi.edit, editSpot),
    route(spotApi.release, releaseSpot),
    route(spotApi.addOwner, addOwner),
    route(spotApi.removeOwner, removeOwner),
    route(spotApi.trust, trust),
    route(spotApi.distrust, distrust),
    route(spotApi.claims, listClaims),
    route(spotApi.lender, describeLender),
    route(spotApi.setLender, setLender),

    route(offerApi.summary, summarise),
    route(offerApi.list, listOffers),
    route(offerApi.create, createOffer),
    route(offerApi.get, getOffer),
    route(offerApi.edit, editOffer),
    route(offerApi.accept, accept),
    route(offerApi.withdraw, withdrawOffer),
    route(offerApi.shorten, shortenOffer),
    route(offerApi.days, (ctx, { id }) => listDays(ctx, id)),
    route(offerApi.skipDay, skipDay),
    route(offerApi.weeks, listWeeks),

    route(parkingRequestApi.list, listRequests),
    route(parkingRequestApi.create, createRequest),
    route(parkingRequestApi.get, (ctx, { id }) => getRequest(ctx, id)),
    route(parkingRequestApi.withdraw, (ctx, { id }) => withdrawRequest(ctx, id)),
    route(parkingRequestApi.decline, (ctx, { id }) =>
      declineRequest(ctx, id).then(() => getRequest(ctx, id)),
    ),
    route(parkingRequestApi.lend, lendMySpot),
    route(parkingRequestApi.propose, propose),
    route(parkingRequestApi.acceptProposal, (ctx, { id }) => acceptProposal(ctx, id)),
    route(parkingRequestApi.dropProposal, (ctx, { id }) => dropProposal(ctx, id)),

    route(loanApi.list, listLoans),
    route(loanApi.get, (ctx, { id }) => getLoan(ctx, id)),
    route(loanApi.edit, editLoan),
    route(loanApi.cancel, cancelLoan),
    route(loanApi.endEarly, (ctx, { id }) => endEarly(ctx, id)),
    route(loanApi.askForMore, askForMore),
    route(loanApi.reportOccupied, (ctx, { id }) => reportOccupied(ctx, id)),
    route(loanApi.thank, (ctx, { id }) => thankOwner(ctx, id)),
  ],

  jobs: [remindOfLoan, remindOfWeeklyEnd, renewWeeklyOffer, askMoreOwners, askForNextWeek, endLoansLater],

  chatSubjects: {
    parkingOffer: {
      async describe(ctx, id) {
        const offer = await findOffer(ctx, id);
        if (!offer) return undefined;
        const isOwner = (await lendersOf(ctx, offer)).includes(ctx.userId);
        return { title: await nameOfSpot(ctx, offer.spotId), ownerId: isOwner ? ctx.userId : offer.ownerId };
      },
      outlastsBlock: isLentBetween,
    },
  },

  onBlock: partWays,
  onDeparture: leaveParking,
  onErasure: eraseParking,
  sweep: sweepParking,
};
