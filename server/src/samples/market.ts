import { listingApi, type ListingStatus, type Sent } from '@estate/contract';
import { drawings } from './market-drawings';
import type { Cast } from './residents';
import type { Stage } from './stage';

interface SampleListing extends Omit<Sent<typeof listingApi.create>, 'photoUrls'> {
  seller: keyof Cast;
  daysAgo: number;
  pictures: string[];
  /** The statuses that it has gone through since. */
  marked?: ListingStatus[];
}

const LISTINGS: SampleListing[] = [
  {
    seller: 'tomas',
    daysAgo: 12,
    title: 'Red desk lamp',
    description: 'Adjustable arm, with a warm LED bulb.',
    category: 'home',
    priceMinor: 1250,
    pictures: [drawings.lamp],
    marked: ['reserved', 'sold'],
  },
  {
    seller: 'lucja',
    daysAgo: 8,
    title: 'Wooden rocking horse',
    description: 'Solid beech, for ages one to four. Outgrown, with a few scratches on the rockers.',
    category: 'kids',
    priceMinor: 3000,
    pictures: [drawings.rockingHorse],
    marked: ['reserved'],
  },
  {
    seller: 'jiri',
    daysAgo: 5,
    title: 'Six crime novels',
    description: 'Paperbacks in English, each read once. Sold together.',
    category: 'books',
    priceMinor: 950,
    pictures: [drawings.books],
  },
  {
    seller: 'anna',
    daysAgo: 3,
    title: 'Mustard armchair',
    description: 'Two years old, from a home without pets. It fits in the lift, and I can help to carry it.',
    category: 'furniture',
    priceMinor: 8500,
    pictures: [drawings.armchair],
  },
  {
    seller: 'ola',
    daysAgo: 1,
    title: 'Rubber plant with its pot',
    description: 'Too tall for our windowsill. Free to anyone with a bright corner.',
    category: 'garden',
    priceMinor: 0,
    pictures: [drawings.plant],
  },
  {
    seller: 'soren',
    daysAgo: 0.2,
    title: 'City bike, 28-inch wheels',
    description: 'Seven gears, new tyres and a 54 cm frame. Try it in the courtyard any evening.',
    category: 'sport',
    priceMinor: 18000,
    negotiable: true,
    pictures: [drawings.bicycle, drawings.bicycleOutside],
  },
];

export async function sampleMarket(stage: Stage, cast: Cast): Promise<void> {
  for (const { seller, daysAgo, pictures, marked = [], ...listing } of LISTINGS) {
    stage.rewind({ days: daysAgo });
    const photoUrls: string[] = [];
    for (const picture of pictures) photoUrls.push(await cast[seller].upload(picture));
    const { id } = await cast[seller].call(listingApi.create, { ...listing, photoUrls });
    for (const status of marked) await cast[seller].call(listingApi.mark, { id, status });
  }
}
