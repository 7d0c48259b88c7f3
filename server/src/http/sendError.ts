import type { ErrorReply } from '@drug-test-ordering/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, notFound } from '../core/ApiError';
import { SECOND } from '../core/time';

const fromValidation = ({
  validation = [],
  validationContext,
}: FastifyError): ApiError => {
  if (validationContext === 'params') {
    return notFound('That record');
  }
  const fields: Record<string, string> = {};
  for (const { instancePath, message } of validation) {
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??=
      message ?? 'This is not valid.';
  }
  const summary = Object.entries(fields).map(
    ([field, message]) => `${field}: ${message}`,
  );
  return new ApiError('invalid_input', summary.join(' '), { fields });
};

/** Fastify's own messages can echo the URL or the body, so none is passed on. */
const toApiError = (error: FastifyError, request: FastifyRequest): ApiError => {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return fromValidation(error);
  }
  if (error.statusCode === 413) {
    const kilobytes = Math.floor(request.routeOptions.bodyLimit / 1024);
    const limit =
      kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
    return new ApiError(
      'too_large',
      `The request is larger than this route's limit of ${limit}.`,
    );
  }
  if (error.statusCode === 415) {
    return new ApiError(
      'unsupported_media_type',
      'This route does not take that Content-Type.',
    );
  }
  if (error.statusCode === 400) {
    return new ApiError(
      'invalid_input',
      'The request could not be read. Check that the URL and the JSON are well formed.',
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return notFound('That address');
  }
  return new ApiError(
    'internal',
    'Something went wrong on our side. Try again.',
    { cause: error },
  );
};

export const sendError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const { status, code, message, details } = toApiError(error, request);
  const { fields, retry, cause } = details;
  if (cause) {
    request.log.error(
      { err: cause, route: request.routeOptions.url },
      'request failed',
    );
  }
  if (code === 'too_large') {
    // Fastify would hang up, and a client still uploading would see a broken pipe instead of this reply.
    reply.removeHeader('connection');
  }
  if (retry) {
    reply.header(
      'retry-after',
      Math.max(
        1,
        Math.ceil((retry.at.getTime() - retry.now.getTime()) / SECOND),
      ),
    );
  }
  const body: ErrorReply = {
    code,
    message,
    fields,
    retryAt: retry?.at.toISOString(),
  };
  return reply.code(status).send(body);
};
