import { overlaps, type Loan, type Offer, type TimeWindow } from '@estate/contract';
import { t } from 'i18next';
import { formatMoment, formatWindow } from '@/lib/time/format';
import { wallStretch, formatOfferTime } from './format';

/** A spot's other offers and their loans, as where a holiday overlaps a weekly offer. */
export interface RestOfSpot {
  offers: Offer[];
  loans: Loan[];
}

const listed = (loan: Loan): string => `• ${loan.borrower.displayName}: ${formatWindow(loan)}`;

/** What taking back this time of an offer would do to its loans, and what would still hold the spot then. */
export function formatConsequences(window: TimeWindow, loans: Loan[], rest: RestOfSpot): string {
  const isThen = (other: TimeWindow): boolean => overlaps(wallStretch(other), wallStretch(window));
  const holdsSpot = (loan: Loan): boolean => loan.status === 'confirmed' && isThen(loan);

  const own = loans.filter(holdsSpot);
  const cancelled = own.filter(({ started }) => !started).map(listed);
  const running = own
    .filter(({ started }) => started)
    .map(({ borrower, to }) =>
      t('offer.runningStays', { name: borrower.displayName, until: formatMoment(to) }),
    );
  const others = [
    ...rest.offers
      .filter((offer) => offer.status === 'open' && isThen(offer))
      .map((offer) => `• ${t('offer.otherOffer', { when: formatOfferTime(offer) })}`),
    ...rest.loans.filter(holdsSpot).map(listed),
  ];
  return [
    t(cancelled.length > 0 ? 'offer.cancels' : 'offer.cancelsNothing'),
    ...cancelled,
    ...running,
    ...(others.length > 0 ? ['', t('offer.othersStay'), ...others] : []),
  ].join('\n');
}
