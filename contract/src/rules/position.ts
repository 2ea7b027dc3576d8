import { asciiNumbers } from './digits';
import { dropInvisible } from './invisible';

export interface Position {
  lat: number;
  lng: number;
}

const DEGREES = String.raw`([+-]?\d{1,3}(?:[.,]\d+)?)\s*°?\s*`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}([NS])?\s*[,; ]\s*${DEGREES}([EW])?\)?$`, 'i');

/** Reads decimal degrees as map apps copy them: `52.2297, 21.0122` or `52,2297° N 21,0122° E`. */
export function parsePosition(typed: string): Position | null {
  const plain = asciiNumbers(dropInvisible(typed))
    .replace(/\u2212/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  const [, lat, northSouth, lng, eastWest] = PAIR.exec(plain) ?? [];
  // `52,2297` alone is one number, not two.
  if (!lat || !lng || /^[+-]?\d+,\d+$/.test(plain)) return null;
  const degrees = (value: string, side = ''): number =>
    Number(value.replace(',', '.')) * (/[sw]/i.test(side) ? -1 : 1);
  const position = { lat: degrees(lat, northSouth), lng: degrees(lng, eastWest) };
  return Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : null;
}

/** To about a metre, in a form that `parsePosition` reads. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

const EARTH_RADIUS = 6_371_000;
const RADIAN = Math.PI / 180;

/** As the crow flies. */
export function metresBetween(a: Position, b: Position): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIAN) / 2) ** 2;
  const chord =
    haversine(b.lat - a.lat) + Math.cos(a.lat * RADIAN) * Math.cos(b.lat * RADIAN) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** A Web Mercator view. `zoom` counts as in Google Maps: the world is 256 dp wide at 0, and each step doubles it. */
export interface Viewpoint {
  centre: Position;
  zoom: number;
}

/** In dp, to the right of and below the middle of a view. */
export interface PlanPoint {
  x: number;
  y: number;
}

/** Mercator puts the poles infinitely far away, so the plan ends here. */
const LAST_LATITUDE = 85;

const onPlan = (lat: number): number => Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, lat));
const northing = (lat: number): number => Math.asinh(Math.tan(onPlan(lat) * RADIAN));
const wrapped = (lng: number): number => lng - 360 * Math.round(lng / 360);
const dpPerRadian = (zoom: number): number => (256 * 2 ** zoom) / (2 * Math.PI);

export function project({ lat, lng }: Position, { centre, zoom }: Viewpoint): PlanPoint {
  return {
    x: wrapped(lng - centre.lng) * RADIAN * dpPerRadian(zoom),
    y: (northing(centre.lat) - northing(lat)) * dpPerRadian(zoom),
  };
}

export function unproject({ x, y }: PlanPoint, { centre, zoom }: Viewpoint): Position {
  return {
    lat: onPlan(Math.atan(Math.sinh(northing(centre.lat) - y / dpPerRadian(zoom))) / RADIAN),
    lng: wrapped(centre.lng + x / dpPerRadian(zoom) / RADIAN),
  };
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in `room` dp at the view's middle. */
export function distanceScale({ centre, zoom }: Viewpoint, room: number): { metres: number; length: number } {
  const metresPerDp = (EARTH_RADIUS * Math.cos(onPlan(centre.lat) * RADIAN)) / dpPerRadian(zoom);
  const most = room * metresPerDp;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { metres, length: metres / metresPerDp };
}

/** Pins too close to tell apart. It is drawn where its first pin is. */
export type Crowd<Pin> = [Pin, ...Pin[]];

const NEIGHBOURING_CELLS = [-1, 0, 1].flatMap((across) => [-1, 0, 1].map((down) => ({ across, down })));

/** Gathers pins so that squares of `size` dp around the crowds never overlap. Takes linear time. */
export function gatherCrowds<Pin extends Position>(
  pins: readonly Pin[],
  view: Viewpoint,
  size: number,
): Crowd<Pin>[] {
  // A cell is as large as a pin, so it holds at most one crowd.
  const cells = new Map<string, PlanPoint & { crowd: Crowd<Pin> }>();
  for (const pin of pins) {
    const { x, y } = project(pin, view);
    const [column, row] = [Math.floor(x / size), Math.floor(y / size)];
    const near = NEIGHBOURING_CELLS.map(({ across, down }) =>
      cells.get(`${column + across} ${row + down}`),
    ).find((other) => other && Math.abs(other.x - x) <= size && Math.abs(other.y - y) <= size);
    if (near) near.crowd.push(pin);
    else cells.set(`${column} ${row}`, { x, y, crowd: [pin] });
  }
  return Array.from(cells.values(), ({ crowd }) => crowd);
}
