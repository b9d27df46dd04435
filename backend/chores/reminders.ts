import { sql } from 'drizzle-orm';
import { kindManagedBy, MINUTE, type OrderSummary, shiftInstant, type Viewer } from '@/domain';
import type { Backend } from '../backend';
import { inTransaction } from '../db/connect';
import { select } from '../db/select';
import { reminderMail } from '../mail/letters';
import { SUMMARY_COLUMNS } from '../orders/columns';

type Manager = Viewer & { email: string };

/** The orders count as mailed only if the mail server takes the digest, and then never go again. */
function remind(backend: Backend, manager: Manager): Promise<void> {
  const { settings, mailer, yard } = backend;
  const placedBy = shiftInstant(backend.now(), -settings.REMINDER_MINUTES * MINUTE);
  return inTransaction(backend.db, async (db) => {
    const waiting = await select<OrderSummary>(
      db,
      sql`with claimed as (
          insert into reminders (user_id, order_id)
          select ${manager.id}, id from orders
          where kind = ${kindManagedBy(manager.role)} and status = 'submitted' and created_at <= ${placedBy}
          order by number
          on conflict do nothing
          returning order_id)
        select ${sql.raw(SUMMARY_COLUMNS)} from claimed join orders o on o.id = claimed.order_id
        order by o.planned_time`,
    );
    if (waiting.length > 0)
      await mailer.send({ to: manager.email, ...reminderMail(yard, settings.PUBLIC_URL, waiting) });
  });
}

/** A socket cannot wake a closed app, so managers are mailed the orders that go on waiting. */
export async function mailReminders(backend: Backend): Promise<void> {
  const managers = await select<Manager>(
    backend.db,
    sql`select id, role, email from users
      where role in ('container_manager', 'transport_manager') and notifications_enabled and email is not null`,
  );
  for (const manager of managers) {
    await remind(backend, manager).catch((err: unknown) => {
      backend.log.warn(
        { err, userId: manager.id },
        'A reminder could not be mailed, and will be tried again',
      );
    });
  }
}
