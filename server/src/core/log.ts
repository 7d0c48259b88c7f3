import pino from 'pino';
import type { Logger } from 'pino';

/**
 * An error without its message: the database, SMTP servers and processors all
 * quote what they were sent, and that includes birth dates and addresses.
 */
const describeError = (error: unknown, depth = 0): object => {
  if (!(error instanceof Error) || depth > 3) {
    return { type: typeof error };
  }
  const { code, responseCode, constraint } = error as Error &
    Record<string, unknown>;
  const frames = error.stack
    ?.replace(error.message, '')
    .match(/(?<=^ {4}at ).*$/gm);
  return {
    type: error.constructor.name,
    code,
    responseCode,
    constraint,
    at: frames?.slice(0, 6),
    cause: error.cause ? describeError(error.cause, depth + 1) : undefined,
  };
};

export const createLog = (level: string): Logger =>
  pino(
    {
      level,
      serializers: {
        err: error => describeError(error),
        // URLs hold tokens and locations.
        req: request => ({ method: request.method }),
        res: reply => ({ status: reply.statusCode }),
      },
    },
    // Batches lines under load, and flushes at exit.
    pino.destination({ sync: false }),
  );
