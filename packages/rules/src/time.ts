import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** Instants are milliseconds since the epoch everywhere but on the wire. */
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** `YYYY-MM-DD` and `HH:mm`, as a clock on a wall in the zone shows them. */
export type WallClock = { date: string; time: string };

export function toIso(instant: number): string {
  return new Date(instant).toISOString();
}

const readers = new Map<string, Intl.DateTimeFormat>();

function readerFor(timeZone: string): Intl.DateTimeFormat {
  const reader =
    readers.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  readers.set(timeZone, reader);
  return reader;
}

/** Read through Intl, because date-fns-tz formats wrongly inside the device's own DST gap. */
export function wallClockAt(instant: number, timezone: string): WallClock {
  const [month, day, year, hour, minute] = readerFor(timezone).format(instant).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** date-fns-tz can land a daylight-saving shift away from the answer, so its neighbours count too. */
function candidatesFor(wall: WallClock, timezone: string): number[] {
  const guess = fromZonedTime(`${wall.date}T${wall.time}:00`, timezone).getTime();
  if (Number.isNaN(guess)) return [];
  return [-60, -30, 0, 30, 60].map((minutes) => guess + minutes * MINUTE);
}

function compareWallClock(instant: number, wall: WallClock, timezone: string): number {
  const shown = wallClockAt(instant, timezone);
  return `${shown.date} ${shown.time}`.localeCompare(`${wall.date} ${wall.time}`, 'en');
}

/** Null for a time that daylight saving skips; the first of the two for one that it repeats. */
export function instantAt(wall: WallClock, timezone: string): number | null {
  const isMatch = (instant: number): boolean => compareWallClock(instant, wall, timezone) === 0;
  return candidatesFor(wall, timezone).find(isMatch) ?? null;
}

/** Like `instantAt`, but a skipped time becomes the moment at which the clocks jump past it. */
export function firstInstantFrom(wall: WallClock, timezone: string): number {
  const exact = instantAt(wall, timezone);
  if (exact !== null) return exact;
  let instant = candidatesFor(wall, timezone)[0] ?? NaN;
  while (compareWallClock(instant, wall, timezone) < 0) instant += MINUTE;
  return instant;
}

export function addDaysToDate(date: string, days: number): string {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}
