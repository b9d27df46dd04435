import {
  isInYard,
  manages,
  missingDrivers,
  mustAnswerRepair,
  nextMilestone,
  type Order,
  owns,
  ROLE_NAMES,
  theMilestone,
  type Viewer,
} from '@/domain';
import type { LocalRecord } from '@/lib/outbox/local-record';

export function describeUnsentRecord({ state, type }: LocalRecord): string {
  return state === 'waiting'
    ? `Nobody else sees ${theMilestone(type)} until it syncs`
    : `Could not send ${theMilestone(type)}. Open Pending sync to see why`;
}

/** One line on what comes next for an order. Null when nothing does. */
export function describeNextStep(order: Order, viewer: Viewer): string | null {
  if (mustAnswerRepair(viewer, order)) return 'Next, approve or reject the repair';
  const [missingRole] = missingDrivers(order);
  const next = nextMilestone(order);
  switch (order.status) {
    case 'submitted':
      if (manages(viewer, order)) return 'The customer is waiting for your answer';
      return order.kind === 'yard'
        ? 'Next, the container manager accepts it'
        : 'Next, the transport manager gives a quote';
    case 'quoted':
      return owns(viewer, order)
        ? 'Next, accept or reject the quote'
        : 'Next, the customer answers the quote';
    case 'completed':
      if (!isInYard(order)) return null;
      return manages(viewer, order)
        ? 'Release the container when it leaves'
        : 'The yard releases the container when it leaves';
    case 'cancelled':
      return null;
    default:
      if (missingRole && !order.driverId)
        return `Next, it needs a ${ROLE_NAMES[missingRole].toLowerCase()}`;
      return next ? `Next comes ${theMilestone(next)}` : null;
  }
}
