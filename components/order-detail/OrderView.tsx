import type { ReactElement } from 'react';
import { BackHeader, QueryGate, ScrollBody, StaleNotice } from '@/components/core';
import { FaultList } from '@/components/faults';
import { StatusChip } from '@/components/orders';
import { SetAsideRecords, Timeline } from '@/components/records';
import { formatContainerNo, isOpen, isUnderway } from '@/domain';
import { useWholeOrder } from '@/lib/orders';
import { ActivityLog } from './ActivityLog';
import { ArrivalsChart } from './ArrivalsChart';
import { CrewPanel } from './CrewPanel';
import { CustomerPanel } from './CustomerPanel';
import { FlagNotices } from './FlagNotices';
import { NextStepFooter } from './NextStepFooter';
import { QuotePanel } from './QuotePanel';
import { StageStrip } from './StageStrip';
import { TermsPanel } from './TermsPanel';
import { WhereaboutsPanel } from './WhereaboutsPanel';

interface OrderViewProps {
  orderId: string;
  /** Given when the order sits beside the Inbox, which then moves on to the next. */
  onDecided?: () => void;
}

/** Order detail, for every role. For the order's manager it is also the review. */
export function OrderView({ orderId, onDecided }: OrderViewProps): ReactElement {
  const query = useWholeOrder(orderId);
  const parent = onDecided ? null : '/';

  return (
    <QueryGate query={query} header={<BackHeader title="Order" parent={parent} />}>
      {(order) => {
        // Until a driver has it, what matters is the decision. After that, it is the timeline.
        const deciding = isOpen(order) && !isUnderway(order);
        return (
          <>
            <BackHeader
              title={formatContainerNo(order.containerNo)}
              subtitle={`${order.reference} · ${order.containerType}`}
              parent={parent}
            >
              <StatusChip order={order} />
            </BackHeader>
            <ScrollBody>
              <FlagNotices order={order} />
              {!deciding && <WhereaboutsPanel order={order} />}
              {isOpen(order) && <StageStrip order={order} />}
              {order.faults.length > 0 && <FaultList order={order} />}
              {!deciding && <Timeline order={order} />}
              <QuotePanel order={order} />
              <TermsPanel order={order} />
              {deciding && <ArrivalsChart order={order} />}
              <CrewPanel order={order} />
              <CustomerPanel order={order} />
              {deciding && <Timeline order={order} />}
              {order.faults.length === 0 && <FaultList order={order} />}
              <SetAsideRecords order={order} />
              <ActivityLog order={order} />
            </ScrollBody>
            <StaleNotice query={query} />
            <NextStepFooter order={order} onDecided={onDecided} />
          </>
        );
      }}
    </QueryGate>
  );
}
