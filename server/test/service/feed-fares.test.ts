import { expect, test } from 'vitest';

import { fares, loadFeed, locations, refusalOf, square, stopTimes, table } from './feeds';

const rules = table('fare_id,route_id,origin_id,destination_id');
const TWO_PRICES = fares('low,1.00,USD', 'high,3,USD');
const TWO_ZONES = {
  'locations.geojson': locations(
    { west: square(), east: square(1) },
    { west: { zone_id: 'W' }, east: { zone_id: 'E' } },
  ),
  'stop_times.txt': stopTimes('day,west,07:00:00,19:00:00', 'day,east,07:00:00,19:00:00'),
};

test.each([
  ['0', 0],
  ['2.5', 250],
  ['.75', 75],
  ['4.350', 435],
])('a price of %s is %d cents', async (price, cents) => {
  const { zone } = await loadFeed({ 'fare_attributes.txt': fares(`adult,${price},USD`) });
  expect(zone.flatFareCents).toBe(cents);
});

test.each([
  ['its route', { 'fare_rules.txt': rules('low,bus', 'high,flex') }],
  [
    'its fare zones',
    { ...TWO_ZONES, 'fare_rules.txt': rules('low,,X,X', 'high,,W,W', 'high,,E,E') },
  ],
  [
    'its agency',
    {
      'routes.txt': 'route_id,agency_id\nflex,town',
      'fare_attributes.txt': table('fare_id,price,currency_type,agency_id')(
        'low,1,USD,county',
        'high,3,USD,town',
      ),
    },
  ],
])('takes the fare that belongs to the zone by %s', async (_, changes) => {
  const { zone } = await loadFeed({ 'fare_attributes.txt': TWO_PRICES, ...changes });
  expect(zone.flatFareCents).toBe(300);
});

test.each([
  ['no fare', { 'fare_attributes.txt': null }],
  ['two prices', { 'fare_attributes.txt': TWO_PRICES }],
  ["only another route's fare", { 'fare_rules.txt': rules('adult,bus') }],
  ['a fare for only one of its zones', { ...TWO_ZONES, 'fare_rules.txt': rules('adult,,W,W') }],
  [
    'another price between its zones',
    {
      ...TWO_ZONES,
      'fare_attributes.txt': TWO_PRICES,
      'fare_rules.txt': rules('low,,W,W', 'low,,E,E', 'high,,W,E'),
    },
  ],
  ['another currency', { 'fare_attributes.txt': fares('adult,2.00,CAD') }],
  ['a fraction of a cent', { 'fare_attributes.txt': fares('adult,1.255,USD') }],
])('asks for the fare when the feed has %s', async (_, changes) => {
  expect(await refusalOf(loadFeed(changes))).toMatch(/fare_attributes\.txt.*state "flatFareCents"/);
  expect((await loadFeed(changes, { flatFareCents: 0 })).zone.flatFareCents).toBe(0);
});

test("a paratransit fare may equal the feed's fare but not exceed it", async () => {
  expect((await loadFeed({}, { paratransitFareCents: 115 })).zone.paratransitFareCents).toBe(115);
  expect(await refusalOf(loadFeed({}, { paratransitFareCents: 116 }))).toMatch(
    'paratransitFareCents: 116 is above the flat fare of 115',
  );
});

const legRules = table('network_id,fare_product_id,from_area_id,from_timeframe_group_id');
const products = table('fare_product_id,amount,currency,rider_category_id,fare_media_id');
const FARES_V2 = {
  'fare_attributes.txt': null,
  'routes.txt': 'route_id,network_id\nflex,vans\nbus,buses\n',
  'fare_products.txt': products('low,1.00,USD', 'high,3.00,USD'),
  'fare_leg_rules.txt': legRules('vans,high', 'buses,low', ',low'),
};

test.each([
  ['its network', {}],
  ['the rule for all other networks', { 'fare_leg_rules.txt': legRules('buses,low', ',high') }],
  [
    'route_networks.txt',
    { 'routes.txt': 'route_id\nflex', 'route_networks.txt': 'network_id,route_id\nvans,flex' },
  ],
  [
    'the default rider category',
    {
      'rider_categories.txt': 'rider_category_id,is_default_fare_category\nadult,1\nsenior,0',
      'fare_products.txt': products('high,1.50,USD,senior', 'high,3.00,USD,adult'),
    },
  ],
])('takes a Fares v2 price by %s', async (_, changes) => {
  expect((await loadFeed({ ...FARES_V2, ...changes })).zone.flatFareCents).toBe(300);
});

test.each([
  ["only another network's price", 'fare_leg_rules.txt', legRules('buses,low')],
  ['a price for only one area', 'fare_leg_rules.txt', legRules('vans,low,downtown', ',low')],
  ['a peak price', 'fare_leg_rules.txt', legRules('vans,low', 'vans,high,,peak')],
  [
    'prices ranked by priority',
    'fare_leg_rules.txt',
    table('network_id,fare_product_id,rule_priority')('vans,high,', ',low,1'),
  ],
  ['cash and card prices', 'fare_products.txt', products('high,3,USD,,cash', 'high,2,USD,,card')],
  ['only a reduced price', 'fare_products.txt', products('high,1.50,USD,senior')],
  ['a negative price', 'fare_products.txt', products('high,-1.00,USD')],
  ['no products', 'fare_products.txt', null],
])('asks for the fare when Fares v2 has %s', async (_, name, content) => {
  expect(await refusalOf(loadFeed({ ...FARES_V2, [name]: content }))).toMatch('"flatFareCents"');
});
