import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  bookableTimes,
  checkPickupTime,
  instantAt,
  isOpenAt,
  MINUTE,
  nextOpening,
  toIso,
} from '../src';
import { onEveryDevice } from './device-timezones';

const timezone = 'America/Chicago';
const on = (weekdays, open, close) => weekdays.map((weekday) => ({ weekday, open, close }));
const ALL_DAY = on([0, 1, 2, 3, 4, 5, 6], '00:00', '00:00');
const WEEKDAYS = on([1, 2, 3, 4, 5], '07:00', '19:00');

function zoneOf(serviceHours, more = {}) {
  const limits = { minAdvanceMinutes: 60, maxAdvanceDays: 7 };
  return { timezone, serviceHours, datedHours: [], closedDates: [], ...limits, ...more };
}

/** Times are on Chicago's clock. 2027-01-15 is a Friday. */
const at = (text) => instantAt({ date: text.slice(0, 10), time: text.slice(11) }, timezone);

onEveryDevice(() => {
  test("Field case: Friday's 18:00–02:00 is open at 00:01 on Saturday and closed at 02:00", () => {
    const zone = zoneOf(on([5], '18:00', '02:00'));
    expect(isOpenAt(zone, at('2027-01-16 00:01'))).toBe(true);
    expect(isOpenAt(zone, at('2027-01-16 02:00'))).toBe(false);
    expect(isOpenAt(zone, at('2027-01-15 00:01'))).toBe(false);
  });

  test('open at the opening instant and closed at the closing one, in each span of a day', () => {
    const zone = zoneOf([...on([5], '06:15', '08:00'), ...on([5], '17:00', '17:45')]);
    const edges = ['06:15', '08:00', '17:00', '17:45'].map((time) => at(`2027-01-15 ${time}`));
    expect(edges.map((edge) => isOpenAt(zone, edge))).toEqual([true, false, true, false]);
    expect(edges.map((edge) => isOpenAt(zone, edge - 1))).toEqual([false, true, false, true]);
    expect(nextOpening(zone, edges[1])).toBe(edges[2]);
  });

  test('00:00–00:00 is the whole of its own day', () => {
    const zone = zoneOf(on([5], '00:00', '00:00'));
    const times = ['2027-01-14 23:59', '2027-01-15 00:00', '2027-01-15 23:59', '2027-01-16 00:00'];
    expect(times.map((time) => isOpenAt(zone, at(time)))).toEqual([false, true, true, false]);
  });

  test('a ride now outside hours names the next opening, past a weekend and a holiday', () => {
    const zone = zoneOf(WEEKDAYS, { closedDates: ['2027-01-18'] });
    expect(checkPickupTime(zone, null, at('2027-01-15 19:00'))).toEqual({
      code: 'outside_hours',
      nextOpening: toIso(at('2027-01-19 07:00')),
    });
    expect(nextOpening(zoneOf([]), at('2027-01-15 19:00'))).toBeNull();
  });

  test('the first dated entry that covers a date replaces the usual week', () => {
    const datedHours = [
      { from: '2027-01-15', to: '2027-01-15', hours: on([5], '10:00', '12:00') },
      { from: '2027-01-01', to: '2027-01-20', hours: ALL_DAY },
    ];
    const times = ['2027-01-15 09:00', '2027-01-15 10:00', '2027-01-20 23:00', '2027-01-21 23:00'];
    const zone = zoneOf(WEEKDAYS, { datedHours });
    expect(times.map((time) => isOpenAt(zone, at(time)))).toEqual([false, true, true, false]);
  });

  test('an opening that daylight saving skips happens when the clocks jump', () => {
    const zone = zoneOf(on([0], '02:30', '06:00'));
    expect(nextOpening(zone, at('2027-03-13 12:00'))).toBe(at('2027-03-14 03:00'));
  });

  test('the least notice is elapsed time, and exactly that much is enough', () => {
    const [zone, now] = [zoneOf(ALL_DAY), at('2027-03-14 01:30')];
    expect(checkPickupTime(zone, at('2027-03-14 03:30'), now)).toBeNull();
    expect(checkPickupTime(zone, at('2027-03-14 03:30') - 1, now)?.code).toBe('too_soon');
  });

  test.each([
    ['2027-01-15 12:00', '2027-01-22 12:00'],
    ['2027-03-10 12:00', '2027-03-17 12:00'],
    ['2027-11-03 12:00', '2027-11-10 12:00'],
  ])('from %s, bookings reach to the same clock time on %s', (now, last) => {
    const zone = zoneOf(ALL_DAY);
    expect(checkPickupTime(zone, at(last), at(now))).toBeNull();
    expect(checkPickupTime(zone, at(last) + 1, at(now))).toEqual({
      code: 'too_far_ahead',
      latest: toIso(at(last)),
    });
  });

  test('the picker offers no skipped time, and a repeated one once', () => {
    const timesOn = (date, now) =>
      bookableTimes(zoneOf(on([0], '01:00', '03:30')), date, at(now), 30).map(({ time }) => time);
    expect(timesOn('2027-03-14', '2027-03-13 12:00')).toEqual(['01:00', '01:30', '03:00']);
    expect(timesOn('2027-11-07', '2027-11-06 12:00')).toEqual([
      '01:00',
      '01:30',
      '02:00',
      '02:30',
      '03:00',
    ]);
  });
});

test('any week agrees with a plain count of hours', () => {
  const hour = fc.integer({ min: 0, max: 23 });
  const spans = fc.array(fc.tuple(fc.integer({ min: 0, max: 6 }), hour, hour), {
    minLength: 1,
    maxLength: 4,
  });
  const clock = (hours) => `${String(hours).padStart(2, '0')}:00`;
  const sunday = at('2027-01-10 00:00');

  const property = fc.property(spans, fc.integer({ min: 0, max: 167 }), (week, start) => {
    const openHours = new Set(
      week.flatMap(([day, open, close]) =>
        Array.from(
          { length: (close - open + 24) % 24 || 24 },
          (_, n) => (day * 24 + open + n) % 168,
        ),
      ),
    );
    let first = start;
    while (!openHours.has(first % 168)) first += 1;
    const zone = zoneOf(
      week.map(([weekday, open, close]) => ({ weekday, open: clock(open), close: clock(close) })),
    );
    expect(nextOpening(zone, sunday + start * 60 * MINUTE)).toBe(sunday + first * 60 * MINUTE);
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
