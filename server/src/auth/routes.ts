import {
  codeRequestSchema,
  sessionSchema,
  verifyRequestSchema,
} from '@drug-test-ordering/contract';
import { z } from 'zod';
import type { Routes } from '../http/Routes';
import { redeemCode, sendCode } from './signInCodes';

export const signInRoutes: Routes = (http, services) => {
  http.post(
    '/auth/code',
    {
      schema: {
        summary: 'Email a sign-in code',
        body: codeRequestSchema,
        response: { 202: z.object({}) },
      },
    },
    async (request, reply) => {
      await sendCode(services, request.body.email, request.ip);
      return reply.code(202).send({});
    },
  );

  http.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Trade a code for a session',
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async request => ({
      token: await redeemCode(services, request.body, request.ip),
    }),
  );
};
