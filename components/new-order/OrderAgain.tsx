import type { ReactElement } from 'react';
import { QueryGate } from '@/components/core';
import type { Order } from '@/domain';
import { useWholeOrder } from '@/lib/orders';
import { OrderEntry } from './OrderEntry';

interface OrderAgainProps {
  orderId: string;
  onPlaced: (order: Order) => void;
}

export function OrderAgain({ orderId, onPlaced }: OrderAgainProps): ReactElement {
  return (
    <QueryGate query={useWholeOrder(orderId)}>
      {(order) => <OrderEntry again={order} onPlaced={onPlaced} />}
    </QueryGate>
  );
}
