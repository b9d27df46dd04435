import { type ReactElement, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { PagedList, PillButton, type PlacardProps } from '@/components/core';
import { type Decision, DecisionSheet } from '@/components/decisions';
import { gap, measure } from '@/constants/design';
import { countOf, type InboxOrder, type InboxSegment, isOffered } from '@/domain';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useShortcuts } from '@/hooks/useShortcuts';
import { type InboxFilter, isNarrowed } from '@/lib/inbox';
import { openOrder } from '@/lib/navigation';
import { useWorkspace } from '@/lib/workspace';
import { BatchFooter } from './BatchFooter';
import { InboxHeader } from './InboxHeader';
import { InboxListItem } from './InboxListItem';
import { ReviewPane } from './ReviewPane';
import type { InboxRow } from './rows';
import { useCursor } from './useCursor';
import { useInboxRows } from './useInboxRows';
import { useSelection } from './useSelection';

const EMPTY: Record<InboxSegment | 'narrowed', PlacardProps> = {
  new: {
    icon: 'inbox',
    tone: 'mint',
    title: 'No new orders',
    text: 'When a customer places one, it appears here at once.',
  },
  needs_driver: {
    icon: 'how-to-reg',
    tone: 'mint',
    title: 'No order needs a driver',
    text: 'Accepted orders wait here until they have their drivers.',
  },
  narrowed: {
    icon: 'search-off',
    title: 'No matches',
    text: 'Try a shorter search, or change the filters.',
  },
};

export function Inbox(): ReactElement {
  const { viewer } = useWorkspace();
  const desk = useIsDesk();
  const list = useRef<FlatList<InboxRow>>(null);
  const [filter, setFilter] = useState<InboxFilter>({ segment: 'new', sort: 'planned', q: '' });
  const [selecting, setSelecting] = useState(false);
  const [decision, setDecision] = useState<Decision | null>(null);
  const { query, rows, arrivals, mergeArrivals } = useInboxRows(filter);
  const selection = useSelection(query, selecting);
  const cursor = useCursor(rows, list, desk);
  const review = desk ? cursor.moveTo : openOrder;

  function refilter(change: Partial<InboxFilter>): void {
    const next = { ...filter, ...change };
    if (JSON.stringify(next) === JSON.stringify(filter)) return;
    setFilter(next);
    setSelecting(false);
    cursor.reset();
  }

  function tick(order: InboxOrder | undefined): void {
    if (!order || !isOffered('accept', order, viewer)) return;
    setSelecting(true);
    selection.toggle(order);
  }
  useShortcuts({ x: () => tick(rows.find(({ id }) => id === cursor.orderId)?.order) });

  function finishBatch(): void {
    setSelecting(false);
    cursor.reset();
  }

  const handlePress = useLatestCallback((order: InboxOrder) =>
    selecting ? tick(order) : review(order.id),
  );
  const handleAccepted = useLatestCallback(cursor.passOver);

  function renderRow({ item: row }: { item: InboxRow }): ReactElement {
    return (
      <InboxListItem
        {...row}
        isCurrent={row.id === cursor.orderId}
        isSelected={selecting ? selection.has(row.order) : undefined}
        onPress={handlePress}
        onDecide={setDecision}
        onAccepted={handleAccepted}
      />
    );
  }

  return (
    <View style={styles.panes}>
      <View style={desk ? styles.besideReview : styles.fill}>
        <InboxHeader
          filter={filter}
          onFilter={refilter}
          selecting={selecting}
          onSelecting={setSelecting}
        />
        <View style={styles.fill}>
          <PagedList
            key={filter.segment}
            ref={list}
            query={query}
            items={rows}
            renderItem={renderRow}
            empty={EMPTY[isNarrowed(filter) ? 'narrowed' : filter.segment]}
          />
          {arrivals.length > 0 && (
            <View style={styles.arrivals}>
              <PillButton
                look="gold"
                icon="move-to-inbox"
                label={`Show ${countOf(arrivals.length, 'new order')}`}
                onPress={() =>
                  list.current?.scrollToIndex({ index: mergeArrivals(), animated: false })
                }
              />
            </View>
          )}
        </View>
        {selecting && <BatchFooter selection={selection} onDone={finishBatch} />}
      </View>
      {desk && <ReviewPane orderId={cursor.orderId} onDecided={cursor.passOver} />}
      {decision && (
        <DecisionSheet
          {...decision}
          onDecided={() => cursor.passOver(decision.order.id)}
          onClose={() => setDecision(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  besideReview: { width: measure.inboxList },
  // At the left, clear of the cards' buttons.
  arrivals: { position: 'absolute', left: gap.margin, bottom: gap.ms },
});
