import {
  feedEventSchema,
  feedPageSchema,
  feedQuerySchema,
  feedReceiptSchema,
  LIMITS,
} from '@drug-test-ordering/contract';
import type { Routes } from '../http/Routes';
import { pullOrders } from './pullOrders';
import { takeEvent } from './takeEvent';

export const feedRoutes: Routes = (http, services) => {
  http.get(
    '/feed/orders',
    {
      schema: {
        summary: 'New and cancelled orders since the cursor',
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    ({ query }) => pullOrders(services.db, query.cursor),
  );

  http.post(
    '/feed/events',
    {
      // Room for the largest PDF in base64 with line breaks.
      bodyLimit: 1.5 * LIMITS.resultBytes,
      schema: {
        summary: 'Report a stage or a result',
        body: feedEventSchema,
        response: { 200: feedReceiptSchema },
      },
    },
    ({ body }) => takeEvent(services, body),
  );
};
