import { createRoute } from '@hono/zod-openapi';
import { recordOf, Refusal, type Viewer, wrongState } from '@/domain';
import type { Backend } from '../backend';
import { createRouter, REFUSED } from '../http/router';
import { idParam } from '../http/schemas';
import { readPhoto } from '../media/files';
import { mediaIdOf } from '../media/urls';
import { readOrder } from '../orders/service';
import { type Receipt, receiptPage } from './page';

async function gatherReceipt(backend: Backend, viewer: Viewer, orderId: string): Promise<Receipt> {
  const order = await readOrder(backend, viewer, orderId);
  const gateIn = recordOf(order, 'gate_in');
  if (!gateIn) throw new Refusal(wrongState('This order has no gate-in yet'));
  const thumbnails = await Promise.all(
    gateIn.photoUrls.map((url) =>
      readPhoto(backend.settings.MEDIA_DIR, mediaIdOf(url), 'thumbnail'),
    ),
  );
  return { yard: backend.yard, order, gateIn, thumbnails, issuedAt: backend.now() };
}

export const receiptRoutes = createRouter().openapi(
  createRoute({
    method: 'get',
    path: '/orders/{id}/receipt',
    summary: 'The gate-in receipt, as one self-contained page to print',
    request: { params: idParam },
    responses: {
      ...REFUSED,
      200: { description: 'The page', content: { 'text/html': { schema: { type: 'string' } } } },
    },
  }),
  async (c) =>
    c.html(receiptPage(await gatherReceipt(c.var.backend, c.var.user, c.req.valid('param').id))),
);
