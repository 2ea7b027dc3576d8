import { expect, test } from 'vitest';
import { translators } from '../../server/src/platform/translation';
import { formatTimeOfDay, formatTimeSpan } from '../src';

const reader = (language, clock) => ({ language, clock, t: translators[language] });
const plainly = (text) => text.replace(/\p{Cf}/gu, '').replace(/\s/g, ' ');

test.each(['en', 'ar'])('every half hour in %s is what Intl makes of it', (language) => {
  const intl = new Intl.DateTimeFormat(`${language}-u-nu-latn-hc-h12`, {
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  for (let minutes = 0; minutes < 24 * 60; minutes += 30) {
    const moment = new Date(minutes * 60_000);
    const time = moment.toISOString().slice(11, 16);
    expect(plainly(formatTimeOfDay(time, reader(language, '12h')))).toBe(plainly(intl.format(moment)));
    expect(formatTimeOfDay(time, reader(language, '24h'))).toBe(time);
  }
});

test.each([
  ['18:00', '19:00', '6:00–7:00 PM'],
  ['11:00', '12:00', '11:00 AM–12:00 PM'],
  ['23:00', '00:00', '11:00 PM–12:00 AM'],
  ['22:00', '21:00', '10:00 PM–9:00 PM'],
  ['06:00', '24:00', '6:00 AM–12:00 AM'],
])('%s to %s is %s on a 12-hour clock', (from, to, span) => {
  expect(plainly(formatTimeSpan(from, to, reader('en', '12h')))).toBe(span);
  expect(formatTimeSpan(from, to, reader('en', '24h'))).toBe(`${from}–${to}`);
});
