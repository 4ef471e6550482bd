import { z } from 'zod';

import { enhancedOptionShape, journeyShape, tripModeShape } from './booking';
import { centsShape, idShape, instantShape, pointShape, textShape } from './common';
import type { Notice } from './rider';
import { type VehiclePosition, vehicleShape } from './zone';

export const TRIP_STATES = [
  'booked',
  'dispatched',
  'arriving',
  'onboard',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type TripState = (typeof TRIP_STATES)[number];

/** `none` is a free trip. The states in -ing are decided but not yet confirmed. */
export const PAYMENT_STATES = [
  'none',
  'authorised',
  'lapsed',
  'capturing',
  'captured',
  'capture_failed',
  'voiding',
  'voided',
  'refunding',
  'refunded',
] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

const tripEndShape = pointShape.extend({ label: z.string().nullable() });
export type TripEnd = z.infer<typeof tripEndShape>;

export const tripShape = journeyShape.extend({
  id: idShape,
  riderId: idShape,
  proposalId: idShape,
  state: z.enum(TRIP_STATES),
  /** Rises with every change, so that a late message cannot replace a newer one. */
  version: z.int(),
  mode: tripModeShape,
  origin: tripEndShape,
  destination: tripEndShape,
  passengers: z.int(),
  enhancedOptions: z.array(enhancedOptionShape),
  etaPickup: instantShape,
  /** The window has moved because the vehicle is late. */
  isDelayed: z.boolean(),
  vehicleId: idShape.nullable(),
  /** Has no position until the vehicle has reported one, or once the trip has ended. */
  vehicle: vehicleShape
    .partial({ lat: true, lon: true, heading: true, updatedAt: true })
    .nullable(),
  /** When the vehicle reached the pickup stop. */
  arrivedAt: instantShape.nullable(),
  boardedAt: instantShape.nullable(),
  endedAt: instantShape.nullable(),
  paymentIntentId: idShape.nullable(),
  paymentState: z.enum(PAYMENT_STATES),
  card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
  cancelledBy: z.enum(['rider', 'dispatch']).nullable(),
  /** `rider`, `rider_late`, `no_vehicle`, `dispatch`, or the dispatcher's own words. */
  cancelReason: z.string().nullable(),
  rating: z.int().nullable(),
  comment: z.string().nullable(),
  createdAt: instantShape,
  updatedAt: instantShape,
});
export type Trip = z.infer<typeof tripShape>;

export const cancelInputShape = z.object({
  /** The cost that the rider was shown. A higher one is refused with `cancel_cost_changed`. */
  acceptedChargeCents: centsShape.optional(),
});
export type CancelInput = z.infer<typeof cancelInputShape>;

export const MAX_COMMENT = 500;
export const ratingInputShape = z.object({
  rating: z.int().min(1).max(5),
  comment: textShape(MAX_COMMENT).nullish(),
});
export type RatingInput = z.infer<typeof ratingInputShape>;

/** Every HTTP answer carries the server's clock in this header, as an ISO instant. */
export const SERVER_TIME_HEADER = 'x-server-time';

export type ServerEvents = {
  'vehicle:position': (positions: VehiclePosition[]) => void;
  'trip:state': (trip: Trip) => void;
  notice: (notice: Notice) => void;
};

export type ClientEvents = {
  /** Positions flow from connection, unless the handshake's `auth.watchVehicles` is false. */
  'vehicle:watch': (isWatching: boolean, onlyVehicleId?: string) => void;
};
