import { MINUTE, type ServiceSpan, toIso } from '@rideshare/rules';

import { type Interval, MAX_SERVICE_DAYS } from './windows';

const DAY_MINUTES = 24 * 60;

/** Joins the intervals that touch or overlap. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of intervals.toSorted((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) merged.push({ start, end });
  }
  return merged;
}

/** A span lasts a day at most, so a longer interval becomes several. */
function cutIntoDays({ start, end }: Interval): Interval[] {
  const cut = start + DAY_MINUTES;
  return end <= cut ? [{ start, end }] : [{ start, end: cut }, ...cutIntoDays({ start: cut, end })];
}

function clockTime(minutes: number): string {
  return toIso(minutes * MINUTE).slice(11, 16);
}

/**
 * The spans that begin on a day. `windowsOf(n)` gives the windows of the service day n days
 * before it, since a window from 24:30 belongs to one day in the feed and begins on the next.
 */
export function spansOfDay(
  weekday: number,
  windowsOf: (daysBefore: number) => Interval[],
): ServiceSpan[] {
  const beginningToday = Array.from({ length: MAX_SERVICE_DAYS }, (_, daysBefore) =>
    mergeIntervals(windowsOf(daysBefore))
      .flatMap(cutIntoDays)
      .map(({ start, end }) => ({
        start: start - daysBefore * DAY_MINUTES,
        end: end - daysBefore * DAY_MINUTES,
      }))
      .filter(({ start }) => start >= 0 && start < DAY_MINUTES),
  );
  return beginningToday
    .flat()
    .sort((a, b) => a.start - b.start)
    .map(({ start, end }) => ({ weekday, open: clockTime(start), close: clockTime(end) }));
}
