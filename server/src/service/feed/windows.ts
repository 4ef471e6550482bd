import type { Row } from '../row';
import { quoted, ServiceError } from '../service-error';
import { type Areas, membersOf } from './areas';
import type { Feed } from './feed';

/** Minutes from the start of a service day, which may run past 24:00. */
export type Interval = { start: number; end: number };

/** A time in which riders are picked up on demand in some zones, or at some stops. */
export type PickupWindow = Interval & {
  placeIds: string[];
  routeId: string;
  serviceId: string;
  bookingRuleId: string;
};

/** How many days a service day's times may reach over. */
export const MAX_SERVICE_DAYS = 3;

const NO_PICKUP = '1';

/** Rounded up, so that a minute is open exactly when its first second is. */
function minutesOf(row: Row, column: string): number {
  const [, hours, minutes, seconds] =
    /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/.exec(row.require(column)) ?? [];
  if (Number(hours) < MAX_SERVICE_DAYS * 24) {
    return Number(hours) * 60 + Number(minutes) + Math.sign(Number(seconds ?? 0));
  }
  throw row.refusal(column, `a time as HH:MM:SS, before ${MAX_SERVICE_DAYS * 24}:00:00`);
}

/** The first drafts spelt the window's columns with `dropoff`. */
const WINDOW_COLUMNS = [
  ['start_pickup_drop_off_window', 'end_pickup_drop_off_window'],
  ['start_pickup_dropoff_window', 'end_pickup_dropoff_window'],
] as const;

function intervalOf(row: Row): Interval | null {
  const columns = WINDOW_COLUMNS.find(([start, end]) => row.get(start) || row.get(end));
  if (!columns) return null;
  const [start, end] = [minutesOf(row, columns[0]), minutesOf(row, columns[1])];
  if (end >= start) return { start, end };
  throw row.refusal(columns[1], "a time after the window's start (2 AM the next day is 26:00:00)");
}

/** Streams the stop times, keeping only the pickup windows and which stops are served at all. */
export async function readWindows(
  feed: Feed,
  areas: Areas,
  stopIds: Set<string>,
): Promise<{ windows: PickupWindow[]; servedIds: Set<string> }> {
  const trips = new Map<string, { routeId: string; serviceId: string }>();
  await feed.eachRow('trips.txt', ['trip_id', 'route_id', 'service_id'], (row) => {
    const trip = { routeId: row.require('route_id'), serviceId: row.require('service_id') };
    trips.set(row.require('trip_id'), trip);
  });

  const windows = new Map<string, PickupWindow>();
  const servedIds = new Set<string>();
  await feed.eachRow('stop_times.txt', ['trip_id'], (row) => {
    const id = row.get('location_id') || row.get('location_group_id') || row.get('stop_id');
    servedIds.add(id);
    const interval = intervalOf(row);
    if (!interval && areas.zones.has(id)) {
      throw new ServiceError(row.where, `the zone ${quoted(id)} has no pickup and drop-off window`);
    }
    if (!interval || row.get('pickup_type') === NO_PICKUP) return;

    if (id === '') throw new ServiceError(row.where, 'the window names no zone, group or stop');
    const trip = trips.get(row.get('trip_id'));
    if (!trip) throw row.refusal('trip_id', 'a trip of trips.txt');
    const bookingRuleId = row.get('pickup_booking_rule_id');
    const key = [
      id,
      trip.routeId,
      trip.serviceId,
      bookingRuleId,
      interval.start,
      interval.end,
    ].join('\n');
    if (windows.has(key)) return;
    const placeIds = membersOf(areas, id);
    const unknown = placeIds.find((place) => !areas.zones.has(place) && !stopIds.has(place));
    if (unknown !== undefined) {
      throw new ServiceError(
        row.where,
        `${quoted(unknown)} is no zone, group or stop of this feed`,
      );
    }
    windows.set(key, { ...interval, ...trip, bookingRuleId, placeIds });
  });

  return {
    windows: [...windows.values()],
    servedIds: new Set([...servedIds].flatMap((id) => membersOf(areas, id))),
  };
}
