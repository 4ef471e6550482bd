import type { FleetVehicle, ServiceZone, Stop, Streets } from '@rideshare/rules';

/** Driving time is the straight line, times the detour factor, at this speed. */
export type TravelModel = { speedKmh: number; detourFactor: number };

/** A city's service, as its service file resolves. It never changes while a server runs. */
export type Service = {
  zone: ServiceZone;
  stops: Stop[];
  streets: Streets;
  vehicles: FleetVehicle[];
  travel: TravelModel;
  warnings: string[];
};
