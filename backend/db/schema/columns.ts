import { pgEnum } from 'drizzle-orm/pg-core';
import {
  CONDITIONS,
  CONTAINER_TYPES,
  FAULT_STATUSES,
  MILESTONE_TYPES,
  OP_TYPES,
  ORDER_KINDS,
  ORDER_STATUSES,
  QUOTE_SOURCES,
  ROLES,
} from '@/domain';

export const INSTANT = { withTimezone: true, precision: 3, mode: 'string' } as const;
export const MONEY = { precision: 15, scale: 2 } as const;

export const role = pgEnum('role', ROLES);
export const containerType = pgEnum('container_type', CONTAINER_TYPES);
export const opType = pgEnum('op_type', OP_TYPES);
export const orderKind = pgEnum('order_kind', ORDER_KINDS);
export const orderStatus = pgEnum('order_status', ORDER_STATUSES);
export const quoteSource = pgEnum('quote_source', QUOTE_SOURCES);
export const milestoneType = pgEnum('milestone_type', MILESTONE_TYPES);
export const condition = pgEnum('container_condition', CONDITIONS);
export const faultStatus = pgEnum('fault_status', FAULT_STATUSES);
