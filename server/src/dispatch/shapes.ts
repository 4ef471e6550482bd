import {
  accessibilityNeedShape,
  dateShape,
  enhancedOptionShape,
  fleetVehicleShape,
  idShape,
  instantShape,
  latShape,
  lonShape,
  PARATRANSIT_STATES,
  stopShape,
  textShape,
  TRIP_STATES,
} from '@rideshare/rules';
import { z } from 'zod';

export const positionReportShape = z.object({
  vehicleId: idShape,
  lat: latShape,
  lon: lonShape,
  heading: z.number().min(0).max(360),
});
export type PositionReport = z.infer<typeof positionReportShape>;

export const tripEventShape = z.object({
  type: z.enum(['assigned', 'arrived', 'boarded', 'completed', 'cancelled']),
  at: instantShape.nullish().describe('When it happened. Now, if omitted or in the future'),
  vehicleId: idShape.nullish().describe('The planned vehicle, if omitted'),
  reason: textShape(200).nullish().describe('Why it was cancelled. The rider sees this'),
});
export type TripEvent = z.infer<typeof tripEventShape>;

export const tripProgressShape = z.object({
  id: idShape,
  state: z.enum(TRIP_STATES),
  vehicleId: idShape,
});
export type TripProgress = z.infer<typeof tripProgressShape>;

const plannedStopShape = z.object({
  tripId: idShape,
  kind: z.enum(['pickup', 'dropoff']),
  tripState: z.enum(TRIP_STATES),
  stop: stopShape,
  eta: instantShape,
  pickupWindowStart: instantShape,
  pickupWindowEnd: instantShape,
  arrivedAt: instantShape.nullable().describe('When the vehicle reached the pickup'),
  boardingSeconds: z.number(),
  firstName: z.string(),
  phone: z.string(),
  passengers: z.int(),
  seats: z.int(),
  accessibilityNeeds: z.array(accessibilityNeedShape),
  enhancedOptions: z.array(enhancedOptionShape),
});
export type PlannedStop = z.infer<typeof plannedStopShape>;

export const plannedRunShape = z.object({
  vehicleId: idShape,
  vehicle: fleetVehicleShape,
  stops: z.array(plannedStopShape),
});
export type PlannedRun = z.infer<typeof plannedRunShape>;

export const applicationShape = z.object({
  riderId: idShape,
  firstName: z.string(),
  phone: z.string(),
  paratransitId: z.string().nullable(),
  paratransitState: z.enum(PARATRANSIT_STATES),
  paratransitExpires: dateShape.nullable(),
});
export type Application = z.infer<typeof applicationShape>;

export const decisionShape = z.object({
  state: z.enum(['pending', 'approved', 'rejected', 'expired']),
  expires: dateShape.nullish().describe('The first day on which the approval no longer holds'),
  paratransitId: z
    .string()
    .optional()
    .describe('The ID that was checked. If the rider has changed it since, the answer is 409'),
});
export type Decision = z.infer<typeof decisionShape>;
