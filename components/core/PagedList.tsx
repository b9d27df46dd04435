import { type ReactElement, type Ref, useState } from 'react';
import {
  ActivityIndicator,
  FlatList,
  type ListRenderItem,
  RefreshControl,
  StyleSheet,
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
  ref?: Ref<FlatList<Item>>;
}

/** A list with all of its states: loading, failed, empty, stale and loading more. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  empty,
  ...list
}: PagedListProps<Item>): ReactElement {
  const [pulled, setPulled] = useState(false);

  function pull(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  return (
    <QueryGate query={query}>
      {() => (
        <>
          <FlatList
            {...list}
            data={items}
            keyExtractor={({ id }) => id}
            windowSize={9}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[readable, styles.items]}
            refreshControl={
              <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={tones.gold.ink} />
            }
            onEndReached={() =>
              query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()
            }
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
  items: { flexGrow: 1, gap: gap.ms, paddingTop: gap.ms, paddingBottom: gap.lg },
});
