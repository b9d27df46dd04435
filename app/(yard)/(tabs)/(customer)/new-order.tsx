import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Screen } from '@/components/core';
import { OrderAgain, OrderEntry } from '@/components/new-order';
import { TabHeader } from '@/components/shell';
import type { Order } from '@/domain';
import { openOrder } from '@/lib/navigation';

export default function NewOrderRoute(): ReactElement {
  const { again } = useLocalSearchParams<{ again?: string }>();
  const [lastPlaced, setLastPlaced] = useState('');

  // Leaves an empty form behind, and the list for Back to return to.
  function showPlaced(order: Order): void {
    setLastPlaced(order.id);
    router.setParams({ again: undefined });
    router.navigate('/orders');
    openOrder(order.id);
  }

  return (
    <Screen tab>
      <TabHeader title="New order" subtitle="For one container" plain />
      {again ? (
        <OrderAgain key={again} orderId={again} onPlaced={showPlaced} />
      ) : (
        <OrderEntry key={lastPlaced} onPlaced={showPlaced} />
      )}
    </Screen>
  );
}
