import type { FlatListProps, ViewProps } from 'react-native';

export interface RowPlaces<Item> {
  getItemLayout?: FlatListProps<Item>['getItemLayout'];
  onHeaderLayout?: ViewProps['onLayout'];
  onRowLayout?(id: string): ViewProps['onLayout'];
}

/** A phone tells the list when a row moves, so the list needs no help to know where its rows are. */
export function useRowPlaces<Item extends { id: string }>(
  _items: Item[],
  _columns: number,
  _onEndReached: () => void,
): RowPlaces<Item> {
  return {};
}
