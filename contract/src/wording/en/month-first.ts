/** Laid over the English catalogue for the variants that put the month before the day. */
export const MONTH_FIRST_LOCALES = /^en-(US|CA|PH)\b/;

export const monthFirst = {
  time: { dayFormat: 'ddd, MMM D', dayWithYearFormat: 'ddd, MMM D, YYYY' },
  mentions: { dateFormat: 'MMM D, YYYY' },
};
