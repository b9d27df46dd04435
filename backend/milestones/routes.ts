import { createRoute } from '@hono/zod-openapi';
import { correctRecord, setRecordAside } from '@/domain';
import { answers, createRouter, creates, takes } from '../http/router';
import { id, idParam } from '../http/schemas';
import { applyRule } from '../orders/apply-rule';
import { order as wholeOrder } from '../orders/schemas';
import { correctionForm, handInForm, milestone, reasonForm, recordForm } from './schemas';
import { receiveHandIn, receiveRecord } from './service';

const recordParams = idParam.extend({ milestoneId: id });

export const milestoneRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/milestones',
      summary: 'Record the next milestone',
      request: { params: idParam, body: takes(recordForm) },
      responses: creates(milestone),
    }),
    async (c) =>
      c.json(
        await receiveRecord(
          c.var.backend,
          c.var.user,
          c.req.valid('param').id,
          c.req.valid('json'),
        ),
        201,
      ),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/hand-ins',
      summary: 'Hand the manager a record that the order will not take, to be kept as set aside',
      request: { params: idParam, body: takes(handInForm) },
      responses: creates(milestone),
    }),
    async (c) =>
      c.json(
        await receiveHandIn(
          c.var.backend,
          c.var.user,
          c.req.valid('param').id,
          c.req.valid('json'),
        ),
        201,
      ),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/milestones/{milestoneId}/correct',
      summary: 'Correct a record, as its manager. The original stays on it',
      request: { params: recordParams, body: takes(correctionForm) },
      responses: answers(wholeOrder),
    }),
    (c) =>
      applyRule(c, (order, act) =>
        correctRecord(order, act, c.req.valid('param').milestoneId, c.req.valid('json')),
      ),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/milestones/{milestoneId}/set-aside',
      summary: 'Set aside the latest record, as its manager, so that it can be made again',
      request: { params: recordParams, body: takes(reasonForm) },
      responses: answers(wholeOrder),
    }),
    (c) =>
      applyRule(c, (order, act) =>
        setRecordAside(order, act, c.req.valid('param').milestoneId, c.req.valid('json').reason),
      ),
  );
