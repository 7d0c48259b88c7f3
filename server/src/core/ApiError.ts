import { ERROR_STATUS } from '@drug-test-ordering/contract';
import type { ErrorCode, ErrorReply } from '@drug-test-ordering/contract';

type Details = {
  fields?: ErrorReply['fields'];
  retry?: { at: Date; now: Date };
  /** Logged, never shown. */
  cause?: unknown;
};

/** A refusal whose message is fit to show to the caller. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message, { cause: details.cause });
    this.status = ERROR_STATUS[code];
  }
}

export const invalidField = (field: string, message: string): ApiError =>
  new ApiError('invalid_input', message, { fields: { [field]: message } });

/** Also the answer for another user's record, so that ids reveal nothing. */
export const notFound = (what: string): ApiError =>
  new ApiError('not_found', `${what} was not found.`);
