import { type SQL, sql } from 'drizzle-orm';
import {
  ACCESS_DENIED,
  CLASH_WINDOW,
  type DriverLoad,
  type DriverRole,
  manages,
  type Order,
  Refusal,
  rolesWithWork,
  shiftInstant,
  type Viewer,
} from '@/domain';
import type { Backend } from '../backend';
import { select } from '../db/select';
import { jobsOf } from '../orders/lists';
import { readOrder } from '../orders/service';

function loadsOf(role: DriverRole, { id, plannedTime }: Order): SQL {
  return sql`
    select u.id, u.display_name as "displayName", u.role, jobs.*
    from users u, lateral (
      select count(*)::int as "activeJobs",
        count(*) filter (where o.id <> ${id} and o.planned_time
          between ${shiftInstant(plannedTime, -CLASH_WINDOW)} and ${shiftInstant(plannedTime, CLASH_WINDOW)}
        ) > 0 as clash
      from orders o where ${jobsOf(sql`u.id`, role)}) jobs
    where u.role = ${role}
    order by u.search_key`;
}

/** The drivers of each role that the order still needs, with how busy each one is. */
export async function driversFor(
  backend: Backend,
  viewer: Viewer,
  orderId: string,
): Promise<DriverLoad[]> {
  const order = await readOrder(backend, viewer, orderId);
  if (!manages(viewer, order)) throw new Refusal(ACCESS_DENIED);
  const byRole = rolesWithWork(order).map((role) =>
    select<DriverLoad>(backend.db, loadsOf(role, order)),
  );
  return (await Promise.all(byRole)).flat();
}
