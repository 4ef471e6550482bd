import { z } from 'zod';

import { centsShape, idShape, instantShape, latShape, lonShape, textShape } from './common';
import { stopShape } from './zone';

export const ENHANCED_OPTIONS = [
  'wheelchair_vehicle',
  'companion',
  'extra_boarding_time',
  'door_side_pickup',
] as const;
export const enhancedOptionShape = z.enum(ENHANCED_OPTIONS);
export type EnhancedOption = z.infer<typeof enhancedOptionShape>;

export const MAX_PASSENGERS = 4;
export const MAX_END_LABEL = 200;
export const tripModeShape = z.enum(['now', 'scheduled']);
export type TripMode = z.infer<typeof tripModeShape>;

const tripRequestFields = z.object({
  originLat: latShape,
  originLon: lonShape,
  destLat: latShape,
  destLon: lonShape,
  /** What the rider calls each end, shown again by "Book again". */
  originLabel: textShape(MAX_END_LABEL).nullish(),
  destLabel: textShape(MAX_END_LABEL).nullish(),
  passengers: z.int().min(1).max(MAX_PASSENGERS),
  enhancedOptions: z
    .array(enhancedOptionShape)
    .max(20)
    .overwrite((options) => [...new Set(options)])
    .default([]),
  mode: tripModeShape,
  requestedTime: instantShape.nullish(),
  acceptsEarlier: z
    .boolean()
    .optional()
    .describe('If the scheduled time is taken, a window before it may be offered too'),
});

export const tripRequestInputShape = tripRequestFields.refine(
  (request) => request.mode === 'now' || Boolean(request.requestedTime),
  { path: ['requestedTime'], message: 'required' },
);
export type TripRequestInput = z.infer<typeof tripRequestInputShape>;

export const tripRequestShape = tripRequestFields.extend({
  id: idShape,
  riderId: idShape,
  createdAt: instantShape,
});
export type TripRequest = z.infer<typeof tripRequestShape>;

export const fareShape = z.object({
  currency: z.literal('USD'),
  totalCents: centsShape,
  lines: z.array(
    z.object({
      kind: z.enum(['flat', 'paratransit', 'attendant']),
      quantity: z.int(),
      unitCents: centsShape,
      amountCents: centsShape,
    }),
  ),
});
export type Fare = z.infer<typeof fareShape>;

export const OFFER_REASONS = [
  'soonest',
  'least_walking',
  'earliest_arrival',
  'step_free',
  'earlier_window',
  'later_window',
] as const;
export type OfferReason = (typeof OFFER_REASONS)[number];

/** What an offer promises, and a trip carries on. */
export const journeyShape = z.object({
  pickupStopId: idShape,
  dropoffStopId: idShape,
  pickupStop: stopShape,
  dropoffStop: stopShape,
  pickupWindowStart: instantShape,
  pickupWindowEnd: instantShape,
  etaDropoff: instantShape,
  /** From the origin to the pickup stop. */
  walkMetres: z.int(),
  walkMinutes: z.int(),
  /** From the drop-off stop to the destination. */
  dropoffWalkMetres: z.int(),
  dropoffWalkMinutes: z.int(),
  hasRamp: z.boolean(),
  fareCents: centsShape,
  fare: fareShape,
  chargeLateCancellation: z.boolean(),
});
export type Journey = z.infer<typeof journeyShape>;

export const proposalShape = journeyShape.extend({
  id: idShape,
  requestId: idShape,
  reasons: z.array(z.enum(OFFER_REASONS)),
  expiresAt: instantShape,
});
export type Proposal = z.infer<typeof proposalShape>;

export const bookingInputShape = z.object({
  proposalId: idShape,
  paymentMethodId: idShape.nullish(),
});
export type BookingInput = z.infer<typeof bookingInputShape>;
