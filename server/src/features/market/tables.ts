import type { ListingStatus } from '@estate/contract';
import type { Flag, Versioned } from '../../platform/database/tables';

export interface ListingRow<Status = ListingStatus> extends Versioned {
  id: string;
  estateId: string;
  sellerId: string;
  status: Status;
  priceMinor: number;
  negotiable: Flag;
  createdAt: number;
  category: string;
  title: string;
  description: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    /** A removed listing keeps its row, without its words or photos. */
    listings: ListingRow<ListingStatus | 'removed'>;
  }
}
