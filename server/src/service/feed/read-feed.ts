import { addDaysToDate, wallClockAt, type ZonePolygon } from '@rideshare/rules';

import { insideTest } from '../polygons';
import { parseShape, printable } from '../service-error';
import type { ServiceFile } from '../service-file';
import { type ListedStop, stopsOfRows } from '../stop-rows';
import { timezoneShape } from '../timezone';
import { outsideWarnings } from '../warnings';
import type { ZoneFacts } from '../zone';
import { type Areas, readAreas, readStopRows } from './areas';
import { noticeWarnings } from './booking-notice';
import { readCalendars } from './calendars';
import { choosePlaces, outlinePlaces, unevenHoursWarnings } from './coverage';
import { readFare, type Ride } from './fare';
import type { Feed } from './feed';
import { type Operator, readOperator } from './operator';
import { buildSchedule, type Schedule } from './schedule';
import { type PickupWindow, readWindows } from './windows';

export type FeedReading = { facts: ZoneFacts; stops: ListedStop[]; warnings: string[] };

const EXPIRY_NOTICE_DAYS = 30;

function calendarWarnings(schedule: Schedule | null, file: ServiceFile, today: string): string[] {
  if (!schedule) return [];
  const { firstDate, lastDate } = schedule;
  const after = file.serviceHours
    ? 'The service file states the hours, but the feed has no holidays past that date.'
    : 'The hours in force on that date carry on, with no holidays. Check them, or state "serviceHours".';
  if (lastDate < today) return [`The feed's calendar expired on ${lastDate}. ${after}`];
  if (lastDate < addDaysToDate(today, EXPIRY_NOTICE_DAYS)) {
    return [`The feed's calendar ends on ${lastDate}. ${after}`];
  }
  return firstDate > today && !file.serviceHours
    ? [`The feed's service starts on ${firstDate}.`]
    : [];
}

/**
 * Each route needs a fare within each of its places, by that place's own `zone_id`. A ride that
 * may touch any `zone_id` in the service is added, so that a second price between places is seen.
 */
function ridesOf(
  windows: PickupWindow[],
  placeIds: Set<string>,
  { zones }: Areas,
  stops: ListedStop[],
  { agencyIdByRoute }: Operator,
): Ride[] {
  const fareZones = new Map(stops.map(({ id, fareZone }) => [id, fareZone]));
  for (const id of placeIds) {
    if (zones.has(id)) fareZones.set(id, String(zones.get(id)?.properties?.zone_id ?? id));
  }
  return [...new Set(windows.map(({ routeId }) => routeId))].flatMap((routeId) => {
    const served = windows
      .flatMap((window) => (window.routeId === routeId ? window.placeIds : []))
      .filter((id) => placeIds.has(id));
    const within = [...new Set(served.map((id) => fareZones.get(id) ?? ''))].map((id) => [id]);
    const agencyId = agencyIdByRoute.get(routeId) ?? '';
    return [...within, fareZones.values()].map((ids) => ({
      routeId,
      agencyId,
      fareZones: new Set(ids),
    }));
  });
}

/** What a GTFS-Flex feed says of the service. `statedPolygon` takes the place of its zones' outline. */
export async function readFeed(
  feed: Feed,
  file: ServiceFile,
  statedPolygon: ZonePolygon | undefined,
  now: number,
): Promise<FeedReading> {
  const areas = await readAreas(feed);
  const stopRows = await readStopRows(feed, areas);
  const allStops = stopsOfRows(stopRows, 'bus');
  const served = await readWindows(feed, areas, new Set(stopRows.map((row) => row.get('stop_id'))));
  const placeIds = choosePlaces(file, areas, served.windows);
  const windows = served.windows.filter((window) => window.placeIds.some((id) => placeIds.has(id)));

  const { polygon, warnings } = statedPolygon
    ? { polygon: statedPolygon, warnings: [] }
    : await outlinePlaces(feed, file, areas, placeIds, allStops);
  const inside = new Set(allStops.filter(insideTest(polygon)));
  const stops = [...inside];
  const leftOut = allStops.filter((stop) => !inside.has(stop) && served.servedIds.has(stop.id));

  const operator = await readOperator(feed, windows);
  const { agency } = operator;
  const timezone =
    file.timezone ?? parseShape(agency.where, timezoneShape, agency.require('agency_timezone'));
  const today = wallClockAt(now, timezone).date;
  const calendars = await readCalendars(feed, new Set(windows.map(({ serviceId }) => serviceId)));
  const schedule = buildSchedule(windows, calendars, today);

  return {
    facts: {
      ...schedule,
      name: printable(agency.get('agency_name')) || undefined,
      polygon,
      timezone,
      flatFareCents:
        file.flatFareCents ??
        (await readFare(feed, ridesOf(windows, placeIds, areas, stops, operator))),
      supportPhone: operator.phone,
    },
    stops,
    warnings: [
      ...warnings,
      ...calendarWarnings(schedule, file, today),
      ...(file.serviceHours ? [] : unevenHoursWarnings(areas, placeIds, windows)),
      ...new Set(operator.bookingRules.flatMap((rule) => noticeWarnings(rule, file))),
      ...outsideWarnings('that the feed serves', leftOut),
    ],
  };
}
