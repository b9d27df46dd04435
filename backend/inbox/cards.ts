/**
 * Every manager reloads the Inbox at every change, and parsing a page only to write it out again
 * would take most of that time. So PostgreSQL writes each card's JSON, and its flags are added here.
 */
import { type FlagFacts, flagsFor, type Instant, type SameContainerOrder } from '@/domain';
import { instant } from '../db/select';
import { SAME_CONTAINER, SAME_CONTAINER_ORDERS, SUMMARY_COLUMNS } from '../orders/columns';

export interface CardRow extends FlagFacts {
  id: string;
  /** Left out for most containers: those whose other orders are all over, with no damage. */
  others: SameContainerOrder[] | null;
  withoutFlags: string;
}

export const CARD_COLUMNS = `
  o.id, o.container_no as "containerNo", o.status, o.steps_done as "stepsDone",
  ${instant('o.planned_time')} as "plannedTime", ${instant('o.gate_in_at')} as "gateInAt",
  case when (
    select true from orders where ${SAME_CONTAINER} and (is_open or in_yard or arrived_damaged) limit 1
  ) then ${SAME_CONTAINER_ORDERS} end as others,
  (select row_to_json(card)::text
    from (select ${SUMMARY_COLUMNS}, o.missing_drivers as "missingDrivers") card) as "withoutFlags"`;

/** An `InboxOrder`, as JSON text. */
export function cardJson(row: CardRow, now: Instant): string {
  const flags = flagsFor(row, row.others ?? [], now);
  return `${row.withoutFlags.slice(0, -1)},"flags":${JSON.stringify(flags)}}`;
}
