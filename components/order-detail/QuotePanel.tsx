import type { ReactElement } from 'react';
import { Panel } from '@/components/core';
import { QuoteFigure } from '@/components/orders';
import type { Order } from '@/domain';

interface QuotePanelProps {
  order: Order;
}

export function QuotePanel({ order }: QuotePanelProps): ReactElement | null {
  if (!order.quoteAmount) return null;
  return (
    <Panel>
      <QuoteFigure amount={order.quoteAmount} rates={order.rates} storageDays={order.storageDays} />
    </Panel>
  );
}
