import { withArrival, withBoarding, withoutRide } from '../../src/offers/planner';
import { driveMs, partWay } from './roads';

/**
 * A driver who follows the order of a run and knows nothing of the planner's times. `traffic`
 * gives the factor by which each new drive differs from the service's travel model.
 */
export function createDriver({ vehicle, place, travel, traffic, record }) {
  let heading = null;
  let standing = null;

  function stopAt(run, { kind, ride }, at) {
    const start = kind === 'pickup' ? Math.max(at, ride.windowStart) : at;
    standing = { kind, ride, until: start + ride.boardingTime };
    record({ type: kind, tripId: ride.tripId, vehicle, place, arrivedAt: at, start });
    return kind === 'pickup' ? withArrival(run, ride.tripId, at) : run;
  }

  function moveOff(run) {
    const { kind, ride, until } = standing;
    standing = null;
    return kind === 'pickup' ? withBoarding(run, ride, until) : withoutRide(run, ride.tripId);
  }

  /** Works from one instant to another, and returns the run as the reports have left it. */
  function work(run, from, to) {
    if (standing) {
      const { until } = standing;
      return until > to ? run : work(moveOff(run), until, to);
    }
    const [visit] = run.visits;
    if (!visit) return run;
    const { kind, ride } = visit;
    if (heading?.tripId !== ride.tripId || heading.kind !== kind) {
      heading = { tripId: ride.tripId, kind, factor: traffic(), hasLeft: false };
    }
    const usual = driveMs(travel, place, ride[kind]);
    const isEmpty = run.visits.every((other) => other.ride.boardedAt === null);
    const leave = isEmpty && !heading.hasLeft ? Math.max(from, ride.windowStart - usual) : from;
    if (leave >= to) return run;

    heading.hasLeft = true;
    const arrival = leave + usual * heading.factor;
    if (arrival > to) {
      place = partWay(place, ride[kind], (to - leave) / (arrival - leave));
      return run;
    }
    place = ride[kind];
    return work(stopAt(run, visit, arrival), arrival, to);
  }

  return { work, place: () => place };
}
