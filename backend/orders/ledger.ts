import { idTaken, type Objection, Refusal, wrongState } from '@/domain';
import { batched } from '../db/batch';
import type { Db } from '../db/connect';
import { isOutage, violatedConstraint } from '../db/errors';
import { loadOrders, type StoredOrder } from './load';
import type { Revision } from './rows';
import { saveRevisions } from './save';

const NO_LONGER_A_DRIVER = wrongState('That person has just been given another role');

/** What it means when a change was sound for its own order and still broke a constraint. */
const CONSTRAINT_OBJECTIONS: Record<string, Objection> = {
  milestones_pkey: idTaken('record'),
  faults_pkey: idTaken('fault'),
  faults_one_per_record: idTaken('record'),
  attachments_media: { code: 'photo_missing', message: 'A photo has expired. Upload it again' },
  orders_truck_duty: NO_LONGER_A_DRIVER,
  orders_stacker_duty: NO_LONGER_A_DRIVER,
};

/** Where whole orders are read and written. Requests that arrive together share a statement. */
export interface Ledger {
  load: (orderId: string) => Promise<StoredOrder | undefined>;
  /** False when someone else changed the order first. */
  save: (revision: Revision) => Promise<boolean>;
}

async function saveTogether(db: Db, revisions: readonly Revision[]): Promise<(boolean | Error)[]> {
  const firstForEachOrder = revisions.filter(
    (revision) => revision === revisions.find(({ order }) => order.id === revision.order.id),
  );
  try {
    const saved = await saveRevisions(db, firstForEachOrder);
    return revisions.map(
      (revision) => firstForEachOrder.includes(revision) && saved.includes(revision.order.id),
    );
  } catch (error) {
    // One change that cannot be stored must not take the others with it.
    if (revisions.length > 1 && !isOutage(error)) {
      return (await Promise.all(revisions.map((revision) => saveTogether(db, [revision])))).flat();
    }
    const objection = CONSTRAINT_OBJECTIONS[violatedConstraint(error) ?? ''];
    return revisions.map(() => (objection ? new Refusal(objection) : (error as Error)));
  }
}

export function createLedger(db: Db): Ledger {
  return {
    load: batched(async (ids) => {
      const stored = await loadOrders(db, ids);
      return ids.map((id) => stored.find(({ order }) => order.id === id));
    }),
    save: batched((revisions) => saveTogether(db, revisions)),
  };
}
