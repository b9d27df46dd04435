import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/core';
import { OrderView } from '@/components/order-detail';

export default function OrderRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <OrderView key={id} orderId={id} />
    </Screen>
  );
}
