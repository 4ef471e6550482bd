import { isInsideZone } from '@rideshare/rules';
import { describe, expect, test } from 'vitest';

import { loadService } from '../../src/service/load-service';
import { van } from '../support/test-service';
import {
  loadFeed,
  locations,
  NOW,
  on,
  refusalOf,
  square,
  stops,
  stopTimes,
  table,
  writeService,
} from './feeds';

const KEYS = {
  polygon: 'zone.geojson',
  stops: 'stops.csv',
  timezone: 'America/Chicago',
  serviceHours: on([1], '07:00', '19:00'),
  flatFareCents: 100,
  supportPhone: '(202) 555-0100',
  vehicles: [van(1)],
};
const STOPS = stops('a,Peña’s Corner,41.003,-89.995,1', 'b,Elm Street,41.007,-89.995,');

function load(keys = {}, files = {}) {
  const path = writeService(
    { ...KEYS, ...keys },
    { 'zone.geojson': square(), 'stops.csv': STOPS, ...files },
  );
  return loadService(path, { now: NOW });
}

test('a polygon and a list of stops make a service, with the defaults filled in', async () => {
  expect(await load()).toMatchObject({
    zone: {
      maxAdvanceDays: 7,
      minAdvanceMinutes: 60,
      maxWalkMetres: 800,
      pickupWindowMinutes: 10,
      paratransitFareCents: null,
      chargeLateCancellation: false,
      doorSidePickup: false,
      isSample: false,
      supportPhone: '+12025550100',
    },
    stops: [
      {
        id: 'a',
        name: 'Peña’s Corner',
        kind: 'virtual',
        access: 'yes',
        accessible: true,
        twin: null,
      },
      { id: 'b', access: 'unknown', accessible: false },
    ],
    travel: { speedKmh: 32, detourFactor: 1.3 },
    warnings: [],
  });
});

test.each([
  [{ flatFare: 100 }, 'Unrecognized key: "flatFare"'],
  [{ feed: 'https://example.org/feed.zip' }, 'feed: expected a path; download the file'],
  [
    { vehicles: [{ ...van(1), colour: undefined, color: 'red' }] },
    'vehicles[0].colour: is missing; vehicles[0]: Unrecognized key: "color"',
  ],
  [{ closedDates: ['7/4/2027'] }, 'closedDates[0]: expected a date as YYYY-MM-DD'],
  [{ flatFareCents: 2.5 }, 'flatFareCents: expected whole cents'],
  [{ flatFareCents: undefined }, '"flatFareCents" is missing'],
  [{ polygon: undefined }, '"polygon" is missing'],
  [{ timezone: 'Central' }, 'timezone: "Central" is not a timezone'],
  [{ serviceHours: on([7], '07:00', '19:00') }, 'serviceHours[0].weekday'],
  [{ closedDates: ['01/02/2027'] }, 'closedDates[0]'],
  [{ supportPhone: '555-0100' }, 'supportPhone: expected a phone number'],
  [{ minAdvanceMinutes: 20_000 }, 'minAdvanceMinutes: reaches past maxAdvanceDays'],
  [{ locations: ['west'] }, 'there is no "feed"'],
  [{ vehicles: [van(1), van(1)] }, 'vehicles[1].id: another vehicle has it too'],
  [{ vehicles: [van(1, { wheelchairSpaces: 7 })] }, 'vehicles[0].wheelchairSpaces'],
  [{ stops: 'gone.csv' }, 'gone.csv: there is no such file'],
  [{ name: 'x'.repeat(1_000_000) }, 'larger than the limit of 1 MB'],
])('refuses a wrong key: %#', async (keys, message) => {
  expect(await refusalOf(load(keys))).toMatch(message);
});

describe('the polygon', () => {
  test('may be a collection with an open ring, heights and a stray point', async () => {
    const open = square(3)
      .coordinates[0].slice(0, -1)
      .map((corner) => [...corner, 0]);
    const collection = locations({
      west: square(),
      east: { type: 'Polygon', coordinates: [open] },
      depot: { type: 'Point', coordinates: [0, 0] },
    });
    const { polygon } = (await load({}, { 'zone.geojson': collection })).zone;
    expect(
      [-89.995, -89.98, -89.965].map((lon) => isInsideZone({ lat: 41.005, lon }, polygon)),
    ).toEqual([true, false, true]);
  });

  test('is refused in projected coordinates', async () => {
    const polygon = {
      type: 'Polygon',
      coordinates: [
        [
          [5e5, 4e6],
          [6e5, 4e6],
          [6e5, 5e6],
        ],
      ],
    };
    expect(await refusalOf(load({}, { 'zone.geojson': polygon }))).toMatch(
      'coordinates[0][0]: expected [longitude, latitude]',
    );
  });
});

describe('the stops file', () => {
  test.each([
    ['a byte order mark and CRLF', `\ufeff${STOPS.replaceAll('\n', '\r\n')}`],
    ['old Mac line ends', STOPS.replaceAll('\n', '\r')],
    ['Windows-1252', Buffer.from(STOPS.replace('’', '\x92'), 'latin1')],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${STOPS.replaceAll(',', '\t')}`, 'utf16le')],
    ['semicolons and decimal commas', `sep=;\n${STOPS.replaceAll(',', ';').replaceAll('.', ',')}`],
    ['a title and empty rows', `Our "stops, 2027\n,,,,\n${STOPS},,,,\n`],
    ['quotes and spaces', STOPS.replace(/[^,\n]+/g, ' "$&" ')],
    ['a retyped header', STOPS.replace('stop_id,stop_name', 'Stop ID,STOP_NAME')],
    ['codes as decimals', STOPS.replace(',1\n', ',1.0\n')],
  ])('reads the same with %s', async (_, saved) => {
    expect((await load({}, { 'stops.csv': saved })).stops).toEqual((await load()).stops);
  });

  test.each([
    ['name,lat,lon\nOak,41,-90', 'stops.csv: expected a CSV file with the columns'],
    [`Title\n${stops('a,Oak,north,-90')}`, 'stops.csv, row 3: stop_lat is "north"'],
    [stops('a,Oak,41.003,'), 'row 2: stop_lon is empty'],
    [stops('a,Oak, North,41.003,-89.995,1'), 'row 2: more cells than columns'],
    [stops('a,Oak,41.003,-89.995,maybe'), 'row 2: wheelchair_boarding is "maybe"'],
    [stops('a,Oak,41.003,-89.995', 'a,Elm,41.007,-89.995'), 'row 3: stop_id "a" is on row 2 too'],
    [stops('door-side,Oak,41.003,-89.995'), 'row 2: stop_id is "door-side"'],
    [stops('a,Oak,-89.995,41.003'), 'are stop_lat and stop_lon swapped'],
  ])('is refused with row and cause: %#', async (saved, message) => {
    expect(await refusalOf(load({}, { 'stops.csv': saved }))).toMatch(message);
  });

  test('gives aliases, and tells twins apart by side and code', async () => {
    const saved = table('stop_id,stop_code,stop_name,stop_lat,stop_lon,aliases')(
      'a,101,Oak Street,41.005,-89.9951,Library; Town Hall|Museum',
      'b,,oak street,41.005,-89.9949,',
    );
    expect((await load({}, { 'stops.csv': saved })).stops).toMatchObject([
      { aliases: ['Library', 'Town Hall', 'Museum'], twin: { side: 'west', code: '101' } },
      { aliases: [], twin: { side: 'east', code: 'b' } },
    ]);
  });

  test("corrects a feed's stop by its id, and says so", async () => {
    const files = { 'stops.csv': stops('a,Oak Plaza,41.003,-89.995,1') };
    const service = await loadFeed({}, { stops: 'stops.csv' }, files);
    expect(service.stops.map(({ name }) => name)).toEqual(['Oak Plaza', 'Elm Street']);
    expect(service.warnings).toEqual([expect.stringContaining('same stop_id: "Oak Street"')]);
  });
});

test('streets keep their names and rank', async () => {
  const line = [
    [-90.0000001, 41],
    [-89.99, 41],
  ];
  const streets = locations(
    {
      main: { type: 'LineString', coordinates: line },
      lanes: { type: 'MultiLineString', coordinates: [line, line] },
    },
    { main: { name: 'Main Street', highway: 'primary' } },
  );
  const keys = { streets: 'streets.geojson', streetsAttribution: 'Test maps' };
  expect((await load(keys, { 'streets.geojson': streets })).streets).toMatchObject({
    attribution: 'Test maps',
    lines: [
      {
        name: 'Main Street',
        isMajor: true,
        coordinates: [
          [-90, 41],
          [-89.99, 41],
        ],
      },
      { name: null, isMajor: false },
      { name: null, isMajor: false },
    ],
  });
});

describe('warns of', () => {
  test.each([
    ['no stops', { stops: undefined }, {}, 'has no stops'],
    ['no vehicles', { vehicles: [] }, {}, 'no vehicles'],
    ['no accessible van', { vehicles: [van(2)] }, {}, 'No vehicle is wheelchair accessible'],
    ['no hours', { serviceHours: [] }, {}, 'does not open'],
    ['no phone', { supportPhone: undefined }, {}, 'no supportPhone'],
    [
      'a part far from any stop',
      {},
      { 'zone.geojson': locations({ a: square(), b: square(9) }) },
      /^About 50% .* 41\.\d+, -89\.9/,
    ],
    [
      'a stop outside',
      {},
      { 'stops.csv': `${STOPS}c,Far Street,42,-89` },
      'left out: "Far Street"',
    ],
    [
      'no confirmed access',
      {},
      { 'stops.csv': STOPS.replace(',1\n', ',0\n') },
      'No stop is confirmed step-free',
    ],
    [
      'too few usable stops',
      {},
      { 'stops.csv': STOPS.replace(',1\n', ',2\n') },
      'wheelchair users get no offers',
    ],
  ])('%s', async (_, keys, files, warning) => {
    expect((await load(keys, files)).warnings).toEqual([expect.stringMatching(warning)]);
  });

  test.each([
    ['0', []],
    ['1,60,10080', []],
    ['1,120,1440', ['at least 120 minutes and at most 1440 minutes']],
    ['2,,,1,14', ['at least 1 day and at most 14 days']],
  ])(
    'a booking rule of %s only if it disagrees, and keeps its own limits',
    async (rule, warnings) => {
      const service = await loadFeed({
        'stop_times.txt': stopTimes('day,west,07:00:00,19:00:00,2,call'),
        'booking_rules.txt': table(
          'booking_rule_id,phone_number,booking_type,prior_notice_duration_min,prior_notice_duration_max,prior_notice_last_day,prior_notice_start_day',
        )(`call,202-555-0199,${rule}`),
      });
      expect(service.warnings).toEqual(warnings.map((warning) => expect.stringContaining(warning)));
      expect(service.zone).toMatchObject({
        minAdvanceMinutes: 60,
        maxAdvanceDays: 7,
        supportPhone: '+12025550199',
      });
    },
  );
});
