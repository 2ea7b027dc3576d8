import {
  type Currency,
  type Estate,
  type Loan,
  type Offer,
  type ParkingRequest,
  type Spot,
  type TimeWindow,
  type WeeklyHours,
} from '@estate/contract';
import { t } from 'i18next';
import { formatList, formatAmount } from '@/lib/i18n/format';
import { formatClock, formatDay, formatMoment, formatWeekday, formatWindow } from '@/lib/time/format';
import { isAhead, toWallTime, wall } from '@/lib/time/wall-clock';

export function formatDayPrice(pricePerDayMinor: number | null, money: Currency): string {
  return pricePerDayMinor === null
    ? t('common.free')
    : t('offer.perDay', { price: formatAmount(pricePerDayMinor, money) });
}

export function formatTotal(totalMinor: number, pricePerDayMinor: number, money: Currency): string {
  return t('offer.total', {
    total: formatAmount(totalMinor, money),
    price: formatAmount(pricePerDayMinor, money),
  });
}

export function formatSpotLabel({ label, garage }: Pick<Spot, 'label' | 'garage'>): string {
  return garage ? t('spot.inGarage', { label, garage }) : label;
}

const NAMED_DAYS = {
  '1234567': 'offer.everyDay',
  '12345': 'offer.weekdays',
  '67': 'offer.weekends',
} as const;

export function formatWeekly({ days, ...hours }: WeeklyHours): string {
  const [start, end] = [formatClock(hours.start), formatClock(hours.end)];
  const [only] = days;
  if (only && days.length === 1)
    return t('offer.everyWeek', { day: formatWeekday(only, 'long'), start, end });
  const named = NAMED_DAYS[days.join('') as keyof typeof NAMED_DAYS];
  return t('offer.weekly', {
    days: named ? t(named) : formatList(days.map((day) => formatWeekday(day))),
    start,
    end,
  });
}

const isUnderWay = ({ from, to }: TimeWindow): boolean => !isAhead(from) && isAhead(to);

export function formatOfferTime(offer: Offer): string {
  if (offer.weekly) return formatWeekly(offer.weekly);
  return isUnderWay(offer) ? t('offer.until', { end: formatMoment(offer.to) }) : formatWindow(offer);
}

/** The dates between which a weekly offer or a standing loan holds. */
export function formatDates(span: TimeWindow): string {
  // One that ends at midnight has the day before as its last.
  const end = formatDay(toWallTime(wall(span.to).subtract(1, 'minute')));
  return isUnderWay(span)
    ? t('offer.until', { end })
    : t('time.between', { start: formatDay(span.from), end });
}

export function formatRequestTime(asked: ParkingRequest): string {
  return asked.weekly ? formatWeekly(asked.weekly) : formatWindow(asked);
}

export const formatDate = (date: string): string => wall(date).format(t('time.dayFormat'));

/** For someone who may read it on another day, so it has dates in place of "Tomorrow". */
export function formatDatedWindow({ from, to }: TimeWindow): string {
  const dated = (time: string): string =>
    t('time.moment', { day: formatDate(time), clock: formatClock(time) });
  return t('time.between', { start: dated(from), end: dated(to) });
}

export function formatLoanForGuest(loan: Loan, { name, address, lat, lng }: Estate): string {
  const { spot } = loan;
  return [
    t('loan.shareIntro', { label: formatSpotLabel(spot), estate: name }),
    formatDatedWindow(loan),
    spot.location,
    spot.access && t(`spot.accessFacts.${spot.access}`),
    loan.directions,
    address,
    `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function formatRequestTarget({ spotLabel: label, extendsLoanId }: ParkingRequest): string {
  if (label === null) return t('parkingRequest.toAll');
  return t(extendsLoanId ? 'parkingRequest.moreTime' : 'parkingRequest.forSpot', { label });
}
