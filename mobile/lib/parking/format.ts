import {
  formatMoney,
  type Currency,
  type Loan,
  type Offer,
  type ParkingRequest,
  type Interval,
  type TimeWindow,
  type WeeklyHours,
} from '@estate/contract';
import { t } from 'i18next';
import { isAhead, wall } from '@/lib/time/wall-clock';
import { formatDay, formatMoment, formatWeekday, formatWindow } from '@/lib/time/format';

export function formatEstatePrice(pricePerDayMinor: number | null, money: Currency): string {
  return pricePerDayMinor === null
    ? t('common.free')
    : t('offer.perDay', { price: formatMoney(pricePerDayMinor, money) });
}

const NAMED_DAYS = {
  '1234567': 'offer.everyDay',
  '12345': 'offer.weekdays',
  '67': 'offer.weekends',
} as const;

function formatWeekly({ days, start, end }: WeeklyHours): string {
  const named = NAMED_DAYS[days.join('') as keyof typeof NAMED_DAYS];
  return t('offer.weekly', {
    days: named ? t(named) : days.map((day) => formatWeekday(day)).join(', '),
    start,
    end,
  });
}

const isUnderWay = ({ from, to }: TimeWindow): boolean => !isAhead(from) && isAhead(to);

export function formatOfferTime(offer: Offer): string {
  if (offer.weekly) return formatWeekly(offer.weekly);
  return isUnderWay(offer) ? t('offer.until', { end: formatMoment(offer.to) }) : formatWindow(offer);
}

/** The dates between which a weekly offer holds. */
export function formatOfferDates(offer: Offer): string {
  const end = formatDay(offer.to);
  return isUnderWay(offer)
    ? t('offer.until', { end })
    : t('offer.between', { start: formatDay(offer.from), end });
}

/** For a guest, who may read it on another day, so it has dates in place of "Tomorrow". */
export function formatLoanForGuest(loan: Loan, estate: string): string {
  const [from, to] = [loan.from, loan.to].map((time) => wall(time).format(t('loan.shareWindowFormat')));
  return [
    t('loan.shareIntro', { label: loan.spotLabel, estate }),
    `${from} – ${to}`,
    loan.spot.location,
    loan.directions,
  ]
    .filter(Boolean)
    .join('\n');
}

export const wallStretch = ({ from, to }: TimeWindow): Interval => ({
  from: wall(from).valueOf(),
  to: wall(to).valueOf(),
});

export function formatRequestTarget({ spotLabel: label, extendsLoanId }: ParkingRequest): string {
  if (label === null) return t('parkingRequest.toAll');
  return t(extendsLoanId ? 'parkingRequest.moreTime' : 'parkingRequest.forSpot', { label });
}
