import { sql } from 'drizzle-orm';
import { issueCode } from '@/backend/auth/codes';
import { signInWithCode } from '@/backend/auth/service';
import type { Backend } from '@/backend/backend';
import { setPrice } from '@/backend/prices/service';
import { appointAdmin, changeRole } from '@/backend/users/roles';
import { CONTAINER_TYPES, OP_TYPES, type User } from '@/domain';
import { DEMO_PASSWORD, type Login, LOGINS } from './logins';
import { playStory } from './play';
import { STORIES } from './stories';

export type Cast = Record<Login, User>;

async function signEveryoneUp(backend: Backend): Promise<Cast> {
  const admin = await appointAdmin(backend, LOGINS.admin.email);
  const cast: Partial<Cast> = {};
  for (const [login, { email, name, role }] of Object.entries(LOGINS)) {
    const form = {
      email,
      code: await issueCode(backend, email),
      displayName: name,
      password: DEMO_PASSWORD,
    };
    const { user } = await signInWithCode(backend, form, 'demo');
    cast[login as Login] = await changeRole(backend, admin, user.id, role);
  }
  return cast as Cast;
}

/** Every pair but one, so that "No price for this combination" can be seen. */
async function setPrices(backend: Backend, admin: User): Promise<void> {
  for (const [size, containerType] of CONTAINER_TYPES.entries()) {
    for (const [effort, opType] of OP_TYPES.entries()) {
      if (containerType === '45HQ' && opType === 'storage_deliver') continue;
      const rates = {
        basePrice: String(100 + 30 * size + 55 * effort),
        perDayStorage: String(5 + 2 * size + (effort > 0 ? 3.5 : 0)),
      };
      await setPrice(backend, admin, { containerType, opType }, rates);
    }
  }
}

/** Always takes the step that is due first, so that references and notifications follow the clock. */
async function playInTimeOrder(stories: AsyncGenerator<number, void>[]): Promise<void> {
  const queue = stories.map((steps) => ({ steps, due: 0 }));
  for (let story = queue.shift(); story; story = queue.shift()) {
    const next = await story.steps.next();
    if (!next.done) queue.push({ ...story, due: next.value });
    queue.sort((a, b) => a.due - b.due);
  }
}

/** Fills an empty database through the real services. */
export async function seedDemoYard(backend: Backend): Promise<void> {
  const cast = await signEveryoneUp(backend);
  await setPrices(backend, cast.admin);
  await playInTimeOrder(STORIES.map((story, index) => playStory(backend, cast, story, index)));
  await backend.db.execute(
    sql`update notifications set read = created_at < now() - interval '3 hours'`,
  );
}
