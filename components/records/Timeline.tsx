import type { ReactElement } from 'react';
import { AppText, Column, Panel, RailStep, Section } from '@/components/core';
import { MILESTONE_ICONS } from '@/constants/signals';
import {
  driverRoleFor,
  isUnderway,
  MILESTONE_NAMES,
  type Order,
  recordOf,
  ROLE_NAMES,
  sequenceOf,
} from '@/domain';
import { useUnsentRecords } from '@/hooks/useLocalRecords';
import { useWording } from '@/hooks/useWording';
import { RecordActions } from './RecordActions';
import { RecordBody } from './RecordBody';
import { UnsentRecord } from './UnsentRecord';

interface TimelineProps {
  order: Order;
}

const NODE = 30;

/** Each milestone of the order: recorded, still on this device, or to come. */
export function Timeline({ order }: TimelineProps): ReactElement | null {
  const { time } = useWording();
  const unsent = useUnsentRecords(order.id);
  if (order.cancellation) return null;
  const sequence = sequenceOf(order);

  const steps = sequence.map((type, step) => {
    const rail = { size: NODE, last: step === sequence.length - 1 };
    const record = recordOf(order, type);
    const local = unsent.find((candidate) => candidate.type === type);
    const role = driverRoleFor(type);
    if (record) {
      return (
        <RailStep key={type} {...rail} tone="mint" icon="check">
          <RecordBody record={record} />
          <RecordActions order={order} record={record} />
        </RailStep>
      );
    }
    if (local) {
      return (
        <RailStep key={type} {...rail} tone="amber" icon="sync">
          <UnsentRecord record={local} />
        </RailStep>
      );
    }
    const isNext = step === order.stepsDone && isUnderway(order);
    return (
      <RailStep key={type} {...rail} tone={isNext ? 'gold' : 'grey'} icon={MILESTONE_ICONS[type]}>
        <Column>
          <AppText variant="subheading" ink={isNext ? 'gold' : 'soft'}>
            {MILESTONE_NAMES[type]}
          </AppText>
          <AppText ink="muted">
            {isNext ? 'Next' : 'Later'} · {order.drivers[role]?.displayName ?? ROLE_NAMES[role]}
          </AppText>
        </Column>
      </RailStep>
    );
  });

  return (
    <Section label="Timeline">
      <Panel role="region" aria-label="Timeline">
        <Column>
          <RailStep size={NODE} last={false} tone="mint" icon="check">
            <Column>
              <AppText variant="subheading">Ordered</AppText>
              <AppText ink="soft">{time(order.createdAt)}</AppText>
            </Column>
          </RailStep>
          {steps}
        </Column>
      </Panel>
    </Section>
  );
}
