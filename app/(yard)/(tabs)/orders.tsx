import type { ReactElement } from 'react';
import { Screen } from '@/components/core';
import { OrderShelves } from '@/components/orders';

export default function OrdersRoute(): ReactElement {
  return (
    <Screen tab>
      <OrderShelves />
    </Screen>
  );
}
