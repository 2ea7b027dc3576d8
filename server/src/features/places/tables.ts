import type { PlaceCategory } from '@estate/contract';
import type { Versioned } from '../../platform/database/tables';

/** It carries the totals of its ratings, so the map is one query. */
export interface PlaceRow extends Versioned {
  id: string;
  estateId: string;
  creatorId: string;
  name: string;
  category: PlaceCategory;
  lat: number;
  lng: number;
  ratingSum: number;
  ratingCount: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    places: PlaceRow;
    ratings: { placeId: string; userId: string; stars: number };
  }
}
