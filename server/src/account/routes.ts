import {
  billingSessionSchema,
  cardListSchema,
  LIMITS,
  profileSchema,
} from '@drug-test-ordering/contract';
import { endSession } from '../auth/sessions';
import { bearerToken } from '../http/guards';
import { NO_CONTENT } from '../http/Routes';
import type { Routes } from '../http/Routes';
import { countOrdersInProgress } from '../orders/readOrders';
import { deleteAccount } from './deleteAccount';

export const accountRoutes: Routes = (http, services) => {
  const { db, gateway } = services;

  http.get(
    '/me',
    {
      schema: {
        summary: 'The signed-in user',
        response: { 200: profileSchema },
      },
    },
    async ({ user }) => ({
      ...user,
      ordersInProgress: await countOrdersInProgress(db, user.id),
    }),
  );

  http.delete(
    '/me',
    { schema: { summary: 'Delete the account', response: NO_CONTENT } },
    async ({ user }, reply) => {
      await deleteAccount(services, user);
      return reply.code(204).send();
    },
  );

  http.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async (request, reply) => {
      await endSession(db, bearerToken(request));
      return reply.code(204).send();
    },
  );

  http.get(
    '/cards',
    { schema: { summary: 'Saved cards', response: { 200: cardListSchema } } },
    async ({ user }) => ({
      cards: (await gateway.listCards(user)).slice(0, LIMITS.cardsListed),
    }),
  );

  http.post(
    '/billing-sessions',
    {
      schema: {
        summary: 'A short-lived link to the billing page',
        response: { 200: billingSessionSchema },
      },
    },
    async ({ user }) => ({ url: await gateway.billingPageUrl(user) }),
  );
};
