/** Select lists that read `orders o` straight into the shapes of domain/. */
import { instant } from '../db/select';

function listOf(rows: string): string {
  return `(select coalesce(json_agg(entry), '[]') from (${rows}) entry)`;
}

function nameOf(userId: string): string {
  return `(select display_name from users where id = ${userId})`;
}

function personOf(userId: string): string {
  return `(select json_build_object('id', id, 'displayName', display_name, 'role', role)
    from users where id = ${userId})`;
}

export const SUMMARY_COLUMNS = `
  o.id, o.reference, o.kind, o.status,
  o.customer_id as "customerId", ${nameOf('o.customer_id')} as "customerName",
  o.container_no as "containerNo", o.container_type as "containerType", o.op_type as "opType",
  ${instant('o.planned_time')} as "plannedTime", o.storage_days as "storageDays",
  o.station, o.origin, o.destination, o.notes,
  o.quote_amount::text as "quoteAmount", o.quote_source as "quoteSource",
  o.manager_id as "managerId", o.driver_id as "driverId", o.steps_done as "stepsDone",
  ${instant('o.gate_in_at')} as "gateInAt", ${instant('o.released_at')} as "releasedAt",
  o.repair_to_answer as "repairToAnswer", o.fault_to_handle as "faultToHandle",
  ${instant('o.created_at')} as "createdAt", ${instant('o.updated_at')} as "updatedAt"`;

const MILESTONES = listOf(`
  select id, order_id as "orderId", type,
    ${instant('occurred_at')} as "occurredAt", ${instant('received_at')} as "receivedAt",
    recorded_by as "recordedBy", recorded_by_name as "recordedByName",
    jsonb_path_query_array(photos, '$[*].url') as "photoUrls", photos, description, condition, marks,
    seal_no as "sealNo", truck_plate as "truckPlate", yard_slot as "yardSlot",
    corrections, set_aside as "setAside"
  from milestones where order_id = o.id order by place`);

const FAULTS = listOf(`
  select id, order_id as "orderId", milestone_id as "milestoneId",
    raised_by as "raisedBy", raised_by_name as "raisedByName", raised_role as "raisedRole",
    description, photo_urls as "photoUrls", est_cost::text as "estCost", status, draft,
    customer_note as "customerNote",
    ${instant('created_at')} as "createdAt", ${instant('resolved_at')} as "resolvedAt"
  from faults where order_id = o.id order by created_at, id`);

const ACTIVITY = listOf(`
  select ${instant('activity.at')} as at, actor_id as "actorId", actor_name as "actorName", text,
    subject_id as "subjectId"
  from activity where order_id = o.id order by place`);

export const ORDER_COLUMNS = `${SUMMARY_COLUMNS},
  case when o.base_price is not null then
    json_build_object('basePrice', o.base_price::text, 'perDayStorage', o.per_day_storage::text)
  end as rates,
  ${nameOf('o.manager_id')} as "managerName",
  json_build_object(
    'truck_driver', ${personOf('o.truck_driver_id')},
    'stacker_driver', ${personOf('o.stacker_driver_id')}
  ) as drivers,
  o.former_driver_ids as "formerDriverIds", o.cancellation, o.release_note as "releaseNote",
  ${MILESTONES} as milestones, ${FAULTS} as faults, ${ACTIVITY} as activity`;

/** Of the same kind only, because a manager may not see the other kind. */
export const SAME_CONTAINER = 'container_no = o.container_no and kind = o.kind and id <> o.id';

export const SAME_CONTAINER_ORDERS = listOf(`
  select id, reference, status, ${instant('gate_in_at')} as "gateInAt",
    in_yard as "inYard", arrived_damaged as "arrivedDamaged"
  from orders where ${SAME_CONTAINER}`);
