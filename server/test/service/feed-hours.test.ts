import { addDaysToDate, isOpenAt, spansOn, weekdayOf } from '@rideshare/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildSchedule } from '../../src/service/feed/schedule';
import {
  calendar,
  calendarDates,
  loadFeed,
  on,
  refusalOf,
  stopTimes,
  trips,
  WEEKDAYS,
} from './feeds';

const hoursOn = (zone, date) =>
  spansOn(zone, date)
    .map(({ open, close }) => `${open}-${close}`)
    .join(' ');

const TWO_SERVICES = {
  'trips.txt': trips('day,flex,week', 'short,flex,other'),
  'stop_times.txt': stopTimes('day,west,07:00:00,19:00:00', 'short,west,10:00:00,14:00:00'),
};

test.each([
  [['07:00:00,07:29:59', '07:30:00,09:00:00', '08:00:00,08:30:00'], on([5], '07:00', '09:00')],
  [
    ['17:00:00,18:00:00', '06:00:00,08:00:00'],
    [...on([5], '06:00', '08:00'), ...on([5], '17:00', '18:00')],
  ],
  [['18:00:00,24:00:00', '24:00:00,26:00:00'], on([5], '18:00', '02:00')],
  [['24:30:00,26:00:00'], on([6], '00:30', '02:00')],
  [['00:00:00,23:59:59'], on([5], '00:00', '00:00')],
  [['05:00:00,30:00:00'], [...on([5], '05:00', '05:00'), ...on([6], '05:00', '06:00')]],
  [['08:00:00,08:00:00'], []],
])("Friday's windows %j become spans", async (windows, spans) => {
  const { zone } = await loadFeed({
    'calendar.txt': calendar('week,0,0,0,0,1,0,0,20260101,99991231'),
    'stop_times.txt': stopTimes(...windows.map((window) => `day,west,${window}`)),
  });
  expect(zone.serviceHours).toEqual(spans);
});

test('a holiday is closed, or has the hours of the service that replaces it', async () => {
  const { zone } = await loadFeed({
    ...TWO_SERVICES,
    'calendar_dates.txt': calendarDates(
      'week,20270118,2',
      'week,20270215,2',
      'other,20270215,1',
      'bus,20270119,2',
    ),
  });
  expect(zone.closedDates).toEqual(['2027-01-18']);
  expect(hoursOn(zone, '2027-02-15')).toBe('10:00-14:00');
  expect(hoursOn(zone, '2027-02-22')).toBe('07:00-19:00');
});

test('each season has its hours, and the usual week is the present one', async () => {
  const { zone, warnings } = await loadFeed({
    ...TWO_SERVICES,
    'calendar.txt': calendar(
      'week,1,1,1,1,1,0,0,20261101,20270114',
      'other,1,1,1,1,1,1,1,20270116,20270601',
    ),
  });
  expect(zone.serviceHours).toEqual(on(WEEKDAYS, '07:00', '19:00'));
  const dates = ['2026-10-30', '2027-01-14', '2027-01-15', '2027-01-16', '2027-07-01'];
  expect(dates.map((date) => hoursOn(zone, date))).toEqual([
    '',
    '07:00-19:00',
    '',
    '10:00-14:00',
    '10:00-14:00',
  ]);
  expect(warnings).toEqual([]);
});

test('when every calendar has expired, the last to end applies, with a warning', async () => {
  const { zone, warnings } = await loadFeed({
    ...TWO_SERVICES,
    'calendar.txt': calendar(
      'week,1,1,1,1,1,0,0,20200101,20200630',
      'other,0,0,0,0,0,1,0,20200101,20201231',
    ),
  });
  expect(zone.serviceHours).toEqual(on([6], '10:00', '14:00'));
  expect(warnings).toEqual([expect.stringContaining('expired on 2020-12-31')]);
});

test.each([
  ['20260101,20270120', 'ends on 2027-01-20'],
  ['20270301,20280101', 'starts on 2027-03-01'],
])('a calendar for %s is warned of', async (dates, warning) => {
  const { warnings } = await loadFeed({ 'calendar.txt': calendar(`week,1,1,1,1,1,0,0,${dates}`) });
  expect(warnings).toEqual([expect.stringContaining(warning)]);
});

test('a feed that lists every date still has a usual week', async () => {
  const mondays = ['20270104', '20270111', '20270125', '20270201'];
  const { zone } = await loadFeed({
    'calendar.txt': null,
    'calendar_dates.txt': calendarDates(
      ...[...mondays, '20270116'].map((date) => `week,${date},1`),
    ),
  });
  expect(zone).toMatchObject({
    serviceHours: on([1], '07:00', '19:00'),
    closedDates: ['2027-01-18'],
  });
  expect(hoursOn(zone, '2027-01-16')).toBe('07:00-19:00');
});

test("stated hours replace the feed's seasons and keep its holidays, unless those are stated too", async () => {
  const changes = { 'calendar_dates.txt': calendarDates('week,20270118,2', 'week,20270116,1') };
  const serviceHours = on([1], '09:00', '10:00');
  expect((await loadFeed(changes, { serviceHours })).zone).toMatchObject({
    serviceHours,
    datedHours: [],
    closedDates: ['2027-01-18'],
  });
  expect((await loadFeed(changes, { closedDates: [] })).zone.closedDates).toEqual([]);
});

test.each([
  [
    { 'calendar.txt': calendar('week,1,1,1,1,1,0,0,20260230,20281231') },
    'row 2: start_date is "20260230"',
  ],
  [
    { 'calendar.txt': calendar('week,1,1,1,1,1,0,0,20280101,20260101') },
    'row 2: end_date is "20260101"',
  ],
  [{ 'calendar.txt': calendar('week,x,1,1,1,1,0,0,20260101,20281231') }, 'row 2: monday is "x"'],
  [{ 'calendar_dates.txt': calendarDates('week,20270118,3') }, 'row 2: exception_type is "3"'],
])('refuses a broken calendar: %#', async (changes, message) => {
  expect(await refusalOf(loadFeed(changes))).toMatch(message);
});

test('any calendars are open exactly when a plain reading of the feed says so', () => {
  const dateAt = (day) => addDaysToDate('2027-01-01', day);
  const [day, serviceId] = [fc.nat(12), fc.constantFrom('a', 'b', 'c')];
  const feeds = fc.record({
    spans: fc.array(fc.tuple(serviceId, fc.nat(30), fc.nat(30)), { minLength: 1, maxLength: 5 }),
    ranges: fc.array(fc.tuple(serviceId, day, day, fc.subarray([0, 1, 2, 3, 4, 5, 6])), {
      minLength: 1,
      maxLength: 3,
    }),
    changes: fc.uniqueArray(fc.tuple(day, serviceId, fc.boolean()), { selector: ([when]) => when }),
  });

  const property = fc.property(feeds, ({ spans, ranges, changes }) => {
    const windows = spans.map(([id, from, hours]) => ({
      serviceId: id,
      start: from * 60,
      end: (from + hours) * 60,
    }));
    const regular = ranges.map(([id, from, days, weekdays]) => ({
      serviceId: id,
      from: dateAt(from),
      to: dateAt(from + days),
      weekdays,
    }));
    const exceptions = new Map(
      changes.map(([when, id, isAdded]) => [dateAt(when), new Map([[id, isAdded]])]),
    );
    const zone = { timezone: 'UTC', ...buildSchedule(windows, { regular, exceptions }, dateAt(5)) };
    const runs = (id, date) =>
      exceptions.get(date)?.get(id) ??
      regular.some(
        (each) =>
          each.serviceId === id &&
          each.from <= date &&
          date <= each.to &&
          each.weekdays.includes(weekdayOf(date)),
      );

    for (let hour = 0; dateAt(Math.floor(hour / 24)) <= zone.lastDate; hour += 5) {
      const isServed = spans.some(([id, from, hours]) =>
        [0, 1, 2].some((back) => {
          const sinceStart = (hour % 24) + back * 24 - from;
          return (
            sinceStart >= 0 && sinceStart < hours && runs(id, dateAt(Math.floor(hour / 24) - back))
          );
        }),
      );
      expect(isOpenAt(zone, Date.parse(dateAt(0)) + hour * 3_600_000)).toBe(isServed);
    }
  });
  fc.assert(property, { seed: 24, numRuns: 150 });
});
