import { forecastRun } from '../offers/planner';
import type { Fleet, Ride, Run } from '../offers/planner/types';

/** `etaPickup` is missing once the rider is on board. */
export type Estimate = { run: Run; ride: Ride; etaPickup?: number; etaDropoff?: number };

/** What a run's forecast means for each of its trips, by trip id. */
export function estimatesOn(fleet: Fleet, run: Run): Map<string, Estimate> {
  const estimates = new Map<string, Estimate>();
  for (const { visit, arrival } of forecastRun(fleet, run)) {
    const { ride, kind } = visit;
    const estimate = estimates.get(ride.tripId) ?? { run, ride };
    estimate[kind === 'pickup' ? 'etaPickup' : 'etaDropoff'] = Math.round(arrival);
    estimates.set(ride.tripId, estimate);
  }
  return estimates;
}
