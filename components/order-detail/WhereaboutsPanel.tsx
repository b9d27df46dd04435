import type { ReactElement } from 'react';
import { AppText, Column, Disc, IconLine, Panel, Row } from '@/components/core';
import { StorageLine } from '@/components/orders';
import { PendingSyncPill } from '@/components/shell';
import { type IconName, STATUS_TONES } from '@/constants/signals';
import {
  type Order,
  standingRecords,
  type Whereabouts,
  WHEREABOUTS_NAMES,
  whereaboutsOf,
} from '@/domain';
import { useWording, type Wording } from '@/hooks/useWording';

interface WhereaboutsPanelProps {
  order: Order;
}

const ICONS: Record<Whereabouts, IconName> = {
  expected: 'schedule',
  on_road: 'local-shipping',
  in_yard: 'warehouse',
  left_yard: 'logout',
  delivered: 'check-circle',
};

function describe(
  order: Order,
  { time, plannedTime }: Wording,
): { icon: IconName; title: string; text: string } {
  const { cancellation } = order;
  if (cancellation) {
    const title = `${cancellation.declined ? 'Declined' : 'Cancelled'} by ${cancellation.byName}`;
    return { icon: 'block', title, text: cancellation.reason ?? time(cancellation.at) };
  }
  const place = whereaboutsOf(order);
  const since = order.releasedAt ?? standingRecords(order).at(-1)?.occurredAt;
  return {
    icon: ICONS[place],
    title: WHEREABOUTS_NAMES[place],
    text: since ? time(since) : plannedTime(order.plannedTime),
  };
}

/** Where the container is now, or how the order ended. */
export function WhereaboutsPanel({ order }: WhereaboutsPanelProps): ReactElement {
  const wording = useWording();
  const tone = STATUS_TONES[order.status];
  const { icon, title, text } = describe(order, wording);
  const betterTime = order.cancellation?.suggestedTime;

  return (
    <Panel tone={tone}>
      <Row gap="md">
        <Disc size={56} tone={tone} icon={icon} />
        <Column fill>
          <AppText variant="heading" ink={tone}>
            {title}
          </AppText>
          <AppText>{text}</AppText>
          {order.releaseNote && <AppText ink="soft">{order.releaseNote}</AppText>}
          {betterTime && (
            <IconLine
              icon="more-time"
              ink="gold"
              text={`A better time: ${wording.plannedTime(betterTime)}`}
            />
          )}
          <StorageLine order={order} />
          <Row>
            <PendingSyncPill orderId={order.id} />
          </Row>
        </Column>
      </Row>
    </Panel>
  );
}
