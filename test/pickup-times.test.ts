import { addDaysToDate, HOUR, MINUTE } from '@rideshare/rules';

import { bookableDates, slotNear, slotsOn } from '@/lib/pickup-times';

const zone = {
  timezone: 'America/Chicago',
  serviceHours: [
    { weekday: 3, open: '07:00', close: '19:00' },
    { weekday: 5, open: '18:00', close: '02:00' },
  ],
  datedHours: [],
  closedDates: [],
  minAdvanceMinutes: 60,
  maxAdvanceDays: 7,
};
const WEDNESDAY_NOON = Date.parse('2027-01-13T18:00:00Z');

test('the first suggested time leaves the rider a few minutes to book it', () => {
  expect(slotNear(zone, WEDNESDAY_NOON)).toMatchObject({ date: '2027-01-13', time: '13:15' });
});

test('a closed time leads to the next open one, and one too far ahead to the last', () => {
  const near = (date, time) => slotNear(zone, WEDNESDAY_NOON, { date, time });
  expect(near('2027-01-13', '19:00')).toMatchObject({ date: '2027-01-15', time: '18:00' });
  expect(near('2027-01-21', '09:00')).toMatchObject({ date: '2027-01-20', time: '12:00' });
  expect(slotNear({ ...zone, serviceHours: [] }, WEDNESDAY_NOON)).toBeNull();
});

test.each([0, 5 * HOUR + 40 * MINUTE, 5 * HOUR + 41 * MINUTE, -5 * HOUR - MINUTE])(
  'the days offered are exactly those with a time to offer, %i ms from noon',
  (offset) => {
    const now = WEDNESDAY_NOON + offset;
    const days = Array.from({ length: 9 }, (_, day) => addDaysToDate('2027-01-13', day));
    expect(bookableDates(zone, now)).toEqual(
      days.filter((day) => slotsOn(zone, day, now).length > 0),
    );
  },
);
