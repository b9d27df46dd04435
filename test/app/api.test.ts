import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { answerOf, createApi, messageOf, uploadPhoto } from '@/lib/api';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

const PHOTO = new Blob([new Uint8Array(500_000)]);

/** What a call gives, or the message that it fails with, when the answer takes this long. */
async function outcome(call, seconds: number, body = '{"url":"/api/media/1"}') {
  const fetch = (_, { signal }) =>
    new Promise((resolve, reject) => {
      setTimeout(() => resolve(new Response(body)), seconds * 1_000);
      signal.onabort = reject;
    });
  const result = call(createApi({ apiUrl: '/api', fetch })).catch(messageOf);
  await vi.advanceTimersByTimeAsync(seconds * 1_000);
  return result;
}

const read = (api) => answerOf(api.yard.$get());
const upload = (api) => uploadPhoto(api, PHOTO);

test('a photo that takes four minutes on a weak signal still goes up', async () => {
  expect(await outcome(upload, 240)).toBe('/api/media/1');
});

test('a call that hangs is given up, a read much sooner than an upload', async () => {
  expect(await outcome(read, 16)).toBe('The server took too long to answer');
  expect(await outcome(upload, 600)).toBe('The server took too long to answer');
});

test('half an answer counts as none', async () => {
  expect(await outcome(read, 1, '{"companyName":"No')).toBe('The connection broke off. Try again');
});
