import type { Row } from '../row';
import { quoted, ServiceError } from '../service-error';
import type { Feed } from './feed';

/** One route in one zone. `fareZones` are the `zone_id`s that a ride there can touch. */
export type Ride = { routeId: string; agencyId: string; fareZones: Set<string> };

const ASK = 'state "flatFareCents" in the service file';

/** Read from the digits, since 1.15 × 100 is not 115 in floating point. */
function centsOf(fare: Row): number {
  if (fare.get('currency_type').toUpperCase() !== 'USD') {
    throw fare.refusal('currency_type', `USD, or else ${ASK}`);
  }
  const [, dollars, cents = ''] =
    /^(?=\.?\d)(\d{0,3})(?:\.(\d{0,2})0*)?$/.exec(fare.require('price')) ?? [];
  if (dollars === undefined) throw fare.refusal('price', `dollars and cents, or else ${ASK}`);
  return Number(dollars + cents.padEnd(2, '0'));
}

function isRuleFor(rule: Row, ride: Ride): boolean {
  return (
    ['', ride.routeId].includes(rule.get('route_id')) &&
    ['origin_id', 'destination_id', 'contains_id']
      .map((column) => rule.get(column))
      .every((zone) => zone === '' || ride.fareZones.has(zone))
  );
}

/** The one price that the feed gives for every ride. Anything less certain is refused. */
export async function readFare(feed: Feed, rides: Ride[]): Promise<number> {
  const fares = await feed.rows('fare_attributes.txt', ['fare_id', 'price', 'currency_type']);
  const rules = await feed.rows('fare_rules.txt', ['fare_id']);
  const ruledIds = new Set(rules.map((rule) => rule.get('fare_id')));
  const where = feed.pathOf('fare_attributes.txt');
  if (fares.length === 0 || rides.length === 0) {
    throw new ServiceError(
      where,
      `the feed gives no fare for the zone; ${ASK} (0 if rides are free)`,
    );
  }

  const prices = rides.flatMap((ride) => {
    const matchedIds = new Set(
      rules.filter((rule) => isRuleFor(rule, ride)).map((rule) => rule.get('fare_id')),
    );
    const applicable = fares.filter(
      (fare) =>
        (matchedIds.has(fare.get('fare_id')) || !ruledIds.has(fare.get('fare_id'))) &&
        (ride.agencyId === '' || ['', ride.agencyId].includes(fare.get('agency_id'))),
    );
    if (applicable.length > 0) return applicable.map(centsOf);
    throw new ServiceError(where, `no fare applies to route ${quoted(ride.routeId)}; ${ASK}`);
  });

  const [price, ...others] = new Set(prices.sort((a, b) => a - b));
  if (price !== undefined && others.length === 0) return price;
  throw new ServiceError(
    where,
    `the zone has fares of ${[price, ...others].join(', ')} cents; ${ASK}`,
  );
}
