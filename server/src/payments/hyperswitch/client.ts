import type { z } from 'zod';

import { errorShape } from './shapes';

/** Some object does not exist: it may be the business profile. A wrong address has another code. */
export const NOT_FOUND = 'HE_02';

/** Hyperswitch understood the call and said no. Only the code is kept, as the text may quote input. */
export class Refused extends Error {
  constructor(readonly code: string) {
    super(`Hyperswitch refused a call with ${code}`);
  }
}

export type Call = <T>(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  shape: z.ZodType<T>,
  body?: object,
) => Promise<T>;

/** Calls made through one client share its deadline. */
export function createClient(url: string, apiKey: string, signal: AbortSignal): Call {
  return async (method, path, shape, body) => {
    const response = await fetch(`${url.replace(/\/$/, '')}${path}`, {
      method,
      headers: { 'api-key': apiKey, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      // A redirect would carry the key to another address.
      redirect: 'error',
      signal,
    });
    if (!response.ok && ![400, 404, 422].includes(response.status)) {
      await response.body?.cancel();
      throw new Error(`Hyperswitch answered ${response.status}`);
    }
    const answer: unknown = await response.json();
    // A card on the merchant's blocklist is refused with status 200.
    if (response.ok && !errorShape.safeParse(answer).success) return shape.parse(answer);
    throw new Refused(errorShape.parse(answer).error.code);
  };
}

/** Null if the call is refused with one of `codes`. */
export async function unless<T>(codes: string[], call: Promise<T>): Promise<T | null> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof Refused && codes.includes(error.code)) return null;
    throw error;
  }
}
