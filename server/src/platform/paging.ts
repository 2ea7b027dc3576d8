import type { Page } from '@estate/contract';
import { invalidField } from './errors';

export interface Paging {
  cursor?: string;
  limit: number;
}

const ID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const SHAPES = {
  id: new RegExp(`^(${ID})$`),
  number: /^(\d{1,15})$/,
  'id.id': new RegExp(`^(${ID})\\.(${ID})$`),
  'id.number.id': new RegExp(`^(${ID})\\.(\\d{1,3})\\.(${ID})?$`),
  'number.id': new RegExp(`^(\\d{1,15})\\.(${ID})$`),
};

/** The parts of a cursor, or none for the first page. */
export function cursorParts(cursor: string | undefined, shape: keyof typeof SHAPES): string[] {
  if (cursor === undefined) return [];
  const match = SHAPES[shape].exec(cursor);
  if (!match) throw invalidField('cursor', { problem: 'bad_cursor' });
  return match.slice(1);
}

export function idCursor(cursor: string | undefined): string | undefined {
  return cursorParts(cursor, 'id')[0];
}

/** Makes a page of rows that were fetched with one to spare, which shows whether there are more. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? cursorOf(items[limit - 1] as Row) : null };
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, view: (row: Row) => Item): Page<Item> {
  return { items: items.map(view), nextCursor };
}

const startOf = (cursor: string | undefined): number => Number(cursorParts(cursor, 'number')[0] ?? 0);

/** How much of a list `slicePage` needs: up to the page's end, and one to spare. */
export const countToSlice = ({ cursor, limit }: Paging): number => startOf(cursor) + limit + 1;

/** Pages a list that was ranked in memory. */
export function slicePage<Item>(all: readonly Item[], { cursor, limit }: Paging): Page<Item> {
  const start = startOf(cursor);
  return {
    items: all.slice(start, start + limit),
    nextCursor: start + limit < all.length ? String(start + limit) : null,
  };
}

export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
