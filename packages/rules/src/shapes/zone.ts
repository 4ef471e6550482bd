import { z } from 'zod';

import {
  centsShape,
  COMPASS_POINTS,
  dateShape,
  idShape,
  instantShape,
  latShape,
  lonShape,
} from './common';

const ringsShape = z.array(z.array(z.array(z.number())));
export const zonePolygonShape = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsShape }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsShape) }),
]);
export type ZonePolygon = z.infer<typeof zonePolygonShape>;

const clockTimeShape = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');

/** Weekday 0 is Sunday. A close at or before the open falls on the next day. */
export const serviceSpanShape = z.object({
  weekday: z.int().min(0).max(6),
  open: clockTimeShape,
  close: clockTimeShape,
});
export type ServiceSpan = z.infer<typeof serviceSpanShape>;

export const serviceZoneShape = z.object({
  id: idShape,
  name: z.string(),
  polygon: zonePolygonShape,
  /** Set where the polygon has been simplified, so that its edge is only approximate. */
  isOutline: z.literal(true).optional(),
  timezone: z.string(),
  /** The usual week. */
  serviceHours: z.array(serviceSpanShape),
  /** Seasons and special days. The first entry that covers a date replaces the usual week. */
  datedHours: z.array(
    z.object({ from: dateShape, to: dateShape, hours: z.array(serviceSpanShape) }),
  ),
  closedDates: z.array(dateShape),
  flatFareCents: centsShape,
  paratransitFareCents: centsShape.nullable(),
  currency: z.literal('USD'),
  maxAdvanceDays: z.int(),
  minAdvanceMinutes: z.int(),
  chargeLateCancellation: z.boolean(),
  doorSidePickup: z.boolean(),
  maxWalkMetres: z.number(),
  pickupWindowMinutes: z.int(),
  supportPhone: z.string().nullable(),
  /** True for a made-up service, which the app labels as such. */
  isSample: z.boolean(),
});
export type ServiceZone = z.infer<typeof serviceZoneShape>;

/** The pickup "stop" of a door-side trip, which stands at the rider's own origin. */
export const DOOR_STOP_ID = 'door-side';

export const stopShape = z.object({
  id: idShape,
  kind: z.enum(['bus', 'virtual']),
  name: z.string(),
  lat: latShape,
  lon: lonShape,
  accessible: z.boolean(),
  access: z.enum(['yes', 'no', 'unknown']),
  /** Landmarks and other names that search knows the stop by. */
  aliases: z.array(z.string()),
  /** Set only where stops share a name: where this one lies among them, and its sign's code. */
  twin: z.object({ side: z.enum(COMPASS_POINTS), code: z.string() }).nullable(),
});
export type Stop = z.infer<typeof stopShape>;

/** Lines for the web map to draw, as `[lon, lat]` pairs. */
export const streetsShape = z.object({
  attribution: z.string().nullable(),
  lines: z.array(
    z.object({
      name: z.string().nullable(),
      isMajor: z.boolean(),
      coordinates: z.array(z.array(z.number())),
    }),
  ),
});
export type Streets = z.infer<typeof streetsShape>;

export const fleetVehicleShape = z.object({
  id: idShape,
  plate: z.string().min(1),
  colour: z.string().min(1),
  /** Everyone on board but the driver, wheelchair users included. */
  capacity: z.int().min(1),
  wheelchairSpaces: z.int().min(0),
});
export type FleetVehicle = z.infer<typeof fleetVehicleShape>;

export const vehiclePositionShape = z.object({
  id: idShape,
  lat: latShape,
  lon: lonShape,
  heading: z.number(),
  updatedAt: instantShape,
});
export type VehiclePosition = z.infer<typeof vehiclePositionShape>;

export const vehicleShape = fleetVehicleShape
  .extend(vehiclePositionShape.shape)
  .extend({ wheelchairAccessible: z.boolean() });
export type Vehicle = z.infer<typeof vehicleShape>;
