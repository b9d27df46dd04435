import assert from 'node:assert';
import { and, eq } from 'drizzle-orm';
import {
  ACCESS_DENIED,
  formValue,
  type PriceRule,
  type Rates,
  readRates,
  Refusal,
  type Viewer,
} from '@/domain';
import type { Backend } from '../backend';
import { type Db, inTransaction } from '../db/connect';
import { priceRules } from '../db/schema';
import { broadcast } from '../realtime/broadcast';

type Pair = Pick<PriceRule, 'containerType' | 'opType'>;

export function listPrices(db: Db): Promise<PriceRule[]> {
  return db.select().from(priceRules).orderBy(priceRules.containerType, priceRules.opType);
}

function editPrices<T>(backend: Backend, editor: Viewer, edit: (db: Db) => Promise<T>): Promise<T> {
  if (editor.role !== 'admin') throw new Refusal(ACCESS_DENIED);
  return inTransaction(backend.db, async (db) => {
    await broadcast(db, [{ kind: 'prices' }]);
    return edit(db);
  });
}

export function setPrice(
  backend: Backend,
  editor: Viewer,
  pair: Pair,
  typed: Rates,
): Promise<PriceRule> {
  return editPrices(backend, editor, async (db) => {
    const rates = formValue(readRates(typed));
    const [rule] = await db
      .insert(priceRules)
      .values({ ...pair, ...rates })
      .onConflictDoUpdate({ target: [priceRules.containerType, priceRules.opType], set: rates })
      .returning();
    assert(rule);
    return rule;
  });
}

export function clearPrice(backend: Backend, editor: Viewer, pair: Pair): Promise<void> {
  return editPrices(backend, editor, async (db) => {
    await db
      .delete(priceRules)
      .where(
        and(eq(priceRules.containerType, pair.containerType), eq(priceRules.opType, pair.opType)),
      );
  });
}
