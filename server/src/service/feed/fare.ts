import type { Row } from '../row';
import { quoted, ServiceError } from '../service-error';
import type { Feed } from './feed';
import { readLegFare } from './leg-fare';
import { ASK, centsOf, onlyPrice } from './prices';

/** One route in one zone. `fareZones` are the `zone_id`s that a ride there can touch. */
export type Ride = { routeId: string; agencyId: string; fareZones: Set<string> };

function isRuleFor(rule: Row, ride: Ride): boolean {
  return (
    ['', ride.routeId].includes(rule.get('route_id')) &&
    ['origin_id', 'destination_id', 'contains_id']
      .map((column) => rule.get(column))
      .every((zone) => zone === '' || ride.fareZones.has(zone))
  );
}

/** The feed's flat fare: from Fares v1 or, in a feed without that, from Fares v2. */
export async function readFare(feed: Feed, rides: Ride[]): Promise<number> {
  const fares = await feed.rows('fare_attributes.txt', ['fare_id', 'price', 'currency_type']);
  if (fares.length === 0 && feed.has('fare_leg_rules.txt')) {
    return readLegFare(feed, new Set(rides.map(({ routeId }) => routeId)));
  }
  const rules = await feed.rows('fare_rules.txt', ['fare_id']);
  const ruledIds = new Set(rules.map((rule) => rule.get('fare_id')));
  const where = feed.pathOf('fare_attributes.txt');
  if (fares.length === 0) return onlyPrice(where, []);

  const prices = rides.flatMap((ride) => {
    const matchedIds = new Set(
      rules.filter((rule) => isRuleFor(rule, ride)).map((rule) => rule.get('fare_id')),
    );
    const applicable = fares.filter(
      (fare) =>
        (matchedIds.has(fare.get('fare_id')) || !ruledIds.has(fare.get('fare_id'))) &&
        (ride.agencyId === '' || ['', ride.agencyId].includes(fare.get('agency_id'))),
    );
    if (applicable.length > 0)
      return applicable.map((fare) => centsOf(fare, 'price', 'currency_type'));
    throw new ServiceError(where, `no fare applies to route ${quoted(ride.routeId)}; ${ASK}`);
  });
  return onlyPrice(where, prices);
}
