import { afterEach, beforeEach, vi } from 'vitest';

/** Every socket that the app has opened in this test. The test plays the server's part. */
export const sockets = [];

class ScriptedSocket {
  sent = [];
  closed = false;

  constructor(readonly url: string) {
    sockets.push(this);
  }

  send(text: string) {
    this.sent.push(JSON.parse(text));
  }

  close() {
    this.closed = true;
  }

  hear(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  drop(code = 1006) {
    this.onclose?.({ code });
  }
}

export function scriptSocketsAndTime() {
  beforeEach(() => {
    sockets.length = 0;
    vi.useFakeTimers().stubGlobal('WebSocket', ScriptedSocket);
  });
  afterEach(() => void vi.useRealTimers().unstubAllGlobals().restoreAllMocks());
}
