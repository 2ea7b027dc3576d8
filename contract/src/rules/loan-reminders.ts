import { HOUR, MINUTE } from '../limits';

/** How long before each end of a loan its borrower is reminded, by the server and by their own phone. */
export const LOAN_REMINDERS = {
  from: { kind: 'parking_starts_soon', ahead: HOUR },
  to: { kind: 'parking_ends_soon', ahead: 30 * MINUTE },
} as const;
