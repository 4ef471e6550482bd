import { addDaysToDate, dateShape, weekdayOf } from '@rideshare/rules';

import type { Row } from '../row';
import { quoted, ServiceError } from '../service-error';
import type { Feed } from './feed';

export type Calendar = { serviceId: string; from: string; to: string; weekdays: number[] };

export type Calendars = {
  regular: Calendar[];
  /** By date, then by service: true where it is added and false where it is removed. */
  exceptions: Map<string, Map<string, boolean>>;
};

const DAY_COLUMNS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/** Feeds write "for ever" as the year 9999, past which dates cannot be counted. */
const LAST_DATE = '2199-12-31';

function dateOf(row: Row, column: string): string {
  const date = row.require(column).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (!dateShape.safeParse(date).success || date < '1900') {
    throw row.refusal(column, 'a date as YYYYMMDD');
  }
  return date < LAST_DATE ? date : LAST_DATE;
}

function toCalendar(row: Row): Calendar {
  const [from, to] = [dateOf(row, 'start_date'), dateOf(row, 'end_date')];
  if (to < from) throw row.refusal('end_date', 'a date no earlier than start_date');
  const weekdays = DAY_COLUMNS.flatMap((day, weekday) =>
    row.choose(day, { 0: false, 1: true }) ? [weekday] : [],
  );
  return { serviceId: row.get('service_id'), from, to, weekdays };
}

/**
 * A feed may list every date instead of a weekly pattern. Each service's pattern is then the
 * weekdays on which it mostly runs, and the dates that break it become exceptions.
 */
function inferPattern(exceptions: Calendars['exceptions'], serviceIds: Set<string>): Calendars {
  const listed = [...exceptions.keys()].sort();
  const [from, to] = [listed[0], listed.at(-1)];
  if (!from || !to) return { regular: [], exceptions };
  const dates: string[] = [];
  for (let date = from; date <= to; date = addDaysToDate(date, 1)) dates.push(date);
  const runs = (id: string, date: string): boolean => exceptions.get(date)?.get(id) === true;
  const datesByWeekday = DAY_COLUMNS.map((_, day) =>
    dates.filter((date) => weekdayOf(date) === day),
  );

  const regular = [...serviceIds].map((serviceId) => ({
    serviceId,
    from,
    to,
    weekdays: datesByWeekday.flatMap((days, weekday) =>
      days.filter((date) => runs(serviceId, date)).length > days.length / 2 ? [weekday] : [],
    ),
  }));
  const servicesOn = (date: string): Map<string, boolean> =>
    new Map([...serviceIds].map((id) => [id, runs(id, date)]));
  return { regular, exceptions: new Map(dates.map((date) => [date, servicesOn(date)])) };
}

/** The calendars and exceptions of the given services. */
export async function readCalendars(feed: Feed, serviceIds: Set<string>): Promise<Calendars> {
  const undated = new Set(serviceIds);
  const regular: Calendar[] = [];
  const columns = ['service_id', ...DAY_COLUMNS, 'start_date', 'end_date'];
  await feed.eachRow('calendar.txt', columns, (row) => {
    if (!serviceIds.has(row.get('service_id'))) return;
    const calendar = toCalendar(row);
    if (calendar.weekdays.length > 0) regular.push(calendar);
    undated.delete(calendar.serviceId);
  });

  const exceptions: Calendars['exceptions'] = new Map();
  await feed.eachRow('calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
    const serviceId = row.get('service_id');
    if (!serviceIds.has(serviceId)) return;
    const date = dateOf(row, 'date');
    const isAdded = row.choose('exception_type', { 1: true, 2: false });
    exceptions.set(date, (exceptions.get(date) ?? new Map()).set(serviceId, isAdded));
    undated.delete(serviceId);
  });

  const [missing] = undated;
  if (missing !== undefined) {
    throw new ServiceError(
      feed.pathOf('trips.txt'),
      `service_id ${quoted(missing)} is in neither calendar.txt nor calendar_dates.txt`,
    );
  }
  return regular.length > 0 ? { regular, exceptions } : inferPattern(exceptions, serviceIds);
}
