import type { ErrorBody, ErrorCode, ErrorDetails } from '@rideshare/rules';
import { AxiosError, isAxiosError } from 'axios';

export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'unexpected';

/** A failed call. It holds no part of the request, so it is safe to log. */
export class ApiError extends Error {
  readonly code: FailureCode;
  readonly details: ErrorDetails;

  constructor(code: FailureCode, details: ErrorDetails = {}) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return new ApiError('unexpected');
  if (error.code === AxiosError.ETIMEDOUT) return new ApiError('timeout');
  if (!error.response) return new ApiError('offline');

  const problem = error.response.data?.error;
  // A proxy's error page and an OAuth error are not in the API's own form.
  if (!problem?.code) {
    return new ApiError(error.response.status >= 500 ? 'server_error' : 'unexpected');
  }
  const { code, message: _inEnglish, ...details } = problem;
  return new ApiError(code, details);
}

/** True when nothing says whether the server did the work. */
export function isUnanswered(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'offline' || code === 'timeout' || code === 'server_error';
}
