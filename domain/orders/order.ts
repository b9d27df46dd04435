import type { ContainerType } from '../containers';
import type { Fault } from '../faults/fault';
import type { Milestone } from '../milestones/milestone';
import type { Amount } from '../money';
import type { DriverRole, Person } from '../people';
import type { OpType, Rates } from '../prices';
import type { Instant } from '../time';

export const ORDER_KINDS = ['yard', 'trucking'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

export const ORDER_STATUSES = [
  'submitted',
  'accepted',
  'quoted',
  'confirmed',
  'assigned',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const QUOTE_SOURCES = ['auto', 'manual'] as const;
export type QuoteSource = (typeof QUOTE_SOURCES)[number];

/** The three lists of orders. An open order whose container is in the yard is on two of them. */
export const SHELVES = ['active', 'in_yard', 'closed'] as const;
export type Shelf = (typeof SHELVES)[number];

export type Whereabouts = 'expected' | 'on_road' | 'in_yard' | 'left_yard' | 'delivered';

export type Crew = Record<DriverRole, Person | null>;

/** What the customer asked for. It never changes once the order is placed. */
export interface OrderTerms {
  kind: OrderKind;
  containerNo: string;
  containerType: ContainerType;
  opType: OpType | null;
  plannedTime: Instant;
  storageDays: number | null;
  station: string | null;
  origin: string | null;
  destination: string | null;
  notes: string | null;
}

/** An order as lists carry it. */
export interface OrderSummary extends OrderTerms {
  id: string;
  reference: string;
  status: OrderStatus;
  customerId: string;
  customerName: string;
  quoteAmount: Amount | null;
  quoteSource: QuoteSource;
  managerId: string | null;
  /** The driver of the next milestone. */
  driverId: string | null;
  /** How many milestones of the sequence are recorded. */
  stepsDone: number;
  gateInAt: Instant | null;
  releasedAt: Instant | null;
  /** Whether a fault waits for the customer's answer. */
  repairToAnswer: boolean;
  /** Whether a fault waits for a manager. Always false outside the office. */
  faultToHandle: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Cancellation {
  /** True when a manager declined, false when the customer cancelled. */
  declined: boolean;
  byId: string;
  byName: string;
  at: Instant;
  reason: string | null;
  suggestedTime: Instant | null;
}

export interface Activity {
  at: Instant;
  actorId: string;
  actorName: string;
  /** What they did, to follow their name: "accepted the order". */
  text: string;
  /** The record or fault that it is about. It is shown to those who may see that. */
  subjectId: string | null;
}

export interface Order extends OrderSummary {
  /** The price table's rates at the time of ordering. */
  rates: Rates | null;
  managerName: string | null;
  drivers: Crew;
  /** Drivers taken off the order, who may still hand in a record made offline. */
  formerDriverIds: string[];
  cancellation: Cancellation | null;
  releaseNote: string | null;
  milestones: Milestone[];
  faults: Fault[];
  activity: Activity[];
}
