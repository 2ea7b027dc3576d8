import { useEffect, useState, type ReactNode, type Ref } from 'react';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { space } from '@/constants/theme';
import type { Paged } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';
import { usePalette } from '@/lib/theme';
import { Loaded } from './Loaded';
import { useRowPlaces } from './row-places';

type PassedOn =
  | 'numColumns'
  | 'columnWrapperStyle'
  | 'onScrollToIndexFailed'
  | 'onViewableItemsChanged'
  | 'initialNumToRender'
  | 'maxToRenderPerBatch'
  | 'maintainVisibleContentPosition'
  | 'testID';

interface PagedListProps<Item> extends Pick<FlatListProps<Item>, PassedOn> {
  paged: Paged<Item>;
  renderItem(item: Item): ReactNode;
  /** Usually an `EmptyView`. */
  empty: ReactNode;
  header?: ReactNode;
  /** For rows that run from edge to edge, in place of cards. */
  flush?: boolean;
  onRefresh?(): Promise<unknown>;
  ref?: Ref<FlatList<Item>>;
}

const idOf = ({ id }: { id: string }): string => id;

/** A list with its four states, pull to refresh, and more on scroll. Only the rows near the screen are mounted. */
export function PagedList<Item extends { id: string }>({
  paged,
  empty,
  header,
  flush,
  onRefresh,
  renderItem,
  ...list
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { brand, card } = usePalette();
  const { items, query } = paged;
  const [pulling, setPulling] = useState(false);
  const places = useRowPlaces(items, list.numColumns ?? 1, loadMore);

  // A search that has done its share of work can end a page with nothing, and no row would ask for the next.
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (data?.pages.at(-1)?.items.length === 0 && hasNextPage && !isFetching && !isError)
      void fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);

  function pull(): void {
    setPulling(true);
    void (onRefresh ?? query.refetch)().finally(() => setPulling(false));
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const more = query.isFetchNextPageError ? (
    <ActionButton compact look="quiet" label={t('common.retry')} onPress={loadMore} />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={brand} style={styles.more} />
  );

  return (
    <FlatList
      data={items}
      keyExtractor={idOf}
      // Padding inside the row, not a gap, which the list would not count when it unmounts rows.
      renderItem={({ item }) => (
        <View
          onLayout={places.onRowLayout?.(item.id)}
          style={[!flush && styles.spaced, Boolean(list.numColumns) && styles.tile]}
        >
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        header ? (
          <View onLayout={places.onHeaderLayout} style={!flush && styles.header}>
            {header}
          </View>
        ) : null
      }
      // A list that scrolls to a row must hear that the row is unmeasured, and not be sent to a guess.
      getItemLayout={list.onScrollToIndexFailed ? undefined : places.getItemLayout}
      ListEmptyComponent={
        <Loaded query={query} inset={flush ?? false}>
          {() => !hasNextPage && empty}
        </Loaded>
      }
      ListFooterComponent={query.hasNextPage ? more : null}
      refreshControl={
        <RefreshControl
          refreshing={pulling}
          onRefresh={pull}
          tintColor={brand}
          colors={[brand]}
          progressBackgroundColor={card}
        />
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !flush && styles.cards]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cards: { padding: space.lg, paddingBottom: space.xs },
  header: { gap: space.md, paddingBottom: space.md },
  spaced: { paddingBottom: space.md },
  tile: { flex: 1, maxWidth: '50%' },
  more: { padding: space.lg },
});
