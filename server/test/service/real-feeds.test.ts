import { isOpenAt, partsOf } from '@rideshare/rules';
import { area } from '@turf/area';
import { expect, onTestFinished, test } from 'vitest';

import { loadService } from '../../src/service/load-service';
import { startServer } from '../support/harness';
import { realData } from '../support/needs';
import { bookRide } from './book-ride';
import { NOW, on, refusalOf, WEEKDAYS, writeService } from './feeds';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function loadBare(context, feed, keys = {}) {
  return loadService(writeService({ feed: realData(context, feed), ...keys }), { now: NOW });
}

function shapeOf({ polygon }) {
  const parts = partsOf(polygon);
  return { parts: parts.length, holes: parts.flat().length - parts.length };
}

test("Cobb's three zones and 24 windows merge, at the feed's own fare", async (context) => {
  const { zone, warnings } = await loadBare(context, 'cobb/feed');
  expect(area(zone.polygon) / 1e6).toBeCloseTo(40.4, 1);
  expect(shapeOf(zone)).toEqual({ parts: 2, holes: 2 });
  expect(zone).toMatchObject({
    serviceHours: on(WEEKDAYS, '07:00', '19:00'),
    flatFareCents: 250,
    supportPhone: '+17705281053',
  });
  expect(warnings.join('\n')).toMatch(/expired on 2022-01-19[^]*booking notice[^]*Transfer Point/);
});

test("Brockton's hours reach its zone through stop areas, and its twins are told apart", async (context) => {
  const { zone, stops } = await loadBare(context, 'brockton/feed.zip', { locations: ['area_263'] });
  expect(zone.flatFareCents).toBe(300);
  expect(zone.serviceHours).toEqual([
    ...on([0], '11:20', '18:05'),
    ...on(WEEKDAYS, '06:00', '21:05'),
    ...on([6], '07:20', '21:15'),
  ]);
  expect(zone.closedDates).toContain('2023-07-04');
  expect(stops).toHaveLength(692);
  expect(new Set(stops.map(({ name, twin }) => `${name} ${twin?.code}`)).size).toBe(692);
});

test("all of Brockton's zones together have two fares, so the fare is asked for", async (context) => {
  expect(await refusalOf(loadBare(context, 'brockton/feed.zip'))).toMatch(
    'fares of 150, 300 cents',
  );
});

test('Aspen states no fare, and has two seasons and 35 stops in its zone', async (context) => {
  expect(await refusalOf(loadBare(context, 'aspen/feed'))).toMatch('state "flatFareCents"');
  const { zone, stops } = await loadBare(context, 'aspen/feed', { flatFareCents: 0 });
  expect(stops).toHaveLength(35);
  expect(zone.serviceHours).toEqual(on(EVERY_DAY, '11:00', '23:00'));
  expect(isOpenAt(zone, Date.parse('2021-04-14T09:00-06:00'))).toBe(true);
  expect(isOpenAt(zone, Date.parse('2021-04-15T09:00-06:00'))).toBe(false);
});

test("Brown County has split hours, and its one fare is another route's", async (context) => {
  const feed = 'brown-county/feed.zip';
  expect(await refusalOf(loadBare(context, feed))).toMatch('no fare applies to route "74362"');
  const town = await loadService(realData(context, 'brown-county/service.json'), { now: NOW });
  expect(town.zone.serviceHours.filter(({ weekday }) => weekday === 1)).toEqual([
    ...on([1], '06:15', '08:00'),
    ...on([1], '17:00', '17:45'),
  ]);
  // The route buffers run on Saturdays, and the zones do not.
  const county = await loadBare(context, feed, { flatFareCents: 100 });
  expect(county.zone.serviceHours).toEqual([
    ...on([0], '08:00', '12:00'),
    ...on(WEEKDAYS, '06:15', '17:45'),
  ]);
});

test("Wilson's city limits load as a polygon", async (context) => {
  const polygon = realData(context, 'wilson/limits.geojson');
  const keys = { polygon, timezone: 'America/New_York', serviceHours: [], flatFareCents: 150 };
  const { zone } = await loadService(writeService(keys));
  expect(shapeOf(zone)).toEqual({ parts: 12, holes: 58 });
  expect(partsOf(zone.polygon).flat(2)).toHaveLength(6032);
});

test.for([
  ['cobb', 200],
  ['brockton', 350],
  ['aspen', 0],
])('two people book a ride in %s for %d cents', async ([city, fareCents], context) => {
  const service = await loadService(realData(context, city, 'service.json'), { now: NOW });
  const server = await startServer({ service, time: NOW });
  onTestFinished(() => server.close());
  const rider = await server.addRider(fareCents === 0 ? { card: null } : {});
  expect(await bookRide(rider, service.stops)).toMatchObject({ state: 'booked', fareCents });
});
