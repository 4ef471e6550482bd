import { metresApart } from './roads';

/** The audit's geometry and the product's differ in the last digits. */
const TOLERANCE_MS = 500;

const sum = (values) => values.reduce((total, value) => total + value, 0);
const mean = (values) => sum(values) / values.length;
const share = (items, test) => items.filter(test).length / items.length;

const usesWheelchair = (trip) => trip.needs.includes('wheelchair');
const isStepFree = (trip) => usesWheelchair(trip) || trip.needs.includes('step_free');
const peopleOn = (trip) => trip.passengers + (trip.enhancedOptions.includes('companion') ? 1 : 0);

/** Replays who got on and off each van, counting people from the requests, not from the plan. */
function replay(trips, events) {
  const journeys = new Map(trips.map((trip) => [trip.id, { trip, isPooled: false }]));
  const aboard = new Map();
  let capacityBreaches = 0;
  for (const event of events) {
    const journey = Object.assign(journeys.get(event.tripId), { [event.type]: event });
    const { id, capacity, wheelchairSpaces } = event.vehicle;
    const others = (aboard.get(id) ?? []).filter((other) => other !== journey);
    const riders = event.type === 'pickup' ? [...others, journey] : others;
    aboard.set(id, riders);
    if (riders.length > 1) for (const rider of riders) rider.isPooled = true;
    const parties = riders.map(({ trip }) => trip);
    const isOverfull =
      sum(parties.map(peopleOn)) > capacity ||
      parties.filter(usesWheelchair).length > wheelchairSpaces ||
      (parties.some(isStepFree) && wheelchairSpaces === 0);
    if (isOverfull) capacityBreaches += 1;
  }
  return { journeys: [...journeys.values()], capacityBreaches };
}

function isInWindow({ trip, pickup }) {
  const { windowStart, windowEnd } = trip.booked.ride;
  return pickup.start >= windowStart && pickup.arrivedAt <= windowEnd + TOLERANCE_MS;
}

function isRideTooLong({ trip, pickup, dropoff }) {
  return dropoff.arrivedAt - pickup.start > trip.booked.ride.longestRide + TOLERANCE_MS;
}

function hasWrongStop({ trip, pickup, dropoff }) {
  const { pickupStop, dropoffStop } = trip.booked;
  return (
    metresApart(pickup.place, pickupStop) > 1 ||
    metresApart(dropoff.place, dropoffStop) > 1 ||
    (isStepFree(trip) && [pickupStop, dropoffStop].some(({ access }) => access === 'no'))
  );
}

/** The wait is for rides now, from asking to the start of boarding, so it includes the walk. */
function serviceTo(journeys) {
  const wanted = journeys.filter(({ trip }) => !trip.isCancelled);
  const immediate = journeys.filter(({ trip, pickup }) => pickup && trip.requestedTime === null);
  const waits = immediate.map(({ trip, pickup }) => (pickup.start - trip.askedAt) / 60_000);
  const walks = immediate.map(({ trip }) => trip.booked.walkMinutes);
  return {
    served: share(wanted, ({ dropoff }) => dropoff),
    meanWaitMinutes: mean(waits),
    meanWalkMinutes: mean(walks),
  };
}

/** Judges a day by what the vans did against what was first promised. It uses no planner code. */
export function auditDay({ trips, events }) {
  const { journeys, capacityBreaches } = replay(trips, events);
  const ridden = journeys.filter(({ dropoff }) => dropoff);
  const offered = trips.filter((trip) => trip.offers);
  return {
    capacityBreaches,
    wrongStops: ridden.filter(hasWrongStop).length,
    ridesTooLong: ridden.filter(isRideTooLong).length,
    stranded: journeys.filter(({ trip, dropoff }) => trip.booked && !trip.isCancelled && !dropoff)
      .length,
    inWindow: share(ridden, isInWindow),
    pooled: share(ridden, ({ isPooled }) => isPooled),
    stillBookable: share(offered, (trip) => trip.booked),
    withChoice: share(offered, (trip) => trip.offers.length > 1),
    everyone: serviceTo(journeys),
    wheelchairUsers: serviceTo(journeys.filter(({ trip }) => usesWheelchair(trip))),
    others: serviceTo(journeys.filter(({ trip }) => !usesWheelchair(trip))),
  };
}
