import { placeApi, type PlaceCategory } from '@estate/contract';
import type { Cast } from './residents';
import type { Stage } from './stage';

const PLACES: { name: string; category: PlaceCategory; lat: number; lng: number; stars: number[] }[] = [
  { name: 'Corner Crust Bakery', category: 'shop', lat: 52.1949, lng: 21.0321, stars: [5, 5, 4, 5, 5] },
  { name: 'Linden Family Clinic', category: 'clinic', lat: 52.1958, lng: 21.0372, stars: [4, 5, 3, 4] },
  { name: 'Green Basket Grocer', category: 'shop', lat: 52.1917, lng: 21.0375, stars: [4, 3, 4] },
  { name: 'Little Acorns Nursery', category: 'school', lat: 52.1912, lng: 21.0309, stars: [5, 4] },
  { name: 'Millpond Primary School', category: 'school', lat: 52.1976, lng: 21.0333, stars: [4, 4, 5] },
  { name: 'Parcel lockers', category: 'other', lat: 52.1936, lng: 21.0386, stars: [] },
  { name: 'Night Owl Pharmacy', category: 'clinic', lat: 52.1959, lng: 21.0376, stars: [3] },
  { name: 'Dog run by the stream', category: 'other', lat: 52.1896, lng: 21.0349, stars: [5, 4, 4] },
];

export async function samplePlaces(stage: Stage, cast: Cast): Promise<void> {
  const raters = [cast.ola, cast.soren, cast.anna, cast.lucja, cast.tomas];
  stage.rewind({ days: 30 });
  for (const [at, { stars: given, ...place }] of PLACES.entries()) {
    const { id } = await (at % 2 === 0 ? cast.anna : cast.jiri).call(placeApi.create, place);
    for (const [rater, stars] of given.entries()) await raters[rater]?.call(placeApi.rate, { id, stars });
  }
}
