import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { expect, onTestFinished, vi } from 'vitest';
import { turnOf } from '@/domain';
import { NoAnswer } from '@/lib/api';
import { startLiveSync } from '@/lib/live/sync';
import { cacheMilestone, JOBS_KEY, orderKey, cacheOrder } from '@/lib/order-cache';
import { sendInBackground } from '@/lib/outbox/background';
import { restoreSession } from '@/lib/session';
import { openWorkspace } from '@/lib/workspace';
import { useSession } from '@/store/session';
import { test } from '../backend/fixture';
import { record, view } from '../support/steps';
import { yardOrder } from '../support/yard';
import { noSignal, outboxOf } from './support/outbox';

vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove: () => {} }) } }));
vi.mock('react-native-toast-message', () => ({}));
vi.mock('expo-router', () => ({}));
vi.mock('@/lib/live/socket', () => ({ openSocket: () => ({ close: () => {} }) }));

/** Opens a workspace on the persisted cache, as a cold start does. */
async function restoreWorkspace(services) {
  await restoreSession(services.device);
  const workspace = openWorkspace(services, useSession.getState().session);
  await persistQueryClientRestore({
    queryClient: workspace.queryClient,
    ...workspace.persistOptions,
  });
  return workspace;
}

function persistCache({ queryClient, persistOptions }) {
  return persistQueryClientSave({ queryClient, ...persistOptions });
}

/** Assigns an order to the stacker driver and caches it on their device. */
async function createCachedJob(yard, form = yardOrder()) {
  const order = await view(yard.stacker, await yard.assignedOrder(form));
  const outbox = outboxOf(yard.stacker);
  const workspace = await restoreWorkspace(outbox.services);
  const { queryClient } = workspace;
  cacheOrder(queryClient, order);
  queryClient.setQueryData(JOBS_KEY, {
    pages: [{ items: [order], nextCursor: null }],
    pageParams: [null],
  });
  await persistCache(workspace);
  return { order, outbox, workspace, queryClient };
}

async function queueGateIn(outbox, order) {
  outbox.faults.all = noSignal;
  await outbox.capture(order);
  delete outbox.faults.all;
}

test('a gate-in sent by the background task is in the cache after a restart', async ({ yard }) => {
  const { order, outbox } = await createCachedJob(yard);
  await queueGateIn(outbox, order);
  // A headless launch does not restore the session store.
  useSession.setState({ session: undefined });

  await sendInBackground(outbox.services);

  const { queryClient } = await restoreWorkspace(outbox.services);
  const expected = { status: 'completed', milestones: [{ type: 'gate_in' }] };
  expect(queryClient.getQueryData(orderKey(order.id))).toMatchObject(expected);
  expect(queryClient.getQueryData(JOBS_KEY)).toMatchObject({ pages: [{ items: [expected] }] });
});

test('a gate-in sent by the background task updates the cache of a mounted app', async ({
  yard,
}) => {
  const { order, outbox, workspace, queryClient } = await createCachedJob(yard);
  onTestFinished(startLiveSync(workspace));
  await queueGateIn(outbox, order);

  await sendInBackground(outbox.services);

  expect(queryClient.getQueryData(orderKey(order.id))).toMatchObject({ status: 'completed' });
});

test('a confirmed gate-in is not offered again when the cached order lacks the pickup', async ({
  yard,
}) => {
  const { order, queryClient } = await createCachedJob(
    yard,
    yardOrder({ opType: 'pickup_distribute' }),
  );
  await record(yard.trucker, order, 'station_pickup');

  cacheMilestone(queryClient, await record(yard.stacker, order, 'gate_in'));

  expect(turnOf(queryClient.getQueryData(orderKey(order.id)), yard.stacker.user)).toBeNull();
});

test('a response that predates a confirmed milestone does not overwrite it', async ({ yard }) => {
  const { order, queryClient } = await createCachedJob(yard);
  cacheMilestone(queryClient, await record(yard.stacker, order, 'gate_in'));

  cacheOrder(queryClient, order);

  expect(queryClient.getQueryData(orderKey(order.id))).toMatchObject({ status: 'completed' });
});

test('an outdated response leaves an invalidated order invalidated', async ({ yard }) => {
  const { order, queryClient } = await createCachedJob(yard);
  await queryClient.invalidateQueries();

  cacheOrder(queryClient, { ...order, updatedAt: '2020-01-01T00:00:00.000Z' });

  expect(queryClient.getQueryState(orderKey(order.id))).toMatchObject({ isInvalidated: true });
});

test('a query whose refetch failed is restored with its data and no error', async ({ yard }) => {
  const { order, outbox, workspace, queryClient } = await createCachedJob(yard);
  const queryKey = orderKey(order.id);
  const queryFn = () => Promise.reject(new NoAnswer('offline'));
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });
  await persistCache(workspace);

  const restored = await restoreWorkspace(outbox.services);

  expect(restored.queryClient.getQueryState(queryKey)).toMatchObject({
    data: order,
    error: null,
    isInvalidated: true,
  });
});
