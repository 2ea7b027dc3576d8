import type { Interval } from '@estate/contract';
import type { Flag } from '../../platform/database/tables';

export interface SpotRow {
  id: string;
  estateId: string;
  ownerId: string;
  label: string;
  labelKey: string;
  /** Given up. The row stays for past loans, and the label is free to claim. */
  released: Flag;
  location: string;
  covered: Flag;
  charger: Flag;
  accessible: Flag;
  heightLimitCm: number | null;
  directions: string;
}

export interface OfferRow extends Interval {
  id: string;
  estateId: string;
  spotId: string;
  ownerId: string;
  pricePerDayMinor: number | null;
  shared: Flag;
  instant: Flag;
  /** One bit for each weekday, Monday in bit 1. Null unless the offer is weekly. */
  weeklyDays: number | null;
  weeklyStart: string | null;
  weeklyEnd: string | null;
  /** Made by "Lend my spot". Its owner never published it, so it ends with its loan. */
  forOneLoan: Flag;
  withdrawn: Flag;
  /** Only ever set on an offer that is not shared. */
  takenById: string | null;
}

export interface RequestRow extends Interval {
  id: string;
  estateId: string;
  requesterId: string;
  offerId: string | null;
  note: string;
  /** `expired` follows from the time, and is not stored. */
  status: 'open' | 'fulfilled' | 'withdrawn' | 'declined';
  extendsLoanId: string | null;
  loanId: string | null;
}

export interface LoanRow extends Interval {
  id: string;
  estateId: string;
  /** The claim whose time it takes up. That is its offer's spot, unless the label has since changed hands. */
  spotId: string;
  offerId: string;
  requestId: string;
  ownerId: string;
  borrowerId: string;
  cancelled: Flag;
  thanked: Flag;
  plate: string | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    spots: SpotRow;
    offers: OfferRow;
    /** A weekly offer's days, worked out once when it is made. */
    weeklyWindows: Interval & { offerId: string; date: string; skipped: Flag };
    parkingRequests: RequestRow;
    loans: LoanRow;
  }
}
