import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { accountRoutes } from '../account/routes';
import { signInRoutes } from '../auth/routes';
import { ApiError } from '../core/ApiError';
import type { Services } from '../core/Services';
import { documentRoutes } from '../documents/routes';
import { feedRoutes } from '../feed/routes';
import { orderRoutes } from '../orders/routes';
import { recipientRoutes } from '../sharing/recipientRoutes';
import { senderRoutes } from '../sharing/senderRoutes';
import { siteImportRoutes, siteSearchRoutes } from '../sites/routes';
import { mount } from './guards';
import type { Http, Routes } from './Routes';

const healthRoutes: Routes = (http, { db }) => {
  http.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: z.object({ ok: z.literal(true) }) },
      },
    },
    async () => {
      await db.execute(sql`select 1`).catch(cause => {
        throw new ApiError('unavailable', 'The database is not answering.', {
          cause,
        });
      });
      return { ok: true as const };
    },
  );
};

/** Who may call what, in one place. */
export const mountApi = (http: Http, services: Services): void => {
  mount(http, services, 'anyone', [
    healthRoutes,
    signInRoutes,
    recipientRoutes,
    documentRoutes,
  ]);
  mount(http, services, 'session', [
    accountRoutes,
    orderRoutes,
    siteSearchRoutes,
    senderRoutes,
  ]);
  mount(http, services, 'feedToken', [feedRoutes]);
  mount(http, services, 'adminToken', [siteImportRoutes]);
};
