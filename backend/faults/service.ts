import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  discardDraft,
  type Fault,
  type FaultForm,
  faultOf,
  type FaultUpdate,
  notFound,
  type Person,
  raiseFault,
  Refusal,
  updateFault,
} from '@/domain';
import type { Backend } from '../backend';
import { faults } from '../db/schema';
import { ownUploads } from '../media/sql';
import { changeOrder } from '../orders/service';

async function orderIdOf({ db }: Backend, faultId: string): Promise<string> {
  const [row] = await db
    .select({ orderId: faults.orderId })
    .from(faults)
    .where(eq(faults.id, faultId));
  if (!row) throw new Refusal(notFound('fault'));
  return row.orderId;
}

export async function createFault(
  backend: Backend,
  actor: Person,
  orderId: string,
  { id = randomUUID(), ...form }: FaultForm & { id?: string },
): Promise<Fault> {
  await backend.rateLimits.spend({ reports: actor.id });
  const uploads = await ownUploads(backend.db, actor.id, form.photoUrls);
  const saved = await changeOrder(backend, actor, orderId, (order, act) =>
    raiseFault(order, act, { ...form, id }, uploads),
  );
  return faultOf(saved, id);
}

export async function changeFault(
  backend: Backend,
  actor: Person,
  faultId: string,
  update: FaultUpdate,
): Promise<Fault> {
  const saved = await changeOrder(backend, actor, await orderIdOf(backend, faultId), (order, act) =>
    updateFault(order, act, faultId, update),
  );
  return faultOf(saved, faultId);
}

export async function discardFault(
  backend: Backend,
  actor: Person,
  faultId: string,
): Promise<void> {
  await changeOrder(backend, actor, await orderIdOf(backend, faultId), (order, act) =>
    discardDraft(order, act, faultId),
  );
}
