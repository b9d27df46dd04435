import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader, QueryGate, Screen } from '@/components/core';
import { PhotoViewer } from '@/components/viewer';
import { orderPath } from '@/lib/navigation';
import { useWholeOrder } from '@/lib/orders';

export default function PhotosRoute(): ReactElement {
  const {
    id,
    entry: entryId,
    at,
  } = useLocalSearchParams<{ id: string; entry: string; at?: string }>();
  const query = useWholeOrder(id);
  return (
    <Screen>
      <QueryGate query={query} header={<BackHeader title="Photos" parent={orderPath(id)} />}>
        {(order) => {
          const entry = [...order.milestones, ...order.faults].find(
            (candidate) => candidate.id === entryId,
          );
          return entry?.photoUrls.length ? (
            <PhotoViewer order={order} entry={entry} first={Number(at)} />
          ) : (
            <Redirect href={orderPath(id)} />
          );
        }}
      </QueryGate>
    </Screen>
  );
}
