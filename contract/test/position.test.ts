import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  distanceScale,
  formatPosition,
  gatherCrowds,
  metresBetween,
  parsePosition,
  project,
  unproject,
} from '../src';

// Whole steps spread evenly, where `fc.double` would crowd around zero.
const within = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((steps) => steps / 1e6);
const anywhere = fc.record({ lat: within(90), lng: within(180) });
const inhabited = fc.record({ lat: within(80), lng: within(180) });
const view = fc.record({ centre: inhabited, zoom: fc.integer({ min: 10, max: 20 }) });
const onScreen = fc.record({ x: within(400), y: within(400) });

test('distances agree with known ones', () => {
  expect(metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 60, lng: 179.995 }, { lat: 60, lng: -179.995 })).toBeCloseTo(556, 0);
  expect(metresBetween({ lat: 52, lng: 21 }, { lat: -52, lng: -159 }) / 1000).toBeCloseTo(20_015, 0);
});

test('north is up and east is right, also across the date line', () => {
  const { x, y } = project({ lat: 0.001, lng: -179.999 }, { centre: { lat: 0, lng: 180 }, zoom: 15 });
  expect(x).toBeCloseTo(23.3, 1);
  expect(y).toBeCloseTo(-23.3, 1);
});

test('a pin is drawn where it was pressed', () => {
  fc.assert(
    fc.property(view, onScreen, (seen, pressed) => {
      const drawn = project(unproject(pressed, seen), seen);
      expect(drawn.x).toBeCloseTo(pressed.x, 3);
      expect(drawn.y).toBeCloseTo(pressed.y, 3);
    }),
  );
});

test('any position has a point, and any point a position that can be saved', () => {
  fc.assert(
    fc.property(anywhere, anywhere, fc.nat(20), onScreen, (centre, pin, zoom, pressed) => {
      const { x, y } = project(pin, { centre, zoom });
      expect(Number.isFinite(x + y)).toBe(true);
      const position = unproject(pressed, { centre, zoom });
      expect(metresBetween(parsePosition(formatPosition(position)), position)).toBeLessThan(1);
    }),
  );
});

test('the scale is a round distance that fits, and is true in every direction', () => {
  fc.assert(
    fc.property(view, within(3), (seen, angle) => {
      const { metres, length } = distanceScale(seen, 100);
      expect(metres.toExponential(3)).toMatch(/^[125]\.000e/);
      expect(length).toBeGreaterThanOrEqual(40);
      expect(length).toBeLessThanOrEqual(100);
      const end = unproject({ x: length * Math.cos(angle), y: length * Math.sin(angle) }, seen);
      expect(metresBetween(seen.centre, end) / metres).toBeCloseTo(1, 2);
    }),
  );
});

test('each pin is in one crowd, close to where that is drawn, and no crowds overlap', () => {
  fc.assert(
    fc.property(view, fc.array(onScreen, { maxLength: 40, size: 'max' }), (seen, points) => {
      const pins = points.map((point, id) => ({ id, ...unproject(point, seen) }));
      const crowds = gatherCrowds(pins, seen, 44);
      const apart = (a, b) => {
        const [from, to] = [project(a, seen), project(b, seen)];
        return Math.max(Math.abs(from.x - to.x), Math.abs(from.y - to.y)) > 44;
      };
      expect(crowds.flat().sort((a, b) => a.id - b.id)).toEqual(pins);
      expect(crowds.filter((crowd) => crowd.some((pin) => apart(pin, crowd[0])))).toEqual([]);
      expect(crowds.filter(([a], at) => crowds.slice(0, at).some(([b]) => !apart(a, b)))).toEqual([]);
    }),
  );
});
