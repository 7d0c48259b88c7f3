import type { ErrorCode, ErrorReply } from '@drug-test-ordering/contract';
import { onlineManager } from '@tanstack/react-query';
import i18next from 'i18next';

/** A request that the server refused or never answered. It holds no URL or request body. */
export class ApiFailure extends Error {
  constructor(
    /** Undefined when no answer came. */
    readonly status?: number,
    readonly reply?: ErrorReply,
    readonly retryAfterSeconds?: number,
  ) {
    super(reply?.code ?? 'no_answer');
  }
}

/** The server's own "no", as opposed to a fault after which the request may have taken effect. */
export const refusalOf = (error: unknown): ErrorReply | undefined =>
  error instanceof ApiFailure && error.status && error.status < 500
    ? error.reply
    : undefined;

export const isRefusedWith = (error: unknown, code: ErrorCode): boolean =>
  refusalOf(error)?.code === code;

export const failureMessage = (error: unknown): string => {
  const refusal = refusalOf(error);
  if (refusal) {
    return Object.values(refusal.fields ?? {}).join(' ') || refusal.message;
  }
  if (error instanceof ApiFailure && error.status) {
    // `unavailable` names the service that is down; other faults have nothing to add.
    return error.reply?.code === 'unavailable'
      ? error.reply.message
      : i18next.t('common:failure.server');
  }
  return i18next.t(
    onlineManager.isOnline()
      ? 'common:failure.unreachable'
      : 'common:failure.offline',
  );
};
