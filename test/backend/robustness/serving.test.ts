import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { onServer } from '@/dev/postgres';
import { refusal, test } from '../fixture';

test('the health check fails while the database is away, which signs nobody out', async ({
  ownYard,
}) => {
  const { nobody, customer, settings } = await ownYard();
  const name = new URL(settings.DATABASE_URL).pathname.slice(1);
  await onServer(`alter database "${name}" allow_connections false`);
  await onServer(
    'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
    [name],
  );
  expect(await nobody.call('GET', '/health')).toMatchObject(refusal(503, 'unavailable'));
  expect((await customer.call('GET', '/orders')).status).toBeGreaterThanOrEqual(500);

  await onServer(`alter database "${name}" allow_connections true`);
  expect(await nobody.ok('GET', '/health')).toEqual({ ok: true });
  expect((await customer.call('GET', '/orders')).status).toBe(200);
});

test('answers are not cached, sniffed, framed or shared with another origin', async ({ yard }) => {
  const headersFrom = async (origin: string) =>
    Object.fromEntries((await yard.customer.call('GET', '/orders', undefined, { origin })).headers);
  expect(await headersFrom('http://yard.example.com')).toMatchObject({
    'access-control-allow-origin': 'http://yard.example.com',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining(`frame-ancestors 'none'`),
  });
  expect(await headersFrom('http://other.example.com')).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

test('the web app is served at each of its routes, with scripts compressed and cached', async ({
  ownYard,
  onTestFinished,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'gatetally-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'web/_expo'), { recursive: true });
  const files = {
    'web/index.html': 'page',
    'web/_expo/a.js': 'script',
    'web/_expo/a.js.gz': gzipSync('script'),
    'server.js': 'private',
  };
  for (const [path, content] of Object.entries(files)) await writeFile(join(folder, path), content);
  const yard = await ownYard({ webAppDir: join(folder, 'web') });

  async function get(path: string) {
    const response = await fetch(yard.url + path);
    return {
      status: response.status,
      text: await response.text(),
      ...Object.fromEntries(response.headers),
    };
  }
  for (const path of ['/', '/order/42', '/..%2Fserver.js', '/%00', '/%E0%A4%A']) {
    expect(await get(path), path).toMatchObject({ text: 'page', 'cache-control': 'no-cache' });
  }
  expect(await get('/_expo/a.js')).toMatchObject({
    text: 'script',
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(await get('/_expo/gone.js')).toMatchObject({ status: 404, 'cache-control': 'no-cache' });
  expect(await yard.customer.call('GET', '/nowhere')).toMatchObject(refusal(404, 'not_found'));
});

test('a request that loses its database connection is told to try again', async ({ ownYard }) => {
  const { customer, backend, sql } = await ownYard();
  const holder = await backend.db.$client.connect();
  await holder.query('begin; lock table price_rules');
  const answer = customer.call('GET', '/price-rules').finally(() => holder.release(true));
  const cutTheWaiter = () =>
    sql(
      'select pg_terminate_backend(pid) from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
      [holder.processID],
    );
  await expect.poll(cutTheWaiter, { timeout: 20_000 }).toHaveLength(1);

  expect(await answer).toMatchObject(refusal(503, 'unavailable'));
  expect((await customer.call('GET', '/price-rules')).status).toBe(200);
});
