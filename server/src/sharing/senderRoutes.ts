import {
  shareListSchema,
  shareRequestSchema,
  shareSchema,
} from '@drug-test-ordering/contract';
import { z } from 'zod';
import { idempotencyKeyField, idParams, NO_CONTENT } from '../http/Routes';
import type { Routes } from '../http/Routes';
import { ownOrder } from '../orders/readOrders';
import { createShare } from './createShare';
import { listShares } from './listShares';
import { revokeShare } from './revokeShare';

export const senderRoutes: Routes = (http, services) => {
  http.post(
    '/orders/:id/shares',
    {
      schema: {
        summary: 'Email a seven-day link to the result',
        params: idParams,
        headers: z.looseObject({
          'idempotency-key': idempotencyKeyField.optional(),
        }),
        body: shareRequestSchema,
        response: { 201: shareSchema },
      },
    },
    async ({ user, params, headers, body }, reply) => {
      const share = await createShare(services, {
        userId: user.id,
        orderId: params.id,
        idempotencyKey: headers['idempotency-key'],
        request: body,
      });
      return reply.code(201).send(share);
    },
  );

  http.get(
    '/orders/:id/shares',
    {
      schema: {
        summary: "An order's shares, newest first",
        params: idParams,
        response: { 200: shareListSchema },
      },
    },
    async ({ user, params }) => {
      const order = await ownOrder(services.db, user.id, params.id);
      return listShares(services, user.id, order.id);
    },
  );

  http.delete(
    '/shares/:id',
    {
      schema: {
        summary: 'Revoke a share',
        params: idParams,
        response: NO_CONTENT,
      },
    },
    async ({ user, params }, reply) => {
      await revokeShare(services, user.id, params.id);
      return reply.code(204).send();
    },
  );
};
