import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '@/backend/command';
import { createLog } from '@/backend/log';
import { startServer } from '@/backend/server';
import { readSettings } from '@/backend/settings';
import { ROLE_NAMES } from '@/domain';
import { expo } from '@/scripts/expo';
import { DEMO_PASSWORD, LOGINS } from './demo/logins';
import { seedDemoYard } from './demo/seed';
import { createDatabase, databaseExists, databaseUrl, dropDatabase } from './postgres';
import { localMailbox, localSms } from './stand-ins';

const DATA = join(__dirname, '.data');
const STATE_FILE = join(DATA, 'yard.json');

/** The database goes with this checkout's photos, so each checkout names its own. */
interface DevState {
  database: string;
  secret: string;
  seeded: boolean;
}

async function prepareState(reset: boolean): Promise<DevState> {
  if (existsSync(STATE_FILE)) {
    const kept = JSON.parse(await readFile(STATE_FILE, 'utf8')) as DevState;
    if (kept.seeded && !reset && (await databaseExists(kept.database))) return kept;
    await dropDatabase(kept.database);
  }
  const state = {
    database: `gatetally_dev_${randomBytes(3).toString('hex')}`,
    secret: randomBytes(32).toString('hex'),
    seeded: false,
  };
  await createDatabase(state.database);
  await rm(DATA, { recursive: true, force: true });
  await mkdir(DATA);
  await writeFile(STATE_FILE, JSON.stringify(state));
  return state;
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((link) => link?.family === 'IPv4' && !link.internal);
  if (!found) throw new Error('This machine has no LAN address');
  return found.address;
}

runCommand(async () => {
  const { values: flags } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      port: { type: 'string', default: '3000' },
      'api-port': { type: 'string', default: '8080' },
    },
  });
  const state = await prepareState(flags.reset);
  const settings = readSettings({
    DATABASE_URL: databaseUrl(state.database),
    JWT_SECRET: state.secret,
    // Required, and unused: the local mailbox is handed in below.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'yard@example.com',
    MEDIA_DIR: join(DATA, 'media'),
    PUBLIC_URL: `http://${flags.lan ? lanAddress() : 'localhost'}:${flags.port}`,
    HOST: flags.lan ? '0.0.0.0' : '127.0.0.1',
    PORT: flags['api-port'],
    COMPANY_NAME: 'Northquay Container Yard',
    TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  const server = await startServer(settings, {
    log: createLog(),
    mailer: localMailbox,
    sms: localSms,
  });
  if (!state.seeded) {
    console.log('Making the demo yard…');
    await seedDemoYard(server.backend);
    await writeFile(STATE_FILE, JSON.stringify({ ...state, seeded: true }));
  }

  // Expo takes the page's template only from inside its project root, which here is dev/.
  await cp(join(__dirname, '../public'), join(DATA, 'public'), { recursive: true });
  const bundler = expo(
    ['start', __dirname, '--web', '--port', flags.port, flags.lan ? '--lan' : '--localhost'],
    {
      EXPO_PUBLIC_API_PORT: flags['api-port'],
      EXPO_PUBLIC_FOLDER: '.data/public',
      EXPO_NO_METRO_LAZY: '1',
      BROWSER: 'none',
    },
    ['ignore', 'inherit', 'inherit'],
  );
  const logins = Object.values(LOGINS).map(
    ({ role, email }) => `  ${ROLE_NAMES[role].padEnd(22)}${email}`,
  );
  console.log(
    [
      `\nGateTally: ${settings.PUBLIC_URL}`,
      `Test logins, all with the password ${DEMO_PASSWORD}`,
      ...logins,
      '',
    ].join('\n'),
  );

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => bundler.kill());
  await once(bundler, 'exit');
  await server.stop();
});
