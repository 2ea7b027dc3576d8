import type { Refusals } from '../endpoint';
import { limits } from '../limits';

export const parkingRefusals = {
  already_taken: [409, 'Already taken'],
  spot_claimed: [
    409,
    'A neighbour has already registered this spot. If you share it, ask them to add you. If yours is in another garage, name the garage. Otherwise ask an admin to release it',
  ],
  spot_label_fixed: [409, 'A different label is a different spot. Remove this one and offer the other'],
  own_spot: [409, 'You cannot borrow your own spot'],
  offer_closed: [409, 'This offer has ended or was withdrawn'],
  outside_offer: [409, 'The spot is not offered for all of that time'],
  already_have_spot: [409, 'You already have a spot for that time. If this is for another car, say so'],
  price_changed: [409, 'The price has changed. Check it, and ask again'],
  request_closed: [409, 'This request is no longer open'],
  loan_started: [409, 'This loan has started, so it cannot be cancelled'],
  loan_not_running: [409, 'This loan is not running now'],
  loan_not_finished: [409, 'This loan has not finished'],
  loan_over: [409, 'This loan is over'],
  too_many_spots: [409, `You can have at most ${limits.spotsPerMember} spots`],
  too_many_owners: [409, `A spot can have at most ${limits.ownersPerSpot} owners`],
  too_many_trusted: [409, `You can always accept at most ${limits.trustedPerSpot} neighbours`],
  last_owner: [409, 'A spot needs an owner. Remove the spot instead'],
  too_many_offers: [409, `You can have at most ${limits.openOffersPerMember} offers at a time`],
  too_many_requests: [409, `You can have at most ${limits.openRequestsPerMember} open requests`],
} as const satisfies Refusals;
