import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { PagedList, type PlacardProps, SearchBox, SegmentBar } from '@/components/core';
import { TabHeader } from '@/components/shell';
import { type Shelf, SHELF_NAMES } from '@/domain';
import { useShelf, useShelfCounts } from '@/lib/orders';
import { itemsOf } from '@/lib/query-cache';
import { useWorkspace } from '@/lib/workspace';
import { ShelfCard } from './ShelfCard';

const EMPTY: Record<Shelf | 'search' | 'ever', PlacardProps> = {
  ever: {
    icon: 'view-week',
    title: 'No orders yet',
    text: 'Yard and trucking orders will show here, live.',
  },
  search: {
    icon: 'search-off',
    title: 'No matches',
    text: 'Try part of a container number, a reference or a place.',
  },
  active: {
    icon: 'view-week',
    title: 'Nothing active',
    text: 'Earlier orders are under In yard and Closed.',
  },
  in_yard: {
    icon: 'warehouse',
    title: 'Nothing in the yard',
    text: 'A container shows here from its gate-in until it leaves.',
  },
  closed: {
    icon: 'inventory-2',
    title: 'Nothing closed yet',
    text: 'Delivered, released and cancelled orders are kept here.',
  },
};

const NEW_ORDER = {
  label: 'New order',
  icon: 'add',
  onPress: () => router.navigate('/new-order'),
} as const;

export function OrderShelves(): ReactElement {
  const isCustomer = useWorkspace().viewer.role === 'customer';
  const [shelf, setShelf] = useState<Shelf>('active');
  const [q, setQ] = useState('');
  const counts = useShelfCounts();
  const query = useShelf(shelf, q);
  const idle = counts.active === 0 && counts.in_yard === 0;
  const neverOrdered = itemsOf(useShelf(idle ? 'closed' : shelf, q)).length === 0 && idle;
  const empty = q
    ? EMPTY.search
    : { ...EMPTY[neverOrdered ? 'ever' : shelf], action: isCustomer ? NEW_ORDER : undefined };

  return (
    <>
      <TabHeader
        title="Orders"
        count={counts.active}
        subtitle={
          counts.active === undefined
            ? 'Yard and trucking'
            : `active · ${counts.in_yard} in the yard`
        }
      >
        <SearchBox
          placeholder={
            isCustomer ? 'Container, reference or place' : 'Container, reference or customer'
          }
          onSearch={setQ}
        />
        {!q && <SegmentBar names={SHELF_NAMES} counts={counts} value={shelf} onChange={setShelf} />}
      </TabHeader>
      <PagedList
        key={shelf}
        query={query}
        items={itemsOf(query)}
        empty={empty}
        renderItem={({ item }) => <ShelfCard order={item} />}
      />
    </>
  );
}
