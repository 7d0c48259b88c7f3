import { resolve } from 'node:path';
import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { ApiError } from '../core/ApiError';
import { SetupError } from '../core/settings';
import { SECOND } from '../core/time';
import type { BillingGateway } from './BillingGateway';

/** Under the app's 15 s, so that the app hears the server's answer and not its own time-out. */
export const GATEWAY_TIMEOUT = 10 * SECOND;

const METHODS = [
  'listCards',
  'billingPageUrl',
  'charge',
  'findCharge',
  'refund',
  'removeCustomer',
] as const satisfies (keyof BillingGateway)[];

/** Imports a file, or else a package, whose default export is a gateway. */
export const loadGateway = async (
  specifier: string,
): Promise<BillingGateway> => {
  const location = existsSync(specifier)
    ? pathToFileURL(resolve(specifier)).href
    : specifier;
  const { default: gateway } = await import(location).catch(error => {
    throw new SetupError(
      `BILLING_GATEWAY could not be loaded: ${error.message}`,
    );
  });
  const missing = METHODS.filter(
    method => typeof gateway?.[method] !== 'function',
  );
  if (missing.length > 0) {
    throw new SetupError(
      `The default export of BILLING_GATEWAY lacks ${missing.join(', ')}.`,
    );
  }
  return gateway;
};

const answerInTime = async (call: () => unknown): Promise<unknown> => {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(Object.assign(new Error(), { code: 'ETIMEDOUT' })),
      GATEWAY_TIMEOUT,
    );
  });
  try {
    return await Promise.race([call(), timeout]);
  } catch (cause) {
    throw new ApiError(
      'unavailable',
      'The card processor is not answering. Try again.',
      { cause },
    );
  } finally {
    clearTimeout(timer);
  }
};

/** Whatever the processor does, callers get an answer or a 503 in time. */
export const withTimeouts = (gateway: BillingGateway): BillingGateway =>
  Object.fromEntries(
    METHODS.map(method => [
      method,
      (argument: never) => answerInTime(() => gateway[method](argument)),
    ]),
  ) as BillingGateway;
