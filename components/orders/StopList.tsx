import type { ReactElement } from 'react';
import { AppText, Column, RailStep } from '@/components/core';
import type { IconName } from '@/constants/signals';
import { countOf, type OrderSummary, serviceName } from '@/domain';
import { useWording, type Wording } from '@/hooks/useWording';

interface StopListProps {
  order: OrderSummary;
}

interface Stop {
  icon: IconName;
  label: string;
  text: string | null;
}

function getStops(order: OrderSummary, wording: Wording): [Stop, Stop] {
  const time = wording.plannedTime(order.plannedTime);
  const days = countOf(order.storageDays ?? 0, 'day');
  const gate: Stop = order.gateInAt
    ? { icon: 'login', label: 'Gate-in', text: wording.time(order.gateInAt) }
    : { icon: 'login', label: 'Planned gate-in', text: time };
  const storage: Stop = {
    icon: 'warehouse',
    label: serviceName(order),
    text: `${days} in the yard`,
  };
  switch (order.opType) {
    case null:
      return [
        { icon: 'local-shipping', label: 'Load at', text: `${time} · ${order.origin}` },
        { icon: 'place', label: 'Set down at', text: order.destination },
      ];
    case 'pickup_distribute':
      return [
        { icon: 'train', label: 'Planned pickup', text: `${time} · ${order.station}` },
        storage,
      ];
    case 'storage_deliver':
      return [
        gate,
        { icon: 'train', label: serviceName(order), text: `${days}, then to ${order.station}` },
      ];
    default:
      return [gate, storage];
  }
}

export function StopList({ order }: StopListProps): ReactElement {
  const stops = getStops(order, useWording());
  return (
    <Column>
      {stops.map(({ icon, label, text }, index) => {
        const tone = index === 0 ? 'blue' : 'mint';
        return (
          <RailStep key={label} size={24} tone={tone} icon={icon} last={index > 0}>
            <Column>
              <AppText variant="label" ink={tone}>
                {label}
              </AppText>
              <AppText>{text}</AppText>
            </Column>
          </RailStep>
        );
      })}
    </Column>
  );
}
