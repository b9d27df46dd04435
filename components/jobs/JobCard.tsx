import type { ReactElement } from 'react';
import { NoticePanel, PillButton } from '@/components/core';
import { OrderTicket } from '@/components/orders';
import { PendingSyncPill } from '@/components/shell';
import type { Order } from '@/domain';
import { useTurn } from '@/hooks/useTurn';
import { openCapture, openOrder } from '@/lib/navigation';

interface JobCardProps {
  order: Order;
}

export function JobCard({ order }: JobCardProps): ReactElement {
  const turn = useTurn(order);
  const ready = turn && !turn.objection;
  const details = (): void => openOrder(order.id);
  const begin = ready ? (): void => openCapture(order.id, turn.type) : details;

  return (
    <OrderTicket
      order={order}
      onPress={begin}
      notice={turn?.waiting && <NoticePanel icon="hourglass-top" text={turn.waiting} />}
    >
      <PillButton grow={!ready} look="plain" size="gate" label="Details" onPress={details} />
      {ready ? (
        <PillButton grow size="gate" icon="photo-camera" label={turn.label} onPress={begin} />
      ) : (
        <PendingSyncPill orderId={order.id} />
      )}
    </OrderTicket>
  );
}
