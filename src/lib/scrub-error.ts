import { ApiError } from './api-error';

/** Hermes's `at name (file:1:2)`. */
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

/**
 * A copy that keeps only the kind of error and where it was thrown. Messages quote their input, and
 * no pattern can find a name or a health need in free text, so none is passed on.
 */
export function scrubError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);
  const scrubbed = new Error(error instanceof ApiError ? error.code : error.name);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  scrubbed.name = error.name;
  scrubbed.stack = [`${scrubbed.name}: ${scrubbed.message}`, ...frames].join('\n');
  return scrubbed;
}
