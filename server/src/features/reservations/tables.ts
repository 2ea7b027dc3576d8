import type { Booking, Space } from '@estate/contract';
import type { Flag } from '../../platform/database/tables';

export interface SpaceRow extends Omit<Space, 'bookable'> {
  estateId: string;
  /** The column must sort after `openFrom`, so 02:00 on the next day is stored as 26:00. */
  openTo: string;
  bookable: Flag;
  /** The row stays, so that past bookings keep their space's name. */
  removed: Flag;
}

export interface BookingRow {
  id: string;
  spaceId: string;
  userId: string;
  start: number;
  end: number;
  status: Booking['status'];
}

declare module '../../platform/database/tables' {
  interface Tables {
    spaces: SpaceRow;
    bookings: BookingRow;
  }
}
