import {
  DRIVER_ROLES,
  isDriver,
  isOffice,
  type ManagerRole,
  type Role,
  type Viewer,
} from '../people';
import { ACCESS_DENIED, Refusal } from '../refusal';
import { type Order, ORDER_KINDS, type OrderKind, type OrderSummary } from './order';

const MANAGER_OF: Record<OrderKind, ManagerRole> = {
  yard: 'container_manager',
  trucking: 'transport_manager',
};

/** Everyone who may see an order: whole roles, and people in the role that they hold on it. */
export interface Audience {
  roles: Role[];
  people: Viewer[];
}

export function managersOf(order: Pick<OrderSummary, 'kind'>): { role: ManagerRole } {
  return { role: MANAGER_OF[order.kind] };
}

export function kindManagedBy(role: Role): OrderKind | undefined {
  return ORDER_KINDS.find((kind) => MANAGER_OF[kind] === role);
}

export function manages(viewer: Viewer, order: Pick<OrderSummary, 'kind'>): boolean {
  return viewer.role === MANAGER_OF[order.kind];
}

export function owns(viewer: Viewer, order: Pick<OrderSummary, 'customerId'>): boolean {
  return viewer.role === 'customer' && viewer.id === order.customerId;
}

export function drives(viewer: Viewer, order: Pick<Order, 'drivers'>): boolean {
  return isDriver(viewer.role) && order.drivers[viewer.role]?.id === viewer.id;
}

export function audienceOf(order: Order): Audience {
  const drivers = DRIVER_ROLES.flatMap((role) => {
    const driver = order.drivers[role];
    return driver ? [{ id: driver.id, role }] : [];
  });
  return {
    roles: [MANAGER_OF[order.kind], 'admin'],
    people: [{ id: order.customerId, role: 'customer' }, ...drivers],
  };
}

export function isInAudience(viewer: Viewer, { roles, people }: Audience): boolean {
  return (
    roles.includes(viewer.role) ||
    people.some(({ id, role }) => id === viewer.id && role === viewer.role)
  );
}

export function maySee(viewer: Viewer, order: Order): boolean {
  return isInAudience(viewer, audienceOf(order));
}

/** Outside the office, even the fact that a draft fault waits is withheld. */
export function summaryFor<Summary extends OrderSummary>(viewer: Viewer, order: Summary): Summary {
  return order.faultToHandle && !isOffice(viewer.role) ? { ...order, faultToHandle: false } : order;
}

/** The order as this person may see it. */
export function orderFor(viewer: Viewer, order: Order): Order {
  if (!maySee(viewer, order)) throw new Refusal(ACCESS_DENIED);
  if (isOffice(viewer.role)) return order;

  const milestones = order.milestones.filter((milestone) => !milestone.setAside);
  const faults = order.faults.filter((fault) => !fault.draft);
  const shown = new Set([...milestones, ...faults].map(({ id }) => id));
  const activity = order.activity.filter(({ subjectId }) => !subjectId || shown.has(subjectId));
  return { ...summaryFor(viewer, order), milestones, faults, activity, formerDriverIds: [] };
}

export function photoUrlsOf(order: Pick<Order, 'milestones' | 'faults'>): string[] {
  return [...order.milestones, ...order.faults].flatMap((entry) => entry.photoUrls);
}

export function maySeePhoto(viewer: Viewer, order: Order, photoUrl: string): boolean {
  return maySee(viewer, order) && photoUrlsOf(orderFor(viewer, order)).includes(photoUrl);
}
