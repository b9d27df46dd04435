import { faultBlock } from '../faults/fault';
import type { Viewer } from '../people';
import { ACCESS_DENIED, type Objection, wrongState } from '../refusal';
import type { Order, OrderSummary } from './order';
import { isInYard, isOpen, isUnderway, takesDrivers, whyNotNow } from './standing';
import { manages, owns } from './visibility';

export type OrderAction =
  'accept' | 'quote' | 'confirm' | 'cancel' | 'decline' | 'assign' | 'release' | 'raise_fault';

interface Permission {
  who: (viewer: Viewer, order: OrderSummary) => boolean;
  when: (order: OrderSummary) => boolean;
}

const PERMISSIONS: Record<OrderAction, Permission> = {
  accept: { who: manages, when: ({ kind, status }) => kind === 'yard' && status === 'submitted' },
  quote: {
    who: (viewer, order) => manages(viewer, order) && order.kind === 'trucking',
    when: ({ status }) => status === 'submitted' || status === 'quoted',
  },
  confirm: { who: owns, when: ({ status }) => status === 'quoted' },
  cancel: { who: owns, when: ({ status }) => status === 'submitted' || status === 'quoted' },
  decline: { who: manages, when: (order) => isOpen(order) && !isUnderway(order) },
  assign: { who: manages, when: takesDrivers },
  release: { who: manages, when: (order) => order.status === 'completed' && isInYard(order) },
  raise_fault: {
    who: (viewer, order) => owns(viewer, order) || manages(viewer, order),
    when: ({ status }) => status !== 'submitted' && status !== 'cancelled',
  },
};

/** Whether a screen offers the action to this person. */
export function isOffered(action: OrderAction, order: OrderSummary, viewer: Viewer): boolean {
  return PERMISSIONS[action].who(viewer, order) && PERMISSIONS[action].when(order);
}

/** Why the server would refuse the action. A release can be offered and yet blocked by a fault. */
export function objectionTo(action: OrderAction, order: Order, viewer: Viewer): Objection | null {
  if (!PERMISSIONS[action].who(viewer, order)) return ACCESS_DENIED;
  if (PERMISSIONS[action].when(order)) {
    return action === 'release' ? faultBlock(order.faults, 'Release') : null;
  }
  if (action === 'accept' && order.status === 'submitted') {
    return wrongState('A trucking order is accepted by quoting an amount');
  }
  if (action === 'release') {
    return wrongState(
      order.releasedAt
        ? 'This container has already been released'
        : 'Only a container whose order completed in the yard can be released',
    );
  }
  return whyNotNow(order);
}
