import {
  documentLinkSchema,
  driverListSchema,
  driverQuerySchema,
  orderDetailSchema,
  orderPageSchema,
  orderQuerySchema,
  orderRequestSchema,
  paymentStateSchema,
  productListSchema,
  resultSchema,
} from '@drug-test-ordering/contract';
import { z } from 'zod';
import { idempotencyKeyField, idParams } from '../http/Routes';
import type { Routes } from '../http/Routes';
import { cancelOrder } from './cancelOrder';
import { listProducts } from './catalog';
import { listDrivers } from './drivers';
import { linkPassport, linkResult } from './orderDocuments';
import { paymentStateOf, placeOrder } from './placeOrder';
import { listOrders, ownOrder, toOrderDetail } from './readOrders';

export const orderRoutes: Routes = (http, services) => {
  const { db } = services;

  http.get(
    '/products',
    {
      schema: {
        summary: 'The tests on offer',
        response: { 200: productListSchema },
      },
    },
    async () => ({ products: await listProducts(db) }),
  );

  http.get(
    '/drivers',
    {
      schema: {
        summary: 'Drivers from earlier orders',
        querystring: driverQuerySchema,
        response: { 200: driverListSchema },
      },
    },
    ({ user, query }) => listDrivers(db, user.id, query.q),
  );

  http.post(
    '/orders',
    {
      schema: {
        summary: 'Pay for a test',
        description:
          'After a 5xx or no answer, repeat the request with the same key. After a 402 the key is free for another card.',
        headers: z.looseObject({ 'idempotency-key': idempotencyKeyField }),
        body: orderRequestSchema,
        response: { 201: orderDetailSchema },
      },
    },
    async ({ user, headers, body }, reply) => {
      const order = await placeOrder(
        services,
        user,
        headers['idempotency-key'],
        body,
      );
      return reply.code(201).send(await toOrderDetail(services, order));
    },
  );

  http.get(
    '/payments/:idempotencyKey',
    {
      schema: {
        summary: 'What became of a purchase; never charges',
        params: z.object({ idempotencyKey: idempotencyKeyField }),
        response: { 200: paymentStateSchema },
      },
    },
    ({ user, params }) => paymentStateOf(db, user, params.idempotencyKey),
  );

  http.get(
    '/orders',
    {
      schema: {
        summary: 'My orders, newest first',
        querystring: orderQuerySchema,
        response: { 200: orderPageSchema },
      },
    },
    ({ user, query }) => listOrders(db, user.id, query),
  );

  http.get(
    '/orders/:id',
    {
      schema: {
        summary: 'One order with its progress',
        params: idParams,
        response: { 200: orderDetailSchema },
      },
    },
    async ({ user, params }) =>
      toOrderDetail(services, await ownOrder(db, user.id, params.id)),
  );

  http.post(
    '/orders/:id/cancel',
    {
      schema: {
        summary: 'Cancel before collection, for a full refund',
        params: idParams,
        response: { 200: orderDetailSchema },
      },
    },
    async ({ user, params }) =>
      toOrderDetail(services, await cancelOrder(services, user.id, params.id)),
  );

  http.get(
    '/orders/:id/passport',
    {
      schema: {
        summary: 'A 15-minute URL of the passport',
        params: idParams,
        response: { 200: documentLinkSchema },
      },
    },
    async ({ user, params }) =>
      linkPassport(services, await ownOrder(db, user.id, params.id)),
  );

  http.get(
    '/orders/:id/result',
    {
      schema: {
        summary: 'The newest result, with a 15-minute URL of its PDF',
        params: idParams,
        response: { 200: resultSchema },
      },
    },
    async ({ user, params }) =>
      linkResult(services, await ownOrder(db, user.id, params.id)),
  );
};
