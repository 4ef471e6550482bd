import { isInsideZone } from '@rideshare/rules';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { loadService } from '../../src/service/load-service';
import {
  asFileContent,
  FEED,
  loadFeed,
  locations,
  NOW,
  on,
  refusalOf,
  square,
  stops,
  stopTimes,
  table,
  trips,
  WEEKDAYS,
  WINDOW,
  writeService,
} from './feeds';

const DAYTIME = on(WEEKDAYS, '07:00', '19:00');

function zipOf(...folders) {
  const entries = folders.flatMap((folder) =>
    Object.entries(FEED).map(([name, content]) => [
      folder + name,
      Buffer.from(asFileContent(content)),
    ]),
  );
  return zipSync({ ...Object.fromEntries(entries), '__MACOSX/._stop_times.txt': Buffer.of(0) });
}

test('a feed gives the zone, stops, timezone, hours, fare and phone', async () => {
  const service = await loadFeed();
  expect(service.zone).toMatchObject({
    name: 'Test Transit',
    polygon: square(),
    timezone: 'America/Chicago',
    serviceHours: DAYTIME,
    flatFareCents: 115,
    supportPhone: '+12025550100',
  });
  expect(service.stops).toMatchObject([{ id: 'a', kind: 'bus' }, { id: 'b' }]);
  expect(service.warnings).toEqual([]);
});

test('a zone that stops.txt lists under a type of its own is no stop', async () => {
  const listed = table('stop_id,stop_name,stop_lat,stop_lon,location_type');
  const service = await loadFeed({ 'stops.txt': listed('west,,,,101', 'a,Oak,41.003,-89.995,0') });
  expect(service.stops).toMatchObject([{ id: 'a' }]);
});

test.each([
  ['a zone in stop_id', `stop_id,${WINDOW}`, 'west', {}],
  [
    'the older spelling of the window',
    `stop_id,${WINDOW.replaceAll('drop_off', 'dropoff')}`,
    'west',
    {},
  ],
  [
    'an area in stop_id',
    `stop_id,${WINDOW}`,
    'all',
    { 'stop_areas.txt': 'area_id,stop_id\nall,west' },
  ],
  [
    'a draft group in stop_id',
    `stop_id,${WINDOW}`,
    'all',
    { 'location_groups.txt': 'location_group_id,location_id\nall,west' },
  ],
  [
    'a zone in a location group',
    `location_group_id,${WINDOW}`,
    'all',
    { 'location_group_stops.txt': 'location_group_id,stop_id\nall,west' },
  ],
])('reads %s', async (_, columns, id, tables) => {
  const { zone } = await loadFeed({
    'stop_times.txt': `\ufefftrip_id,${columns}\r\nday,${id},7:00:00,19:00:00\r\n`,
    ...tables,
  });
  expect(zone).toMatchObject({ polygon: square(), serviceHours: DAYTIME });
});

test('a service between the stops of a group gets a zone around them', async () => {
  const {
    zone,
    stops: loaded,
    warnings,
  } = await loadFeed({
    'locations.geojson': null,
    'location_groups.txt': 'location_group_id,location_group_name\nall,All stops',
    'location_group_stops.txt': 'location_group_id,stop_id\nall,a\nall,b',
    'stop_times.txt': table(`trip_id,location_group_id,${WINDOW}`)('day,all,07:00:00,19:00:00'),
  });
  expect(zone.serviceHours).toEqual(DAYTIME);
  expect(loaded).toHaveLength(2);
  expect(isInsideZone({ lat: 41.013, lon: -89.995 }, zone.polygon)).toBe(true);
  expect(isInsideZone({ lat: 41.016, lon: -89.995 }, zone.polygon)).toBe(false);
  expect(warnings).toContainEqual(expect.stringContaining('draws no zone'));
});

test.each(['', 'export/gtfs/'])(
  'reads a zip with its files in %j, and reports progress',
  async (folder) => {
    const progress = [];
    const path = writeService({ feed: 'feed.zip' }, { 'feed.zip': zipOf(folder) });
    const { zone } = await loadService(path, {
      now: NOW,
      onProgress: (step) => progress.push(step),
    });
    expect(zone).toEqual((await loadFeed()).zone);
    expect(progress).toContainEqual({ file: 'stop_times.txt', fraction: 1 });
  },
);

test('zones with pickup hours merge, unless `locations` chooses; drop-off areas stay out', async () => {
  const changes = {
    'locations.geojson': locations({ west: square(), east: square(1), buffer: square(5) }),
    'stop_times.txt': stopTimes(
      'day,west,07:00:00,19:00:00',
      'day,east,09:00:00,12:00:00',
      'day,buffer,05:00:00,06:00:00,1',
    ),
  };
  const merged = await loadFeed(changes);
  expect(merged.zone).toMatchObject({ polygon: { type: 'Polygon' }, serviceHours: DAYTIME });
  expect(isInsideZone({ lat: 41.005, lon: -89.985 }, merged.zone.polygon)).toBe(true);
  expect(merged.warnings).toContainEqual(expect.stringContaining('shorter hours to "east"'));

  const chosen = await loadFeed(changes, { locations: ['east'] });
  expect(chosen.zone).toMatchObject({
    polygon: square(1),
    serviceHours: on(WEEKDAYS, '09:00', '12:00'),
  });
});

test('a ring that touches itself keeps its hole when zones merge', async () => {
  const corners = [
    [0, 0],
    [5, 0],
    [3, 4],
    [7, 4],
    [5, 0],
    [10, 0],
    [10, 10],
    [0, 10],
    [0, 0],
  ];
  const ring = corners.map(([x, y]) => [-90 + x / 1000, 41 + y / 1000]);
  const { zone } = await loadFeed({
    'locations.geojson': locations({
      west: { type: 'Polygon', coordinates: [ring] },
      east: square(2),
    }),
    'stop_times.txt': stopTimes('day,west,07:00:00,19:00:00', 'day,east,07:00:00,19:00:00'),
  });
  expect(isInsideZone({ lat: 41.003, lon: -89.995 }, zone.polygon)).toBe(false);
  expect(isInsideZone({ lat: 41.007, lon: -89.995 }, zone.polygon)).toBe(true);
});

test('stations are no stops, but lend their access; served stops outside are left out', async () => {
  const { stops: loaded, warnings } = await loadFeed({
    'stops.txt': table(
      'stop_id,stop_name,stop_lat,stop_lon,wheelchair_boarding,location_type,parent_station',
    )(
      'hub,Hub,41.005,-89.995,1,1',
      'a,Bay A,41.005,-89.995,,0,hub',
      'b,Bay B,41.005,-89.995,2,0,hub',
      'node,,,,,3,hub',
      'far,Far Street,42,-89',
      'unused,Unused Street,42,-89',
    ),
    'stop_times.txt': table(`trip_id,stop_id,${WINDOW}`)('day,far', 'day,west,07:00:00,19:00:00'),
  });
  expect(loaded.map(({ id, access }) => [id, access])).toEqual([
    ['a', 'yes'],
    ['b', 'no'],
  ]);
  expect(warnings).toContain(
    '1 stop that the feed serves is outside the zone and was left out: "Far Street".',
  );
});

test('a timezone alias becomes its canonical name', async () => {
  const { zone } = await loadFeed({ 'agency.txt': 'agency_name,agency_timezone\nTest,US/Pacific' });
  expect(zone.timezone).toBe('America/Los_Angeles');
});

test.each([
  [{ 'trips.txt': null }, 'feed: not a GTFS feed: it has no trips.txt'],
  [{ 'trips.txt': 'trip_id,route_id\nday,flex' }, 'trips.txt, row 1: no service_id column'],
  [{ 'trips.txt': trips('day,flex,gone') }, 'trips.txt: service_id "gone" is in neither'],
  [{ 'trips.txt': trips('day,gone,week') }, 'trips.txt: route_id "gone" is not in routes.txt'],
  [{ 'trips.txt': trips('"day,flex,week') }, /trips\.txt: Quote Not Closed.*line 2/],
  [
    { 'stop_times.txt': stopTimes('', 'day,west,7am,19:00:00') },
    'row 3: start_pickup_drop_off_window is "7am"',
  ],
  [{ 'stop_times.txt': stopTimes('day,west,22:00:00,02:00:00') }, /row 2: .*26:00:00/],
  [{ 'stop_times.txt': stopTimes('day,west,,') }, 'row 2: the zone "west" has no pickup'],
  [{ 'stop_times.txt': stopTimes('day,north,07:00:00,19:00:00') }, 'row 2: "north" is no zone'],
  [{ 'stop_times.txt': stopTimes('night,west,07:00:00,19:00:00') }, 'row 2: trip_id is "night"'],
  [{ 'stop_times.txt': 'trip_id,stop_id\nday,a' }, 'not a GTFS-Flex feed'],
  [{ 'stops.txt': stops('a,Oak,141,-90') }, 'stops.txt, row 2: stop_lat is "141"'],
  [
    { 'agency.txt': 'agency_name,agency_timezone\nTest,EST' },
    'agency.txt, row 2: "EST" is not a timezone',
  ],
  [{ 'locations.geojson': '{\n"type" 1}' }, 'locations.geojson, line 2: not valid JSON'],
  [
    { 'locations.geojson': locations({ west: { type: 'Point', coordinates: [0, 0] } }) },
    /features\[0\].*expected a Polygon/,
  ],
])('refuses a broken feed with file, row and cause: %#', async (changes, message) => {
  expect(await refusalOf(loadFeed(changes))).toMatch(message);
});

test('refuses an unknown location, listing those that exist', async () => {
  expect(await refusalOf(loadFeed({}, { locations: ['wset'] }))).toMatch(
    'no zone or group "wset"; it has "west", "east"',
  );
});

test('refuses a zip that is cut short, holds two feeds or declares a table over the limit', async () => {
  const refusal = (zip) =>
    refusalOf(loadService(writeService({ feed: 'feed.zip' }, { 'feed.zip': zip })));
  expect(await refusal(zipOf('').slice(0, 500))).toMatch(/feed\.zip: .*zip file/);
  expect(await refusal(zipOf('bus/', 'flex/'))).toMatch('more than one feed: "bus", "flex"');

  const zip = Buffer.from(zipOf(''));
  // In a central directory entry, the unzipped size stands 22 bytes before the name.
  zip.writeUInt32LE(2e9, zip.lastIndexOf('trips.txt') - 22);
  expect(await refusal(zip)).toMatch('trips.txt: larger than the limit of 1000 MB');
});
