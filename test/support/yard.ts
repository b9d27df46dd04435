import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hashPassword } from '@/backend/auth/passwords';
import { createLog } from '@/backend/log';
import { broadcast } from '@/backend/realtime/broadcast';
import { startServer } from '@/backend/server';
import { readSettings } from '@/backend/settings';
import { createUser, setPasswordHash, updateUser } from '@/backend/users/sql';
import { createDatabase, dropDatabase } from '@/dev/postgres';
import { checkDigitOf, type Role } from '@/domain';
import { Caller } from './caller';

export const PASSWORD = 'a test password';
const passwordHash = hashPassword(PASSWORD);

export const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

let serial = 100_000;

/** A container number with a right check digit, which no other order in this run has. */
export function freshContainerNo() {
  const body = `TSTU${(serial += 1)}`;
  return body + checkDigitOf(body);
}

export function yardOrder(overrides = {}) {
  return {
    kind: 'yard',
    containerNo: freshContainerNo(),
    containerType: '20GP',
    opType: 'empty_storage',
    storageDays: 3,
    station: 'North Station',
    plannedTime: inHours(2),
    ...overrides,
  };
}

export function truckingOrder(overrides = {}) {
  return {
    kind: 'trucking',
    containerNo: freshContainerNo(),
    containerType: '40HQ',
    origin: 'Pier 4',
    destination: 'Eastgate Warehouse',
    plannedTime: inHours(2),
    ...overrides,
  };
}

/** A record with one fresh photo of the author's, ready to send. */
export async function recordBy(author: Caller, type: string, overrides = {}) {
  return {
    id: randomUUID(),
    type,
    occurredAt: inHours(0),
    photoUrls: [await author.upload()],
    description: '',
    ...(type === 'gate_in' && { condition: 'good' }),
    ...overrides,
  };
}

/**
 * Starts the real server on a database of its own, with one person in each role and every pair
 * priced at 100 plus 5 a day, except for 45HQ, which has no prices.
 */
export async function openYard({ env = {}, outside = {}, webAppDir = undefined } = {}) {
  const database = `${process.env.TEST_TEMPLATE}_${randomUUID().slice(0, 8)}`;
  const settings = readSettings({
    DATABASE_URL: await createDatabase(database, process.env.TEST_TEMPLATE),
    JWT_SECRET: randomUUID(),
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'yard@example.com',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'gatetally-')),
    PUBLIC_URL: 'http://yard.example.com',
    PORT: '0',
    COMPANY_NAME: 'Test Yard',
    ...env,
  });
  const mail = [];
  const texts = [];
  const logLines: string[] = [];
  const clock = { aheadBy: 0 };
  const services = {
    log: createLog({ write: (line) => void logLines.push(line) }),
    mailer: { send: async (message) => void mail.push(message) },
    sms: { send: async (message) => void texts.push(message) },
    now: () => new Date(Date.now() + clock.aheadBy).toISOString(),
    ...outside,
  };
  const server = await startServer(settings, services, webAppDir);
  const { url, backend } = server;
  const sql = async (text: string, values?) => (await backend.db.$client.query(text, values)).rows;

  async function addPerson(role: Role, name: string) {
    const created = await createUser(
      backend.db,
      { kind: 'email', value: `p${(serial += 1)}@example.com` },
      name,
    );
    await setPasswordHash(backend.db, created.id, await passwordHash);
    const { token, user } = await backend.sessions.open(
      backend.db,
      await updateUser(backend.db, created, { role }),
    );
    return new Caller(url, token, user);
  }

  await sql(`insert into price_rules (container_type, op_type, base_price, per_day_storage)
    select box, op, 100, 5
    from unnest(enum_range(null::container_type)) box, unnest(enum_range(null::op_type)) op
    where box <> '45HQ'`);
  const people = {
    admin: await addPerson('admin', 'Ada Admin'),
    customer: await addPerson('customer', 'Cora Customer'),
    manager: await addPerson('container_manager', 'Mona Manager'),
    transport: await addPerson('transport_manager', 'Theo Transport'),
    stacker: await addPerson('stacker_driver', 'Sam Stacker'),
    trucker: await addPerson('truck_driver', 'Tess Trucker'),
  };

  /** An order taken as far as Assigned, with every driver that it needs. */
  async function assignedOrder(form = yardOrder()) {
    const { customer, manager, transport, stacker, trucker } = people;
    const path = `/orders/${(await customer.ok('POST', '/orders', form)).id}`;
    if (form.kind === 'trucking') {
      await transport.ok('POST', `${path}/quote`, { amount: '800' });
      await customer.ok('POST', `${path}/confirm`, { amount: '800' });
      return transport.ok('POST', `${path}/assign`, { driverId: trucker.id });
    }
    const truck_driver = form.opType.endsWith('_storage') ? undefined : trucker.id;
    return manager.ok('POST', `${path}/accept`, {
      drivers: { stacker_driver: stacker.id, truck_driver },
    });
  }

  const servers = [server];

  /** Starts another server on the same database and photo folder. */
  async function addServer() {
    servers.push(await startServer(settings, services));
    return servers.at(-1);
  }

  /** Resolves once these sockets have had every event sent so far: events arrive in order. */
  async function caughtUp(...lines) {
    const marked = lines.map(async ({ socket, events }) => {
      while (!events.some(({ type }) => type === 'prices')) await once(socket, 'message');
      events.splice(0, events.length, ...events.filter(({ type }) => type !== 'prices'));
    });
    await Promise.all([...marked, broadcast(backend.db, [{ kind: 'prices' }])]);
  }

  return {
    ...people,
    nobody: new Caller(url),
    url,
    backend,
    settings,
    services,
    mail,
    texts,
    logLines,
    clock,
    sql,
    addPerson,
    addServer,
    assignedOrder,
    caughtUp,
    lastCode: (to: string) =>
      /\d{6}/.exec([...mail, ...texts].findLast((sent) => sent.to === to).text)[0],
    async close() {
      await Promise.all(servers.map(({ stop }) => stop()));
      await dropDatabase(database);
      await rm(settings.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

export type TestYard = Awaited<ReturnType<typeof openYard>>;
