import {
  addDaysToDate,
  bookableTimes,
  bookingHorizon,
  firstInstantFrom,
  MINUTE,
  nextOpening,
  type WallClock,
  wallClockAt,
  type ZoneSchedule,
} from '@rideshare/rules';

export type PickupSlot = WallClock & { instant: number };

const STEP_MINUTES = 15;
/** A time at the very edge of the notice period would be too soon before the rider had booked it. */
const TIME_TO_BOOK = 5 * MINUTE;

/** The pickup times that the app suggests on a date. */
export function slotsOn(zone: ZoneSchedule, date: string, now: number): PickupSlot[] {
  const from = bookingHorizon(zone, now).earliest + TIME_TO_BOOK;
  return bookableTimes(zone, date, now, STEP_MINUTES)
    .filter(({ instant }) => instant >= from)
    .map((slot) => ({ ...slot, date }));
}

/** Today in the zone and each later date that may be booked, whether or not the service runs. */
function horizonDates(zone: ZoneSchedule, now: number): string[] {
  const today = wallClockAt(now, zone.timezone).date;
  return Array.from({ length: zone.maxAdvanceDays + 1 }, (_, days) => addDaysToDate(today, days));
}

/** The dates that have a suggested time, found without listing every time of every day. */
export function bookableDates(zone: ZoneSchedule, now: number): string[] {
  const { earliest, latest } = bookingHorizon(zone, now);
  const step = STEP_MINUTES * MINUTE;
  const from = Math.ceil((earliest + TIME_TO_BOOK) / step) * step;
  return horizonDates(zone, now).filter((date) => {
    const midnight = firstInstantFrom({ date, time: '00:00' }, zone.timezone);
    const first = nextOpening(zone, Math.max(from, midnight));
    return first !== null && first <= latest && wallClockAt(first, zone.timezone).date === date;
  });
}

/** The first suggested time at or after `wanted`, else the last one before it. */
export function slotNear(zone: ZoneSchedule, now: number, wanted?: WallClock): PickupSlot | null {
  const target = wanted ? `${wanted.date} ${wanted.time}` : '';
  const dates = bookableDates(zone, now);
  for (const date of dates.filter((each) => each >= (wanted?.date ?? ''))) {
    const slot = slotsOn(zone, date, now).find(({ time }) => `${date} ${time}` >= target);
    if (slot) return slot;
  }
  for (const date of dates.reverse()) {
    const slot = slotsOn(zone, date, now).at(-1);
    if (slot) return slot;
  }
  return null;
}
