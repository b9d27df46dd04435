import type { ReactElement } from 'react';
import { AppText, NoticePanel, PillButton } from '@/components/core';
import { decisionDue, isOpen, type OrderSummary } from '@/domain';
import { useWording } from '@/hooks/useWording';
import { openOrder } from '@/lib/navigation';
import { useWorkspace } from '@/lib/workspace';
import { OrderTicket } from './OrderTicket';
import { StorageLine } from './StorageLine';

interface ShelfCardProps {
  order: OrderSummary;
}

export function ShelfCard({ order }: ShelfCardProps): ReactElement {
  const { money } = useWording();
  const decision = decisionDue(order, useWorkspace().viewer);
  const open = (): void => openOrder(order.id);
  const unpriced = isOpen(order) ? 'No price yet' : 'Never quoted';

  return (
    <OrderTicket
      order={order}
      onPress={open}
      notice={
        decision ? (
          <NoticePanel icon="pending-actions" text={decision} />
        ) : (
          <StorageLine order={order} />
        )
      }
    >
      {order.quoteAmount ? (
        <AppText variant="heading" ink="gold">
          {money(order.quoteAmount)}
        </AppText>
      ) : (
        <AppText ink="muted">{unpriced}</AppText>
      )}
      {decision ? (
        <PillButton label="Review" icon="fact-check" onPress={open} />
      ) : (
        <PillButton
          label={isOpen(order) ? 'Track' : 'Timeline'}
          icon="timeline"
          look={isOpen(order) ? 'filled' : 'plain'}
          onPress={open}
        />
      )}
    </OrderTicket>
  );
}
