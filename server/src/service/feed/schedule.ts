import { isDeepStrictEqual } from 'node:util';

import { addDaysToDate, type ServiceSpan, type ServiceZone, weekdayOf } from '@rideshare/rules';

import type { Calendar, Calendars } from './calendars';
import { spansOfDay } from './spans';
import { type Interval, MAX_SERVICE_DAYS, type PickupWindow } from './windows';

export type Schedule = Pick<ServiceZone, 'serviceHours' | 'datedHours' | 'closedDates'> & {
  /** The first and last dates that the feed's calendars cover. */
  firstDate: string;
  lastDate: string;
};

type Season = ServiceZone['datedHours'][number];

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const LONG_AGO = '1900-01-01';
const FOR_EVER = '9999-12-31';

function servicesOn(calendars: Calendar[], weekday: number): string[] {
  return calendars
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .map(({ serviceId }) => serviceId);
}

function sortedOnce(dates: string[]): string[] {
  return [...new Set(dates)].sort();
}

/**
 * Turns windows and calendars into the usual week, the seasons and days that differ from it, and
 * closed dates. Past the last end date, the calendars that end then stay in force. Null if there
 * are no calendars.
 */
export function buildSchedule(
  windows: PickupWindow[],
  { regular, exceptions }: Calendars,
  today: string,
): Schedule | null {
  const firstDate = regular.map(({ from }) => from).sort()[0];
  const lastDate = regular
    .map(({ to }) => to)
    .sort()
    .at(-1);
  if (!firstDate || !lastDate) return null;

  const inForceOn = (date: string): Calendar[] =>
    regular.filter(({ from, to }) => from <= date && (date <= to || to === lastDate));
  const windowsOf = (serviceIds: string[]): Interval[] =>
    windows.filter(({ serviceId }) => serviceIds.includes(serviceId));

  function weekFrom(date: string): ServiceSpan[] {
    const calendars = inForceOn(date);
    return WEEKDAYS.flatMap((weekday) =>
      spansOfDay(weekday, (before) => windowsOf(servicesOn(calendars, (weekday + 7 - before) % 7))),
    );
  }

  function windowsOn(date: string): Interval[] {
    const changes = exceptions.get(date) ?? new Map<string, boolean>();
    const services = [...servicesOn(inForceOn(date), weekdayOf(date)), ...changes.keys()];
    return windowsOf(services.filter((id) => changes.get(id) !== false));
  }

  const turns = sortedOnce(regular.flatMap(({ from, to }) => [from, addDaysToDate(to, 1)]));
  const seasons: Season[] = [];
  for (const from of sortedOnce([LONG_AGO, ...turns])) {
    const [hours, last] = [weekFrom(from), seasons.at(-1)];
    if (isDeepStrictEqual(hours, last?.hours)) continue;
    if (last) last.to = addDaysToDate(from, -1);
    seasons.push({ from, to: FOR_EVER, hours });
  }

  // Only an exception or a turn of season, or the night after one, can differ from its season.
  const suspectDates = sortedOnce(
    [...exceptions.keys(), ...turns].flatMap((date) =>
      Array.from({ length: MAX_SERVICE_DAYS }, (_, days) => addDaysToDate(date, days)),
    ),
  );
  const specialDays = suspectDates.flatMap((date) => {
    const hours = spansOfDay(weekdayOf(date), (before) => windowsOn(addDaysToDate(date, -before)));
    const season = seasons.findLast(({ from }) => from <= date);
    const usual = season?.hours.filter(({ weekday }) => weekday === weekdayOf(date));
    return isDeepStrictEqual(hours, usual) ? [] : [{ from: date, to: date, hours }];
  });

  const isOpen = ({ hours }: Season): boolean => hours.length > 0;
  const serviceHours = seasons.find((season) => season.to >= today && isOpen(season))?.hours ?? [];
  return {
    serviceHours,
    datedHours: [
      ...specialDays.filter(isOpen),
      ...seasons.filter(({ hours }) => !isDeepStrictEqual(hours, serviceHours)),
    ],
    closedDates: specialDays.filter((day) => !isOpen(day)).map(({ from }) => from),
    firstDate,
    lastDate,
  };
}
