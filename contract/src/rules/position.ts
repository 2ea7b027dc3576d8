export interface Position {
  lat: number;
  lng: number;
}

const DEGREES = String.raw`([+-]?\d{1,3}(?:[.,]\d+)?)\s*°?\s*`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}([NS])?\s*[,; ]\s*${DEGREES}([EW])?\)?$`, 'i');

/** Reads decimal degrees as map apps copy them: `52.2297, 21.0122` or `52,2297° N 21,0122° E`. */
export function parsePosition(typed: string): Position | null {
  const [, lat, northSouth, lng, eastWest] =
    PAIR.exec(
      typed
        .replace(/\u2212/g, '-')
        .replace(/\s+/g, ' ')
        .trim(),
    ) ?? [];
  // `52,2297` alone is one number, not two.
  if (!lat || !lng || /^[+-]?\d+,\d+$/.test(typed.trim())) return null;
  const degrees = (value: string, side = ''): number =>
    Number(value.replace(',', '.')) * (/[sw]/i.test(side) ? -1 : 1);
  const position = { lat: degrees(lat, northSouth), lng: degrees(lng, eastWest) };
  return Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : null;
}
