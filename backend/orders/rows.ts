/** Turns what domain/ decided into the rows that store it. */
import {
  arrivedDamaged,
  audienceOf,
  type Change,
  type DriverRole,
  isInYard,
  isOpen,
  missingDrivers,
  type Notice,
  type Order,
  photoUrlsOf,
  rolesWithWork,
} from '@/domain';
import type * as tables from '../db/schema';
import { mediaIdOf } from '../media/urls';
import type { Broadcast } from '../realtime/broadcast';
import type { StoredOrder } from './load';

type Row<Table extends { $inferSelect: object }> = Table['$inferSelect'];
type OrderRow = Row<typeof tables.orders>;

/** A change, with the state that it was decided on. A new order has none. */
export interface Revision extends Change {
  before?: StoredOrder;
}

export interface NoticeRow {
  orderId: string;
  userId: string | null;
  role: string | null;
  actorId: string | undefined;
  title: string;
  text: string;
  at: string;
}

/** Everything that a change writes besides the order's own row. */
export interface DependentRows {
  activity: Row<typeof tables.activity>[];
  milestones: Row<typeof tables.milestones>[];
  faults: Row<typeof tables.faults>[];
  discardedFaultIds: string[];
  attachments: Row<typeof tables.attachments>[];
  notices: NoticeRow[];
  broadcasts: { orderId: string; message: Broadcast }[];
}

export const STATE_COLUMNS = [
  'id',
  'version',
  'status',
  'quoteAmount',
  'managerId',
  'truckDriverId',
  'stackerDriverId',
  'formerDriverIds',
  'cancellation',
  'releasedAt',
  'releaseNote',
  'updatedAt',
  'driverId',
  'stepsDone',
  'gateInAt',
  'isOpen',
  'inYard',
  'arrivedDamaged',
  'repairToAnswer',
  'faultToHandle',
  'missingDrivers',
  'truckDuty',
  'stackerDuty',
] as const;

function dutyOf(order: Order, role: DriverRole): DriverRole | null {
  return order.drivers[role] && rolesWithWork(order).includes(role) ? role : null;
}

/** The part of an order's row that can change. */
export function stateRow({
  order,
  before,
}: Revision): Pick<OrderRow, (typeof STATE_COLUMNS)[number]> {
  return {
    id: order.id,
    version: (before?.version ?? 0) + 1,
    status: order.status,
    quoteAmount: order.quoteAmount,
    managerId: order.managerId,
    truckDriverId: order.drivers.truck_driver?.id ?? null,
    stackerDriverId: order.drivers.stacker_driver?.id ?? null,
    formerDriverIds: order.formerDriverIds,
    cancellation: order.cancellation,
    releasedAt: order.releasedAt,
    releaseNote: order.releaseNote,
    updatedAt: order.updatedAt,
    driverId: order.driverId,
    stepsDone: order.stepsDone,
    gateInAt: order.gateInAt,
    isOpen: isOpen(order),
    inYard: isInYard(order),
    arrivedDamaged: arrivedDamaged(order),
    repairToAnswer: order.repairToAnswer,
    faultToHandle: order.faultToHandle,
    missingDrivers: missingDrivers(order),
    truckDuty: dutyOf(order, 'truck_driver'),
    stackerDuty: dutyOf(order, 'stacker_driver'),
  };
}

export function newOrderRow(change: Change, number: number): OrderRow {
  const { order } = change;
  return {
    ...order,
    number,
    basePrice: null,
    perDayStorage: null,
    ...order.rates,
    ...stateRow(change),
  };
}

/** A customer who has since become staff can no longer open their old order, so is told nothing. */
function addressOf(to: Notice['to'], order: Order): Pick<NoticeRow, 'userId' | 'role'> {
  if (typeof to !== 'string') return { userId: null, role: to.role };
  return { userId: to, role: to === order.customerId ? 'customer' : null };
}

/** domain/ never mutates, so a record or a fault that is the same object as before is unchanged. */
export function dependentRows({ order, before, notices, officeOnly }: Revision): DependentRows {
  const orderId = order.id;
  const old = before?.order ?? { ...order, activity: [], milestones: [], faults: [] };
  const known = new Set<object>([...old.activity, ...old.milestones, ...old.faults]);
  const placed = <Entry extends object>(
    entries: Entry[],
  ): (Entry & { orderId: string; place: number })[] =>
    entries.flatMap((entry, place) => (known.has(entry) ? [] : [{ ...entry, orderId, place }]));
  const milestones = placed(order.milestones);
  const faults = placed(order.faults);
  const audience = officeOnly ? { ...audienceOf(order), people: [] } : audienceOf(order);

  return {
    activity: placed(order.activity),
    milestones,
    faults,
    discardedFaultIds: old.faults
      .map(({ id }) => id)
      .filter((id) => !order.faults.some((fault) => fault.id === id)),
    attachments: photoUrlsOf({ milestones, faults }).map((url) => ({
      orderId,
      mediaId: mediaIdOf(url),
    })),
    notices: notices.map(({ to, title, text }) => ({
      orderId,
      ...addressOf(to, order),
      actorId: order.activity.at(-1)?.actorId,
      title,
      text,
      at: order.updatedAt,
    })),
    broadcasts: [{ orderId, message: { kind: 'order', orderId, status: order.status, audience } }],
  };
}
