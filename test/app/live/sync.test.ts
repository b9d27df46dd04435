import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { expect, test, vi } from 'vitest';
import { HOUR } from '@/domain';
import { startLiveSync } from '@/lib/live/sync';
import { ORDERS } from '@/lib/order-cache';
import { openWorkspace } from '@/lib/workspace';
import { stacker } from '../../domain/story';
import { newDevice, noSignal } from '../support/outbox';
import { scriptSocketsAndTime, sockets } from '../support/socket';

vi.mock('react-native', () => ({
  AppState: { addEventListener: vi.fn(() => ({ remove: () => {} })) },
}));
vi.mock('react-native-toast-message', () => ({}));
vi.mock('expo-router', () => ({}));
scriptSocketsAndTime();

function signIn() {
  const device = { ...newDevice(), onNetworkChange: vi.fn(() => () => {}) };
  const services = { apiUrl: 'https://yard.example.com/api', fetch: noSignal, device };
  const workspace = openWorkspace(services, { token: 'secret', viewer: stacker });
  const flush = vi.spyOn(workspace.sender, 'flush');
  return { ...workspace, flush, stop: startLiveSync(workspace) };
}

test.each([
  ['the app comes to the front', () => AppState.addEventListener.mock.lastCall[1]('active')],
  ['the network returns', ({ device }) => device.onNetworkChange.mock.lastCall[0](true)],
  ['the socket connects', () => sockets.at(-1).hear({ type: 'ready' })],
  ['an order changes', () => sockets.at(-1).hear({ type: 'order' })],
  ['half a minute has passed', () => vi.advanceTimersByTime(30_000)],
])('after a report of “offline”, the outbox still tries when %s', (_, happen) => {
  const app = signIn();
  app.device.onNetworkChange.mock.lastCall[0](false);
  app.flush.mockClear();
  happen(app);
  expect(app.flush).toHaveBeenCalledOnce();
});

test('the outbox tries at start, and nothing runs on after sign-out', () => {
  const { flush, stop } = signIn();
  stop();
  vi.advanceTimersByTime(HOUR);
  expect(flush).toHaveBeenCalledOnce();
  expect(sockets).toMatchObject([{ closed: true }]);
});

test('what changed while the socket was dead is fetched when it is replaced', async () => {
  let onServer = ['GT-10001'];
  const list = new QueryObserver(signIn().queryClient, {
    queryKey: [ORDERS, 'inbox'],
    queryFn: async () => onServer,
  });
  list.subscribe(() => {});
  await vi.advanceTimersByTimeAsync(1_000);
  onServer = ['GT-10002'];
  await vi.advanceTimersByTimeAsync(20_000);
  expect(list.getCurrentResult().data).toEqual(['GT-10001']);

  sockets[1].hear({ type: 'ready' });
  await vi.advanceTimersByTimeAsync(0);
  expect(list.getCurrentResult().data).toEqual(['GT-10002']);
});
