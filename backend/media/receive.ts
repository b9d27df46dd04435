import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import Busboy, { type BusboyInstance } from '@fastify/busboy';
import { invalid, type Objection, Refusal } from '@/domain';
import { SERVER_LIMITS } from '../limits';

const { photoBytes } = SERVER_LIMITS;

const NO_FILE = invalid({ file: 'Send one whole photo as the multipart field “file”' });
const TOO_LARGE: Objection = {
  code: 'too_large',
  message: `A photo is at most ${photoBytes / 2 ** 20} MB`,
};

function openForm(request: IncomingMessage): BusboyInstance {
  try {
    return new Busboy({
      headers: { 'content-type': request.headers['content-type'] ?? '' },
      limits: { files: 1, fields: 0 },
    });
  } catch {
    throw new Refusal(NO_FILE);
  }
}

/** Streams the request's photo to a file, so that a slow upload holds no memory. */
export function receivePhoto(request: IncomingMessage, path: string): Promise<void> {
  if (Number(request.headers['content-length']) > photoBytes) throw new Refusal(TOO_LARGE);
  const form = openForm(request);
  const writing = new AbortController();

  return new Promise((resolve, reject) => {
    let received = 0;
    let found = false;
    const refuse = (objection: Objection): void => {
      reject(new Refusal(objection));
      request.unpipe(form);
      writing.abort();
    };

    form.on('file', (field, file) => {
      file.on('error', () => refuse(NO_FILE));
      if (field !== 'file') return refuse(NO_FILE);
      found = true;
      // Listening first tells a fault of the disk's from one of the sender's.
      const disk = createWriteStream(path).on('error', reject);
      pipeline(file, disk, { signal: writing.signal }).then(resolve, reject);
    });
    form.on('finish', () => found || refuse(NO_FILE));
    form.on('error', () => refuse(NO_FILE));
    finished(request, (cutOff) => cutOff && refuse(NO_FILE));
    request.pipe(form);
    request.on('data', (chunk: Buffer) => {
      received += chunk.length;
      if (received > photoBytes) refuse(TOO_LARGE);
    });
  });
}
