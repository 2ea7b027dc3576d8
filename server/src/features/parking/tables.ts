import type { Interval, Spot } from '@estate/contract';
import type { Flag, Versioned } from '../../platform/database/tables';

export interface SpotRow extends Versioned {
  id: string;
  estateId: string;
  /** The longest-standing of its `spotOwners`. */
  ownerId: string;
  label: string;
  labelKey: string;
  garage: string;
  garageKey: string;
  access: Spot['access'];
  /** Given up. The row stays for past loans, and the label is free to claim. */
  released: Flag;
  location: string;
  covered: Flag;
  charger: Flag;
  accessible: Flag;
  heightLimitCm: number | null;
  directions: string;
}

export interface WeeklyColumns {
  /** One bit for each weekday, Monday in bit 1. Null unless it is weekly. */
  weeklyDays: number | null;
  weeklyStart: string | null;
  weeklyEnd: string | null;
}

export interface OfferRow extends Interval, WeeklyColumns, Versioned {
  id: string;
  estateId: string;
  spotId: string;
  ownerId: string;
  pricePerDayMinor: number | null;
  shared: Flag;
  instant: Flag;
  renews: Flag;
  /** Made by "Lend my spot". Its owner never published it, so it ends with its loan. */
  forOneLoan: Flag;
  withdrawn: Flag;
  /** Only ever set on an offer that is not shared. */
  takenById: string | null;
  takenByLoanId: string | null;
}

export interface RequestRow extends Interval, WeeklyColumns {
  id: string;
  estateId: string;
  requesterId: string;
  offerId: string | null;
  note: string;
  /** `expired` follows from the time, and is not stored. */
  status: 'open' | 'fulfilled' | 'withdrawn' | 'declined';
  extendsLoanId: string | null;
  loanId: string | null;
  anotherCar: Flag;
  /** The most that its author has agreed to pay. */
  pricePerDayMinor: number | null;
  reached: number;
  /** When more owners are asked. A job for any other time is out of date. */
  nextWaveAt: number | null;
  /** An owner whose loan for it was cancelled. No one is asked again for their spots. */
  backedOutId: string | null;
}

export interface LoanRow extends Interval, Versioned {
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
  ownerPhone: string | null;
  /** Which of the spot's owners gave `ownerPhone`. */
  phoneOwnerId: string | null;
  borrowerPhone: string | null;
  /** As agreed, whatever becomes of the offer's. */
  pricePerDayMinor: number | null;
  anotherCar: Flag;
}

declare module '../../platform/database/tables' {
  interface Tables {
    spots: SpotRow;
    /** Everyone who owns a spot now. A released spot has none. */
    spotOwners: { spotId: string; userId: string; since: number };
    trustedBorrowers: { spotId: string; userId: string };
    /** Owners who have turned off requests that are open to all. */
    unaskedOwners: { userId: string };
    /** Who was asked, and when. A row with no request still counts towards the day's limit. */
    askedOwners: { id: string; requestId: string | null; userId: string; askedAt: number };
    proposals: { id: string; requestId: string; spotId: string; ownerId: string; pricePerDayMinor: number };
    offers: OfferRow;
    /** A weekly offer's days, worked out whenever its hours or dates change. */
    weeklyWindows: Interval & { offerId: string; date: string; skipped: Flag };
    parkingRequests: RequestRow;
    loans: LoanRow;
  }
}
