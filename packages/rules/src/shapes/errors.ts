import { z } from 'zod';

import { instantShape } from './common';

/** Why a well-formed call was refused; each travels with status 409. */
const REFUSAL_CODES = [
  'outside_zone',
  'too_close',
  'too_soon',
  'too_far_ahead',
  'outside_hours',
  'not_eligible',
  'no_stop_nearby',
  'no_vehicle',
  'proposal_expired',
  'proposal_unavailable',
  'trip_limit',
  'card_required',
  'card_in_use',
  'invalid_state',
  'active_trip',
  'cancel_cost_changed',
  'place_limit',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export const ERROR_CODES = [
  ...REFUSAL_CODES,
  'invalid_input',
  'unauthorised',
  'card_declined',
  'not_found',
  'too_large',
  'rate_limited',
  'server_error',
  'processor_unavailable',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

const errorDetailsShape = z.object({
  /** `outside_hours`: null when no opening is known. */
  nextOpening: instantShape.nullable().optional(),
  /** `too_soon` */
  earliest: instantShape.optional(),
  /** `too_far_ahead` */
  latest: instantShape.optional(),
  /** `outside_zone` and `no_stop_nearby`: the end of the trip that is at fault. */
  end: z.enum(['origin', 'destination']).optional(),
  /** `cancel_cost_changed` */
  chargeCents: z.int().optional(),
  /** `invalid_input` */
  fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsShape>;

export type Refusal = ErrorDetails & { code: RefusalCode };

export const errorBodyShape = z.object({
  error: errorDetailsShape.extend({ code: z.enum(ERROR_CODES), message: z.string() }),
});
export type ErrorBody = z.infer<typeof errorBodyShape>;
