import type {
  AccessibilityNeed,
  Arrangements,
  FleetVehicle,
  OfferReason,
  Point,
  Stop,
} from '@rideshare/rules';

import type { TravelModel } from '../../service/service';

/** A promise to one party. Instants and durations are milliseconds. It is stored as JSON. */
export type Ride = {
  tripId: string;
  pickup: Point;
  dropoff: Point;
  /** The vehicle reaches the pickup by `windowEnd`, and boarding begins no earlier than this. */
  windowStart: number;
  windowEnd: number;
  /** The most that may pass between the start of boarding and reaching the drop-off. */
  longestRide: number;
  /** Time at the stop, at each end. */
  boardingTime: number;
  seats: number;
  wheelchairSpaces: number;
  needsRamp: boolean;
  /** When the vehicle reached the pickup. From then on the ride stays with that vehicle. */
  arrivedAt: number | null;
  /** Once set, only the drop-off remains in the run. */
  boardedAt: number | null;
  /** Asked for as a ride now, so only a vehicle that is reporting its position may take it. */
  isImmediate?: boolean;
  /** A dispatcher chose the vehicle, so lateness alone does not take the ride off it. */
  isPinned?: boolean;
  /** This vehicle has already missed one window for the ride. */
  wasDelayed?: boolean;
};

export type Visit = { kind: 'pickup' | 'dropoff'; ride: Ride };

export type Run = {
  vehicle: FleetVehicle;
  /** Null until the vehicle has reported one. */
  position: (Point & { updatedAt: number }) | null;
  /** Everything still to do, days ahead too. Never mutated: a changed plan is a new array. */
  visits: readonly Visit[];
};

export type Fleet = {
  now: number;
  /** When positions began to be heard. No vehicle has dropped out on silence from before then. */
  listeningSince: number;
  travel: TravelModel;
  runs: readonly Run[];
};

export type Ask = {
  origin: Point;
  destination: Point;
  /** Null for a ride now. */
  requestedTime: number | null;
  /** A window before the requested time may be offered. */
  acceptsEarlier?: boolean;
  needs: readonly AccessibilityNeed[];
  arrangements: Arrangements;
};

export type PlannedOffer = {
  vehicle: FleetVehicle;
  /** Its `tripId` is empty until it is booked. */
  ride: Ride;
  pickupStop: Stop;
  dropoffStop: Stop;
  etaPickup: number;
  etaDropoff: number;
  walkMetres: number;
  walkMinutes: number;
  dropoffWalkMetres: number;
  dropoffWalkMinutes: number;
  reasons: OfferReason[];
};
