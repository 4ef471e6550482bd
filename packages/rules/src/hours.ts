import type { Refusal } from './shapes/errors';
import type { ServiceSpan, ServiceZone } from './shapes/zone';
import {
  addDaysToDate,
  firstInstantFrom,
  instantAt,
  MINUTE,
  toIso,
  wallClockAt,
  type WallClock,
  weekdayOf,
} from './time';

export type ZoneHours = Pick<
  ServiceZone,
  'timezone' | 'serviceHours' | 'datedHours' | 'closedDates'
>;
export type ZoneSchedule = ZoneHours & Pick<ServiceZone, 'minAdvanceMinutes' | 'maxAdvanceDays'>;

const OPENING_SEARCH_DAYS = 370;

/** The spans that begin on a date. A night span belongs to the date on which it begins. */
export function spansOn(zone: ZoneHours, date: string): ServiceSpan[] {
  if (zone.closedDates.includes(date)) return [];
  const season = zone.datedHours.find(({ from, to }) => from <= date && date <= to);
  const weekday = weekdayOf(date);
  return (season?.hours ?? zone.serviceHours).filter((span) => span.weekday === weekday);
}

function isOpenOnClock(zone: ZoneHours, { date, time }: WallClock): boolean {
  const isOvernight = (span: ServiceSpan): boolean => span.close <= span.open;
  return (
    spansOn(zone, date).some(
      (span) => span.open <= time && (isOvernight(span) || time < span.close),
    ) ||
    spansOn(zone, addDaysToDate(date, -1)).some((span) => isOvernight(span) && time < span.close)
  );
}

/** Open at the opening minute, closed at the closing minute. */
export function isOpenAt(zone: ZoneHours, instant: number): boolean {
  return isOpenOnClock(zone, wallClockAt(instant, zone.timezone));
}

/** The instant itself if the service is open then; null if it does not open within a year. */
export function nextOpening(zone: ZoneHours, instant: number): number | null {
  if (isOpenAt(zone, instant)) return instant;
  const today = wallClockAt(instant, zone.timezone).date;
  for (let days = 0; days < OPENING_SEARCH_DAYS; days += 1) {
    const date = addDaysToDate(today, days);
    const openings = spansOn(zone, date)
      .map((span) => firstInstantFrom({ date, time: span.open }, zone.timezone))
      .filter((opening) => opening > instant && isOpenAt(zone, opening));
    if (openings.length > 0) return Math.min(...openings);
  }
  return null;
}

/** The first and last instants that a scheduled pickup may be asked for, both allowed. */
export function bookingHorizon(
  zone: ZoneSchedule,
  now: number,
): { earliest: number; latest: number } {
  const { date, time } = wallClockAt(now, zone.timezone);
  const lastDate = addDaysToDate(date, zone.maxAdvanceDays);
  return {
    earliest: now + zone.minAdvanceMinutes * MINUTE,
    latest: firstInstantFrom({ date: lastDate, time }, zone.timezone) + (now % MINUTE),
  };
}

/** Checks a pickup time; `requested` is null for a ride now. */
export function checkPickupTime(
  zone: ZoneSchedule,
  requested: number | null,
  now: number,
): Refusal | null {
  if (requested !== null) {
    const { earliest, latest } = bookingHorizon(zone, now);
    if (requested < earliest) return { code: 'too_soon', earliest: toIso(earliest) };
    if (requested > latest) return { code: 'too_far_ahead', latest: toIso(latest) };
  }
  const pickup = requested ?? now;
  const opening = nextOpening(zone, pickup);
  if (opening === pickup) return null;
  return { code: 'outside_hours', nextOpening: opening === null ? null : toIso(opening) };
}

/** Every bookable pickup time on a date, `stepMinutes` apart. */
export function bookableTimes(
  zone: ZoneSchedule,
  date: string,
  now: number,
  stepMinutes: number,
): { time: string; instant: number }[] {
  const { earliest, latest } = bookingHorizon(zone, now);
  return Array.from({ length: Math.ceil((24 * 60) / stepMinutes) }, (_, step) =>
    toIso(step * stepMinutes * MINUTE).slice(11, 16),
  ).flatMap((time) => {
    const instant = isOpenOnClock(zone, { date, time })
      ? instantAt({ date, time }, zone.timezone)
      : null;
    return instant !== null && earliest <= instant && instant <= latest ? [{ time, instant }] : [];
  });
}
