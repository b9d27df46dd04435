import { type ReactElement, type RefObject, useEffect, useState } from 'react';
import {
  ActivityIndicator,
  FlatList,
  type ListRenderItem,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { gap, tones } from '@/constants/design';
import type { PagedQuery } from '@/lib/query-cache';
import { Placard, type PlacardProps } from './Placard';
import { QueryGate } from './QueryGate';
import { readable } from './readable';
import { StaleNotice } from './StaleNotice';

interface PagedListProps<Item> {
  query: PagedQuery<unknown>;
  items: Item[];
  renderItem: ListRenderItem<Item>;
  empty: PlacardProps;
  ref?: RefObject<FlatList<Item> | null>;
}

const SCROLL_RETRY_DELAY_MS = 80;

/** FlatList omits a container's `gap` from its offset estimates, and then renders the wrong rows. */
function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A list with all of its states: loading, failed, empty, stale and loading more. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  empty,
  ...list
}: PagedListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number | null>(null);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  // fetchNextPage and a refetch cancel each other, so the next page waits until the query is idle.
  const shouldFetchNextPage =
    itemCountAtEnd === items.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
  }, [shouldFetchNextPage, fetchNextPage]);

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  /** FlatList cannot scroll to an unmeasured row, so this scrolls towards it until it is rendered. */
  function retryScrollToIndex({
    index,
    averageItemLength,
  }: {
    index: number;
    averageItemLength: number;
  }): void {
    list.ref?.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => {
      const flatList = list.ref?.current;
      const itemCount = flatList?.props.data?.length ?? 0;
      if (index < itemCount) flatList?.scrollToIndex({ index, animated: false });
    }, SCROLL_RETRY_DELAY_MS);
  }

  return (
    <QueryGate query={query}>
      {() => (
        <>
          <FlatList
            {...list}
            data={items}
            keyExtractor={({ id }) => id}
            initialNumToRender={5}
            maxToRenderPerBatch={4}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[readable, styles.items]}
            refreshControl={
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refreshList}
                tintColor={tones.gold.ink}
              />
            }
            onEndReachedThreshold={3}
            onEndReached={() => setItemCountAtEnd(items.length)}
            onScrollToIndexFailed={retryScrollToIndex}
            ItemSeparatorComponent={RowSeparator}
            ListEmptyComponent={<Placard {...empty} />}
            ListFooterComponent={
              query.isFetchingNextPage ? (
                <ActivityIndicator aria-label="Loading more" color={tones.gold.ink} />
              ) : null
            }
          />
          <StaleNotice query={query} />
        </>
      )}
    </QueryGate>
  );
}

const styles = StyleSheet.create({
  separator: { height: gap.ms },
  items: { flexGrow: 1, paddingTop: gap.ms, paddingBottom: gap.lg },
});
