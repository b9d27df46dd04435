import { once } from 'node:events';
import { WebSocket } from 'ws';
import { plainPhoto } from './photos';

export const JSON_TYPE = { 'content-type': 'application/json' };

/** Calls the API over HTTP as one person, or with no token as nobody. */
export class Caller {
  constructor(
    readonly origin: string,
    readonly token?: string,
    readonly user?,
  ) {}

  get id() {
    return this.user.id;
  }

  /** The same person, calling another server. */
  at(origin: string) {
    return new Caller(origin, this.token, this.user);
  }

  /** `path` is under /api. A FormData body goes as multipart, any other as JSON. */
  call(method: string, path: string, body?, headers = {}) {
    return body === undefined || body instanceof FormData
      ? this.send(method, path, body, headers)
      : this.send(method, path, JSON.stringify(body), { ...JSON_TYPE, ...headers });
  }

  /** Sends the body exactly as given. */
  async send(method: string, path: string, body, headers = {}) {
    const response = await fetch(`${this.origin}/api${path.replace(/^\/api/, '')}`, {
      method,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...headers },
      body,
      duplex: 'half',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(String(bytes)) : bytes,
    };
  }

  /** For steps that must succeed: returns the body, or throws with the refusal. */
  async ok(method: string, path: string, body?) {
    const answer = await this.call(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  async upload(bytes?: Buffer): Promise<string> {
    return (await this.ok('POST', '/media', photoForm(bytes ?? (await plainPhoto())))).url;
  }

  /** Opens the socket and says nothing. */
  async connect() {
    const socket = new WebSocket(`${this.origin.replace('http', 'ws')}/api/events`);
    const closed = new Promise<number>((resolve) => socket.on('close', resolve));
    const events = [];
    socket.on('message', (data) => {
      const event = JSON.parse(String(data));
      if (!event.serverTime) events.push(event);
    });
    await once(socket, 'open');
    return { socket, events, closed };
  }

  /** Opens the socket and waits for `ready`. Later events collect in `events`. */
  async listen() {
    const line = await this.connect();
    line.socket.send(JSON.stringify({ token: this.token }));
    await Promise.race([once(line.socket, 'message'), line.closed]);
    return line;
  }
}

export function photoForm(bytes: Buffer) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
