import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { lineField } from '@drug-test-ordering/contract';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '../core/Services';

export type Http = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A subject's routes. Who may call them is decided where they are mounted. */
export type Routes = (http: Http, services: Services) => void;

export const NO_CONTENT = { 204: z.undefined() };

/** A malformed id answers 404, like any other that is not the caller's. */
export const idParams = z.object({ id: z.guid() });

export const idempotencyKeyField = lineField(
  'Send an Idempotency-Key header.',
  200,
);
