import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { createRouter, creates, type Env, REFUSED } from '../http/router';
import { idParam } from '../http/schemas';
import type { PhotoSize } from './files';
import { receivePhoto } from './receive';
import { openPhoto, storePhoto } from './service';

const BINARY = { type: 'string', format: 'binary' } as const;
const image = {
  ...REFUSED,
  200: { description: 'The image', content: { 'image/jpeg': { schema: BINARY } } },
};

async function sendPhoto(c: Context<Env>, mediaId: string, size: PhotoSize): Promise<Response> {
  const bytes = await openPhoto(c.var.backend, c.var.user, mediaId, size);
  return c.body(bytes, 200, {
    'Content-Type': 'image/jpeg',
    'Cache-Control': 'private, max-age=86400',
    // On a shared browser, the next person's token must not find it in the cache.
    Vary: 'Authorization',
  });
}

export const mediaRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/media',
      summary: 'Upload a JPEG, PNG or WebP photo',
      // Described and not validated here: validation would read the whole body into memory.
      requestBody: {
        required: true,
        content: {
          'multipart/form-data': {
            schema: { type: 'object', required: ['file'], properties: { file: BINARY } },
          },
        },
      },
      responses: creates(z.object({ url: z.string(), sha256: z.string() })),
    }),
    async (c) =>
      c.json(
        await storePhoto(c.var.backend, c.var.user, (path) => receivePhoto(c.env.incoming, path)),
        201,
      ),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/media/{id}',
      summary: 'A photo: your own upload, or one on a record that you may see',
      request: { params: idParam },
      responses: image,
    }),
    (c) => sendPhoto(c, c.req.valid('param').id, 'photo'),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/media/{id}/thumbnail',
      summary: 'The same photo within 480 px',
      request: { params: idParam },
      responses: image,
    }),
    (c) => sendPhoto(c, c.req.valid('param').id, 'thumbnail'),
  );
