import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Placard, QueryGate } from '@/components/core';
import {
  MILESTONE_TYPES,
  type MilestoneType,
  objectionToRecording,
  standingRecords,
} from '@/domain';
import { useLocalRecords } from '@/hooks/useLocalRecords';
import { useTurn } from '@/hooks/useTurn';
import { isRefusal } from '@/lib/api';
import { orderPath } from '@/lib/navigation';
import { useWholeOrder } from '@/lib/orders';
import { blankRecord } from '@/lib/outbox/local-record';
import { newId } from '@/lib/services';
import { useWorkspace } from '@/lib/workspace';
import { CaptureForm } from './CaptureForm';

interface CaptureProps {
  orderId: string;
  type: MilestoneType;
}

/** Opens the record that is on the device, even if the order is out of reach, or else a blank one. */
export function Capture({ orderId, type }: CaptureProps): ReactElement {
  const { device, viewer } = useWorkspace();
  const [blankId] = useState(() => newId(device));
  const query = useWholeOrder(orderId);
  const order = isRefusal(query.error, 'forbidden') ? undefined : query.data;
  const turn = useTurn(order);
  const local = useLocalRecords().filter((record) => record.order.id === orderId);

  const blank =
    order && turn?.type === type && !turn.objection ? blankRecord(blankId, order, type) : undefined;
  const record = local.find((candidate) => candidate.type === type) ?? blank;
  if (record?.state === 'draft' || record?.state === 'refused') {
    const unsent = local.flatMap(({ state, type, occurredAt }) =>
      state !== 'draft' && occurredAt ? { type, occurredAt } : [],
    );
    const earlier = [...(order ? standingRecords(order) : []), ...unsent].filter(
      (other) => MILESTONE_TYPES.indexOf(other.type) < MILESTONE_TYPES.indexOf(type),
    );
    return <CaptureForm record={record} previous={earlier.at(-1)} />;
  }

  const action = { label: 'Open the order', onPress: () => router.dismissTo(orderPath(orderId)) };
  if (record)
    return (
      <Placard
        icon="sync"
        tone="amber"
        title="Already recorded"
        text="It is on its way to the server."
        action={action}
      />
    );
  return (
    <QueryGate query={query}>
      {(loadedOrder) => {
        const objection = objectionToRecording(loadedOrder, viewer, type);
        const reason =
          objection?.code === 'forbidden' ? 'Someone else records this step.' : objection?.message;
        return (
          <Placard
            icon="hourglass-top"
            title="Nothing to record now"
            text={reason ?? ''}
            action={action}
          />
        );
      }}
    </QueryGate>
  );
}
