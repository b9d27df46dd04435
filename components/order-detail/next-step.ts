import {
  isInYard,
  manages,
  missingDrivers,
  nextMilestone,
  type Order,
  owns,
  ROLE_NAMES,
  theMilestone,
  type Viewer,
} from '@/domain';

/** One line on what comes next for an order. Null when nothing does. */
export function nextStepLine(order: Order, viewer: Viewer): string | null {
  const [missing] = missingDrivers(order);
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
      return isInYard(order) ? 'The yard releases the container when it leaves' : null;
    case 'cancelled':
      return null;
    default:
      if (missing && !order.driverId)
        return `Next, it needs a ${ROLE_NAMES[missing].toLowerCase()}`;
      return next ? `Next comes ${theMilestone(next)}` : null;
  }
}
