import type { Place, Position } from '@estate/contract';
import type { Dispatch, SetStateAction } from 'react';

/** A few streets in each direction. */
export const FIRST_ZOOM = 15;

/** What the Google map and the plain plan both take. */
export interface PlacesMapProps {
  places: Place[];
  centre: Position;
  onMove: Dispatch<SetStateAction<Position>>;
  /** Where the phone is, if known. */
  here: Position | null;
  chosenId: string | null;
  /** Null for a tap beside the pins. */
  onChoose(id: string | null): void;
  onLongPress(position: Position): void;
}
