import { expect, test, vi } from 'vitest';
import { HEARTBEAT_INTERVAL, HOUR, SIGNED_OUT_CLOSE_CODE } from '@/domain';
import { openSocket } from '@/lib/live/socket';
import { scriptSocketsAndTime, sockets } from '../support/socket';

scriptSocketsAndTime();

function connect() {
  const handlers = { onEvent: vi.fn(), onDown: vi.fn(), onSignedOut: vi.fn() };
  return { ...handlers, ...openSocket('https://yard.example.com/api', 'secret', handlers) };
}

function pauseAfterDrop() {
  const droppedAt = Date.now();
  sockets.at(-1).drop();
  vi.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

test('the token goes in the first message, and not in the address', () => {
  connect();
  sockets[0].onopen();
  expect(sockets).toMatchObject([
    { url: 'wss://yard.example.com/api/events', sent: [{ token: 'secret' }] },
  ]);
});

test('a socket is kept while its heart beats, and replaced when it goes quiet', () => {
  const { onDown } = connect();
  for (let beats = 0; beats < 10; beats += 1) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL);
    sockets[0].hear({ type: 'heartbeat' });
  }
  expect(onDown).not.toHaveBeenCalled();

  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL);
  expect(onDown).toHaveBeenCalledOnce();
  expect(sockets).toMatchObject([{ closed: true }, { closed: false }]);
});

test('a socket that hangs while connecting is replaced, and is not heard afterwards', () => {
  const { onEvent } = connect();
  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL);
  sockets[0].hear({ type: 'prices' });
  sockets[1].hear({ type: 'ready' });
  expect(onEvent).toHaveBeenCalledExactlyOnceWith({ type: 'ready' });
});

test('pauses double up to 15 seconds, vary by chance, and start over after a success', () => {
  const random = vi.spyOn(Math, 'random').mockReturnValue(1);
  connect();
  const pauses = Array.from({ length: 7 }, pauseAfterDrop);
  expect(pauses).toEqual([500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]);
  sockets.at(-1).hear({ type: 'ready' });
  random.mockReturnValue(0);
  expect(pauseAfterDrop()).toBe(250);
});

test('a token that the server turns away is not tried again', () => {
  const { onSignedOut } = connect();
  sockets[0].drop(SIGNED_OUT_CLOSE_CODE);
  vi.advanceTimersByTime(HOUR);
  expect(onSignedOut).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(1);
});

test('closing during a pause ends the retries', () => {
  const { close } = connect();
  sockets[0].drop();
  close();
  vi.advanceTimersByTime(HOUR);
  expect(sockets).toHaveLength(1);
});
