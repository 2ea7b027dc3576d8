import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { Zone } from '../src/platform/zone';

const zoneName = fc.constantFrom(
  'Europe/Warsaw',
  'America/St_Johns',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Etc/UTC',
);
const instant = fc
  .integer({ min: Date.parse('2027-01-01') / 900_000, max: Date.parse('2028-01-01') / 900_000 })
  .map((quarter) => quarter * 900_000);

test('the cached clock agrees with Luxon, and reads back what it writes', () => {
  fc.assert(
    fc.property(zoneName, instant, (name, at) => {
      const zone = Zone.named(name);
      const written = zone.format(at);
      expect(written).toBe(DateTime.fromMillis(at, { zone: name }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ"));
      expect(zone.parse(written)).toBe(at);
      expect(zone.format(zone.parse(written.slice(0, 16))).slice(0, 16)).toBe(written.slice(0, 16));
    }),
    { seed: 7, numRuns: 3000 },
  );
});
