import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { ApiError } from './api-error';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.map((issue) => ({
      path: issue.instancePath.slice(1).replaceAll('/', '.'),
      message: issue.message ?? 'invalid',
    }));
    return new ApiError({ code: 'invalid_input', message: error.message, fields });
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 404) return new ApiError({ code: 'not_found' });
  if (statusCode === 413) return new ApiError({ code: 'too_large' });
  if (statusCode === 429) return new ApiError({ code: 'rate_limited' });
  if (statusCode < 500) return new ApiError({ code: 'invalid_input', message });
  return new ApiError({ code: 'server_error' });
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, body } = toApiError(error);
  if (statusCode === 500) request.log.error({ err: error }, 'A request failed');
  return reply.code(statusCode).send(body);
}
