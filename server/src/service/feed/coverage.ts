import type { ZonePolygon } from '@rideshare/rules';
import { circle } from '@turf/circle';
import { convex } from '@turf/convex';

import { mergePolygons } from '../polygons';
import { quoted, ServiceError, someOf } from '../service-error';
import type { ServiceFile } from '../service-file';
import type { ListedStop } from '../stop-rows';
import { type Areas, membersOf } from './areas';
import type { Feed } from './feed';
import { mergeIntervals } from './spans';
import type { PickupWindow } from './windows';

/** The ids that `locations` can choose from. */
function nameAreas({ zones, groups }: Areas): string {
  return someOf([...zones.keys(), ...groups.keys()], 20) || 'none';
}

/** The ids of the zones that make up the service or, in a feed that draws none, of the stops. */
export function choosePlaces(
  file: ServiceFile,
  areas: Areas,
  windows: PickupWindow[],
): Set<string> {
  const withHours = [...new Set(windows.flatMap(({ placeIds }) => placeIds))];
  if (!file.locations) {
    const zones = withHours.filter((id) => areas.zones.has(id));
    return new Set(zones.length > 0 ? zones : withHours);
  }
  const unknown = file.locations.find((id) => !areas.zones.has(id) && !areas.groups.has(id));
  if (unknown === undefined) return new Set(file.locations.flatMap((id) => membersOf(areas, id)));
  throw new ServiceError(
    `${file.path}, locations`,
    `the feed has no zone or group ${quoted(unknown)}; it has ${nameAreas(areas)}`,
  );
}

/** The chosen zones merged, or for a service between set stops, the ground within a walk of them. */
export async function outlinePlaces(
  feed: Feed,
  file: ServiceFile,
  { zones }: Areas,
  placeIds: Set<string>,
  stops: ListedStop[],
): Promise<{ polygon: ZonePolygon; warnings: string[] }> {
  const features = [...placeIds].flatMap((id) => zones.get(id) ?? []);
  if (features.length > 0) {
    return {
      polygon: await mergePolygons(feed.pathOf('locations.geojson'), features),
      warnings: [],
    };
  }
  const walks = stops
    .filter(({ id }) => placeIds.has(id))
    .map(({ lon, lat }) => circle([lon, lat], file.maxWalkMetres, { units: 'meters', steps: 16 }));
  const hull = convex({ type: 'FeatureCollection', features: walks });
  if (!hull) {
    throw new ServiceError(
      feed.pathOf('stop_times.txt'),
      'no zone has pickup hours, so this is not a GTFS-Flex feed; state a "polygon" and "serviceHours"',
    );
  }
  const warning =
    'The feed draws no zone, so one was drawn around its stops. State a "polygon" to set your own.';
  return { polygon: hull.geometry, warnings: [warning] };
}

/** A service has one set of hours, so merging zones can open one earlier than the feed does. */
export function unevenHoursWarnings(
  areas: Areas,
  placeIds: Set<string>,
  windows: PickupWindow[],
): string[] {
  const serviceIds = [...new Set(windows.map(({ serviceId }) => serviceId))];
  const hoursOf = (some: PickupWindow[]): string =>
    JSON.stringify(
      serviceIds.map((id) => mergeIntervals(some.filter(({ serviceId }) => serviceId === id))),
    );
  const merged = hoursOf(windows);
  const shorter = [...placeIds].filter(
    (id) => hoursOf(windows.filter((window) => window.placeIds.includes(id))) !== merged,
  );
  if (shorter.length === 0) return [];
  return [
    `The feed gives shorter hours to ${someOf(shorter)}, but the whole zone is open whenever any part is. Set "locations" to some of ${nameAreas(areas)}.`,
  ];
}
