// A browser reports a row that changes its size, but not one that moves. When the header grows, the places that
// the list has noted no longer join up. If the screen's edge falls in a gap, it mounts every row from the first.
// So here a row's place is always the sum of the heights above it.
import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import type { RowPlaces } from './row-places';

const FIRST_GUESS = 150;

type Row = { id: string };
/** A browser adds the distance from the top of the window. */
type Layout = LayoutRectangle & { top?: number };

function createRowPlaces() {
  const heights = new Map<string, number>();
  let headerHeight = 0;
  let latestHeight: number | undefined;
  let summed: { items: Row[]; tops: number[] } | undefined;

  /** A row that has never been drawn keeps its guess, so that the rows below it stay put. */
  function heightOf({ id }: Row): number {
    if (latestHeight && !heights.has(id)) heights.set(id, latestHeight);
    return heights.get(id) ?? FIRST_GUESS;
  }

  function sum(items: Row[], columns: number): number[] {
    let top = headerHeight;
    return [top, ...items.filter((_, at) => at % columns === 0).map((row) => (top += heightOf(row)))];
  }

  const measuring =
    (note: (layout: Layout) => void) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
      // Everything on a screen that is hidden behind another measures nothing.
      if (layout.width === 0) return;
      note(layout);
      summed = undefined;
    };

  return (items: Row[], columns: number, onEndReached: () => void): RowPlaces<Row> => ({
    onHeaderLayout: measuring(({ height }) => (headerHeight = height)),
    onRowLayout: (id) =>
      measuring(({ height, top = Infinity }) => {
        heights.set(id, (latestHeight = height));
        // The list looks for its end only when it scrolls or resizes. A jump gets there before the last row is drawn.
        if (id === items.at(-1)?.id && top < 2 * innerHeight) onEndReached();
      }),
    getItemLayout(_, index) {
      if (summed?.items !== items) summed = { items, tops: sum(items, columns) };
      const [offset = 0, end = offset] = summed.tops.slice(index, index + 2);
      return { index, offset, length: end - offset };
    },
  });
}

export function useRowPlaces<Item extends Row>(
  items: Item[],
  columns: number,
  onEndReached: () => void,
): RowPlaces<Item> {
  const [placesOf] = useState(createRowPlaces);
  return placesOf(items, columns, onEndReached);
}
