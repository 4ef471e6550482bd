import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDaysToDate,
  firstInstantFrom,
  HOUR,
  instantAt,
  MINUTE,
  wallClockAt,
  weekdayOf,
} from '../src';
import { onEveryDevice } from './device-timezones';

const CHICAGO = 'America/Chicago';

onEveryDevice(() => {
  test('Field case: 02:30 on the day that Chicago skips it is refused', () => {
    expect(instantAt({ date: '2027-03-14', time: '02:30' }, CHICAGO)).toBeNull();
    expect(instantAt({ date: '2027-03-14', time: '01:59' }, CHICAGO)).toBe(
      Date.parse('2027-03-14T07:59Z'),
    );
    expect(instantAt({ date: '2027-03-14', time: '03:00' }, CHICAGO)).toBe(
      Date.parse('2027-03-14T08:00Z'),
    );
  });

  test("Field case: Phoenix's clock reads 02:30 inside another zone's daylight-saving gap", () => {
    expect(wallClockAt(Date.parse('2027-03-14T09:30Z'), 'America/Phoenix')).toEqual({
      date: '2027-03-14',
      time: '02:30',
    });
  });

  test.each([
    [CHICAGO, '2027-11-07', '01:30', '2027-11-07T06:30Z'],
    ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
    ['Australia/Lord_Howe', '2027-04-04', '01:45', '2027-04-03T14:45Z'],
  ])('a time that %s repeats means the first', (timezone, date, time, instant) => {
    expect(instantAt({ date, time }, timezone)).toBe(Date.parse(instant));
  });

  test('a skipped time can be moved to the moment that the clocks jump', () => {
    expect(firstInstantFrom({ date: '2027-03-14', time: '02:30' }, CHICAGO)).toBe(
      Date.parse('2027-03-14T08:00Z'),
    );
  });

  test('midnight is 00:00 of the new day', () => {
    expect(wallClockAt(Date.parse('2027-01-01T06:00Z'), CHICAGO)).toEqual({
      date: '2027-01-01',
      time: '00:00',
    });
  });

  test('dates count across leap days and clock changes, and Sunday is 0', () => {
    expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
    expect(addDaysToDate('2027-03-15', -2)).toBe('2027-03-13');
    expect(weekdayOf('2027-03-14')).toBe(0);
  });

  test('near a clock change, every clock reading leads back to its first instant', () => {
    const changes = fc.constantFrom(
      [CHICAGO, '2027-03-14T08:00Z'],
      [CHICAGO, '2027-11-07T07:00Z'],
      ['America/Adak', '2027-11-07T11:00Z'],
      ['America/Santiago', '2027-09-05T04:00Z'],
      ['Pacific/Auckland', '2027-04-03T14:00Z'],
    );
    const property = fc.property(
      changes,
      fc.integer({ min: -900, max: 900 }),
      ([timezone, change], minutes) => {
        const instant = Date.parse(change) + minutes * MINUTE;
        const wall = wallClockAt(instant, timezone);
        const isRepeat = wallClockAt(instant - HOUR, timezone).time === wall.time;
        expect(instantAt(wall, timezone)).toBe(isRepeat ? instant - HOUR : instant);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
