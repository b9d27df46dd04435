import { hc } from 'hono/client';
import type { Api } from '@/backend/app';
import { type Objection, Refusal, REFUSAL_STATUS, type RefusalCode } from '@/domain';
import { setClockBy } from './clock';
import type { Services } from './services';

const ANSWER_TIMEOUT = 15_000;
/** An upload is given the time that it takes at this many bytes a second. */
const SLOWEST_LINK = 2_000;

export type ApiClient = ReturnType<typeof hc<Api>>;

/** No answer came, so the request may or may not have reached the server. */
export class NoAnswer extends Error {}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof Refusal && codes.includes(error.code);
}

/** Whether the same request might go through if it is simply sent again later. */
export function isPassing(error: unknown): boolean {
  return !(error instanceof Refusal) || isRefusal(error, 'unavailable', 'rate_limited');
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong. Try again';
}

async function errorFrom(response: Response): Promise<Error> {
  // A proxy in front of the server answers its own errors in HTML.
  const body = (await response.json().catch(() => null)) as Objection | null;
  return body && body.code in REFUSAL_STATUS
    ? new Refusal(body)
    : new Error('The server had a problem. Try again');
}

function timeAllowed({ body }: RequestInit): number {
  const bytes = body instanceof FormData ? (body.get('file') as Blob).size : 0;
  return ANSWER_TIMEOUT + (bytes / SLOWEST_LINK) * 1_000;
}

/** Reads the whole answer within the time allowed, so that a connection cut halfway counts as none. */
async function exchange(
  { fetch, device }: Services,
  url: string,
  init: RequestInit,
): Promise<Response> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), timeAllowed(init));
  const sentAt = Date.now();
  try {
    const response = await fetch(url, { ...init, signal: patience.signal });
    const serverTime = response.headers.get('date');
    if (serverTime) setClockBy(device.store, serverTime, sentAt).catch(console.warn);
    return new Response(await response.text(), { status: response.status });
  } catch {
    throw new NoAnswer(
      patience.signal.aborted
        ? 'The server took too long to answer'
        : 'You are offline. This needs a connection',
    );
  } finally {
    clearTimeout(timer);
  }
}

interface Credentials {
  token: string;
  onRejected?: () => void;
}

export function createApi(services: Services, credentials?: Credentials): ApiClient {
  return hc<Api>(services.apiUrl, {
    headers: credentials ? { Authorization: `Bearer ${credentials.token}` } : {},
    fetch: async (url: RequestInfo | URL, init: RequestInit = {}) => {
      const response = await exchange(services, String(url), init);
      if (response.ok) return response;
      const error = await errorFrom(response);
      if (isRefusal(error, 'unauthenticated')) credentials?.onRejected?.();
      throw error;
    },
  });
}

export async function answerOf<Body>(call: Promise<{ json: () => Promise<Body> }>): Promise<Body> {
  // On Android, an answer that was cut short is handed over as if it were whole.
  return (await call).json().catch(() => {
    throw new NoAnswer('The connection broke off. Try again');
  });
}

export async function uploadPhoto(api: ApiClient, photo: Blob): Promise<string> {
  const body = new FormData();
  body.append('file', photo);
  return (await answerOf(api.media.$post(undefined, { init: { body } }))).url;
}
