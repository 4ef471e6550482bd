import type { Context } from '../context';
import { ApiError } from '../http/api-error';

/** Awaits a processor call on behalf of a rider, who is told to try again if it fails. */
export async function askProcessor<T>({ log }: Context, call: Promise<T>): Promise<T> {
  try {
    return await call;
  } catch (error) {
    log.warn({ err: error }, 'The card processor did not answer');
    throw new ApiError({ code: 'processor_unavailable' });
  }
}
