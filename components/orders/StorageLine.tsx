import type { ReactElement } from 'react';
import { IconLine } from '@/components/core';
import { countOf, daysStored, type OrderSummary } from '@/domain';
import { useNow } from '@/hooks/useNow';

interface StorageLineProps {
  order: OrderSummary;
}

/** Days stored against days booked, while the container is in the yard. */
export function StorageLine({ order }: StorageLineProps): ReactElement | null {
  const stored = daysStored(order, useNow());
  if (stored === null || order.storageDays === null) return null;
  const over = stored - order.storageDays;
  const text = `Day ${stored} of ${order.storageDays} booked${over > 0 ? `, ${countOf(over, 'day')} over` : ''}`;
  return <IconLine icon="warehouse" ink={over > 0 ? 'amber' : 'soft'} text={text} />;
}
