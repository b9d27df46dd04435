import assert from 'node:assert';
import {
  asFirstRecorded,
  handInRecord,
  type Milestone,
  type Order,
  type Person,
  type RecordForm,
  recordMilestone,
} from '@/domain';
import type { Backend } from '../backend';
import { ownUploads } from '../media/sql';
import { changeOrder } from '../orders/service';

/** Returns only what the author sent, since they may have lost access to the order before a retry. */
function getSubmittedRecord(order: Order, milestoneId: string): Milestone {
  const record = order.milestones.find(({ id }) => id === milestoneId);
  assert(record);
  const setAside = record.setAside?.byId === record.recordedBy ? record.setAside : null;
  return { ...asFirstRecorded(record), setAside };
}

export async function receiveRecord(
  backend: Backend,
  author: Person,
  orderId: string,
  form: RecordForm,
): Promise<Milestone> {
  const uploads = await ownUploads(backend.db, author.id, form.photoUrls);
  const saved = await changeOrder(backend, author, orderId, (order, act) =>
    recordMilestone(order, act, form, uploads),
  );
  return getSubmittedRecord(saved, form.id);
}

export async function receiveHandIn(
  backend: Backend,
  author: Person,
  orderId: string,
  form: RecordForm & { reason: string },
): Promise<Milestone> {
  await backend.rateLimits.spend({ reports: author.id });
  const uploads = await ownUploads(backend.db, author.id, form.photoUrls);
  const saved = await changeOrder(backend, author, orderId, (order, act) =>
    handInRecord(order, act, form, uploads),
  );
  return getSubmittedRecord(saved, form.id);
}
