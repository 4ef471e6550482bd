import type { Row } from '../row';
import { quoted, ServiceError } from '../service-error';
import type { Feed } from './feed';
import { ASK, centsOf, onlyPrice } from './prices';

const CONDITIONS = [
  'from_area_id',
  'to_area_id',
  'from_timeframe_group_id',
  'to_timeframe_group_id',
];

function isForEveryRide(rule: Row): boolean {
  return CONDITIONS.every((column) => rule.get(column) === '');
}

/** A rule with no network is a fallback or, where rules have priorities, a rival. */
function rulesFor(rules: Row[], networkId: string): Row[] {
  const own = rules.filter((rule) => rule.get('network_id') === networkId);
  if (own[0] && !own[0].has('rule_priority')) return own;
  return rules.filter((rule) => ['', networkId].includes(rule.get('network_id')));
}

/** The products that anyone may buy, which leaves out reduced fares. */
async function readFullFares(feed: Feed): Promise<Row[]> {
  const categories = await feed.rows('rider_categories.txt', ['rider_category_id']);
  const usual = categories
    .filter((row) => row.get('is_default_fare_category') === '1')
    .map((row) => row.get('rider_category_id'));
  const products = await feed.rows('fare_products.txt', ['fare_product_id', 'amount', 'currency']);
  return products.filter((row) => ['', ...usual].includes(row.get('rider_category_id')));
}

/**
 * The flat fare of Fares v2. Areas, times and priorities are not worked out: each route needs a
 * rule that holds for every ride, and every rule that might also hold must cost the same.
 */
export async function readLegFare(feed: Feed, routeIds: Set<string>): Promise<number> {
  const where = feed.pathOf('fare_leg_rules.txt');
  const rules = await feed.rows('fare_leg_rules.txt', ['fare_product_id']);
  const products = await readFullFares(feed);
  const routes = [
    ...(await feed.rows('routes.txt', ['route_id'])),
    ...(await feed.rows('route_networks.txt', ['route_id', 'network_id'])),
  ];
  const networkIds = new Map(routes.map((row) => [row.get('route_id'), row.get('network_id')]));
  const pricesOf = (rule: Row): number[] =>
    products
      .filter((product) => product.get('fare_product_id') === rule.get('fare_product_id'))
      .map((product) => centsOf(product, 'amount', 'currency'));

  const prices = [...routeIds].flatMap((routeId) => {
    const applicable = rulesFor(rules, networkIds.get(routeId) ?? '');
    if (applicable.filter(isForEveryRide).flatMap(pricesOf).length > 0) {
      return applicable.flatMap(pricesOf);
    }
    throw new ServiceError(where, `no fare covers every ride on route ${quoted(routeId)}; ${ASK}`);
  });
  return onlyPrice(where, prices);
}
