import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hours, lend, neighbours } from './support/parking';
import { startServer } from './support/server';

const server = await startServer();

const terms = fc.record({
  price: fc.constantFrom(null, null, 300, 500),
  instant: fc.boolean(),
  // Where the offer ends, and a second one of the same spot takes over.
  until: fc.constantFrom(12, 16, 20, 20),
  laterPrice: fc.constantFrom(null, 400),
  lent: fc.constantFrom(true, false, false),
});

test.each([1, 2])('small pages of a search follow the ranking of all its offers (seed %i)', async (seed) => {
  const { estate, jan, ola } = await neighbours(server);
  for (const [at, { price, instant, until, laterPrice, lent }] of fc
    .sample(terms, { seed, numRuns: 24 })
    .entries()) {
    const owner = await estate.add(`Owner ${at}`);
    const offerFor = (window, pricePerDayMinor) =>
      owner.post('/parking/offers', {
        spotLabel: `S-${at}`,
        shared: true,
        instant: instant && !lent,
        pricePerDayMinor,
        ...window,
      });
    const offer = await offerFor(hours(8, until), price);
    if (until < 20) await offerFor(hours(until, 20), laterPrice);
    if (lent) await lend(owner, offer, ola, { ...hours(10, 11), anotherCar: true });
  }

  for (const window of [hours(9, 18), hours(13, 15), hours(18, 22)]) {
    const whole = await jan.get('/parking/offers', { ...window, limit: 50 });
    const paged = [];
    for (let cursor; cursor !== null;) {
      const page = await jan.get('/parking/offers', { ...window, limit: 1, ...(cursor && { cursor }) });
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(whole.items.length).toBeGreaterThanOrEqual(24);
    expect(paged).toEqual(whole.items);
  }
});
