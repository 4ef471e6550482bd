import { runInThisContext } from 'node:vm';

import { DOOR_STOP_ID, ERROR_CODES } from '@rideshare/rules';

import { ApiError } from '@/lib/api-error';
import { createFormat } from '@/lib/format';
import { resources } from '@/locales';

// Jest hands a test a copy of process.env; only the real one moves the clock.
const realEnv = runInThisContext('process.env');
const startingZone = realEnv.TZ;

function moveDeviceTo(timezone) {
  realEnv.TZ = timezone;
  expect(new Date(0).toLocaleString('en-US')).toBe(
    new Date(0).toLocaleString('en-US', { timeZone: timezone }),
  );
}

afterEach(() => {
  if (startingZone === undefined) delete realEnv.TZ;
  else realEnv.TZ = startingZone;
});

/** Friday 8 January 2027, 07:00 in Chicago. */
const now = Date.parse('2027-01-08T13:00:00Z');
const formatWith = (options) =>
  createFormat({ timezone: 'America/Chicago', language: 'en', isMetric: false, now, ...options });

test('Field case: a time in the gap of the device’s own daylight saving is not shifted', () => {
  const format = formatWith({ timezone: 'America/Phoenix' });
  for (const device of ['America/Chicago', 'America/Los_Angeles', 'UTC', 'Asia/Kolkata']) {
    moveDeviceTo(device);
    expect(format.clock('2027-03-14T09:30:00Z')).toBe('2:30 AM');
  }
  moveDeviceTo('America/Chicago');
  expect(format.time('2027-03-14T09:30:00Z')).toBe('Sun, Mar 14, 2:30 AM MST');
});

test.each([
  ['America/Chicago', ''],
  ['US/Central', ''],
  ['America/New_York', ' CST'],
  ['Pacific/Kiritimati', ' CST'],
  ['Pacific/Pago_Pago', ' CST'],
])('on a device in %s, times and days are the zone’s', (device, name) => {
  moveDeviceTo(device);
  const format = formatWith();
  expect(format.time('2027-01-09T05:59:00Z')).toBe(`11:59 PM${name}`);
  expect(format.time('2027-01-09T06:00:00Z')).toBe(`Sat, Jan 9, 12:00 AM${name}`);
  expect(format.dateTime(now)).toBe(`Fri, Jan 8, 2027, 7:00 AM${name}`);
  expect(format.window('2027-01-09T05:55:00Z', '2027-01-09T06:05:00Z')).toBe(
    `11:55\u00a0PM – Sat, Jan 9, 12:05\u00a0AM${name}`,
  );
  expect(format.windowSpoken('2027-01-11T13:41:00Z', '2027-01-11T13:51:00Z')).toBe(
    `between Monday, January 11, 7:41 AM and 7:51 AM${name}`,
  );
  expect(['2027-01-08', '2027-01-09', '2027-01-10'].map(format.day)).toEqual([
    'Today',
    'Tomorrow',
    'Sun, Jan 10',
  ]);
  expect(format.date('2027-01-01')).toBe('January 1, 2027');
});

test('a window in Spanish has the articles that its hours take', () => {
  moveDeviceTo('America/Chicago');
  const { windowSpoken } = formatWith({ language: 'es' });
  expect(windowSpoken('2027-01-08T18:55:00Z', '2027-01-08T19:05:00Z')).toBe(
    'entre las 12:55 p.m. y la 1:05 p.m.',
  );
  expect(windowSpoken('2027-01-11T13:41:00Z', '2027-01-11T13:51:00Z')).toBe(
    'entre el lunes, 11 de enero, a las 7:41 a.m. y las 7:51 a.m.',
  );
});

test('Field case: an ETA of 11 and a walk of 120 are spoken with their units in full', () => {
  const format = formatWith();
  expect([format.minutes(11), format.minutesSpoken(11)]).toEqual(['11 min', '11 minutes']);
  expect([format.distance(120), format.distanceSpoken(120)]).toEqual(['390 ft', '390 feet']);
  const spanish = formatWith({ language: 'es', isMetric: true });
  expect(spanish.minutesSpoken(11)).toBe('11 minutos');
  expect([spanish.distance(120), spanish.distanceSpoken(120)]).toEqual(['120 m', '120 metros']);
});

test('amounts change unit and number where a reader expects it', () => {
  const format = formatWith();
  expect([1, 60, 135].map(format.minutesSpoken)).toEqual([
    '1 minute',
    '1 hour',
    '2 hours 15 minutes',
  ]);
  expect([304, 1609, 4000].map(format.distanceSpoken)).toEqual([
    '0.2 miles',
    '1 mile',
    '2.5 miles',
  ]);
  expect(formatWith({ isMetric: true }).distance(998)).toBe('1 km');
  expect([0, 250, 1999].map(format.money)).toEqual(['$0.00', '$2.50', '$19.99']);
  expect([1, 100, 250].map(format.moneySpoken)).toEqual([
    '1 cent',
    '1 dollar',
    '2 dollars and 50 cents',
  ]);
  expect(format.agoSpoken(now - 70_000)).toBe('1 minute ago');
  expect(format.ago(now + 5000)).toBe('just now');
});

test('plates are spelled out, and stops and colours are named for the rider', () => {
  const format = formatWith({ language: 'es' });
  expect(format.plateSpoken('van-204')).toBe('V A N, 2 0 4');
  expect(['White', 'Mauve', 'constructor'].map(format.colour)).toEqual([
    'blanca',
    'Mauve',
    'constructor',
  ]);
  expect(format.stopName({ id: DOOR_STOP_ID, name: 'Door', twin: null })).toBe(
    'Su punto de partida',
  );
  expect(
    format.stopName({ id: '7', name: 'Oak & $t(1st)', twin: { side: 'north', code: '7' } }),
  ).toBe('Oak & $t(1st) (parada norte, n.º 7)');
});

test('a problem is told with its details and the way out', () => {
  moveDeviceTo('America/Chicago');
  const { problem } = formatWith();
  expect(problem(new ApiError('outside_hours', { nextOpening: '2027-01-11T13:00:00Z' }))).toBe(
    'The service is closed at that time. Next opening: Mon, Jan 11, 7:00 AM.',
  );
  expect(problem({ code: 'too_soon', earliest: '2027-01-08T14:00:20Z' })).toMatch(/8:01 AM\.$/);
  expect(problem({ code: 'outside_zone', end: 'origin' })).toMatch(
    /^Outside the service area.*starting/,
  );
  expect(problem({ code: 'too_close' })).toMatch(/660 feet apart/);
  for (const unknown of [new Error('secret'), null, { code: 'from_a_newer_server' }]) {
    expect(problem(unknown)).toBe('Something went wrong. Try again.');
  }
  for (const language of ['en', 'es']) {
    const sentences = ERROR_CODES.map((code) => formatWith({ language }).problem({ code }));
    expect(new Set(sentences).size).toBe(ERROR_CODES.length);
    expect(sentences.join(' ')).not.toMatch(/\{\{|common\./);
  }
});

test('every Spanish string takes the same values as its English one', () => {
  const placeholders = (words) =>
    typeof words === 'string'
      ? [...new Set(words.match(/\{\{\w+/g))].sort()
      : Object.fromEntries(Object.entries(words).map(([key, inner]) => [key, placeholders(inner)]));
  expect(placeholders(resources.es)).toEqual(placeholders(resources.en));
});
