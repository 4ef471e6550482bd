import { checkTripEnds, HOUR, MINUTE, SECOND } from '@rideshare/rules';

import { offset } from './roads';

/** One entry for each share of the day's rides, by hours after 07:00: two peaks and a plateau. */
const HOURS = [3, 4, 3, 2, 2, 3, 3, 3, 3, 4, 4, 2].flatMap((shares, hour) =>
  Array(shares).fill(hour),
);
const PARTIES = [...Array(15).fill(1), 2, 2, 2, 3, 4];
const OTHER_NEEDS = ['step_free', 'short_walk', 'low_vision', 'deaf', 'service_animal'];

/** Anywhere in the zone within a few blocks of a stop, since that is where people are. */
export function randomEnds(random, { zone, stops }) {
  const place = () =>
    offset(random.pick(stops), random.between(-250, 250), random.between(-250, 250));
  for (;;) {
    const [origin, destination] = [place(), place()];
    if (!checkTripEnds(zone.polygon, origin, destination)) return { origin, destination };
  }
}

function randomParty(random, zone) {
  const usesWheelchair = random.chance(0.1);
  const needs = usesWheelchair ? ['wheelchair'] : [];
  if (random.chance(0.1)) needs.push(random.pick(OTHER_NEEDS));
  const options = ['companion', 'extra_boarding_time'];
  if (zone.doorSidePickup) options.push('door_side_pickup');
  const isApproved = needs.length > 0 && random.chance(0.5);
  return {
    needs,
    passengers: random.pick(PARTIES),
    enhancedOptions: isApproved ? options.filter(() => random.chance(0.4)) : [],
  };
}

/** Twelve hours of requests from `opening`. A fifth are scheduled, and 8% are cancelled. */
export function randomRequests(random, service, opening, count) {
  return Array.from({ length: count }, (_, index) => {
    const time = opening + random.pick(HOURS) * HOUR + random.between(0, HOUR);
    const isScheduled = random.chance(0.2);
    return {
      id: `trip-${index}`,
      ...randomEnds(random, service),
      ...randomParty(random, service.zone),
      requestedTime: isScheduled ? time - (time % (5 * MINUTE)) : null,
      acceptsEarlier: true,
      askedAt: isScheduled ? time - random.between(1.1 * HOUR, 14 * HOUR) : time,
      // Most riders choose at once, and some take all the time that an offer lasts.
      thinksFor: random.chance(0.1) ? 90 * SECOND : random.between(5 * SECOND, 30 * SECOND),
      choice: random.between(0, 1),
      /** How far through the time between booking and pickup the rider cancels. */
      cancelsAfter: random.chance(0.08) ? random.between(0, 1) : null,
    };
  }).sort((a, b) => a.askedAt - b.askedAt);
}
