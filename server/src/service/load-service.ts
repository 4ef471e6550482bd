import type { ZonePolygon } from '@rideshare/rules';

import { openFeed, type Progress } from './feed/feed';
import { type FeedReading, readFeed } from './feed/read-feed';
import { checkCount, MAX_COUNT } from './limits';
import { insideTest, readPolygonFile } from './polygons';
import type { Service } from './service';
import { printable, ServiceError } from './service-error';
import { readServiceFile, type ServiceFile } from './service-file';
import type { ListedStop } from './stop-rows';
import { readStopsFile } from './stops-file';
import { readStreetsFile } from './streets';
import { markTwins } from './twins';
import { outsideWarnings, replacedWarnings, serviceWarnings } from './warnings';
import { resolveZone } from './zone';

export { ServiceError } from './service-error';

type LoadOptions = {
  /** Decides which of a feed's seasons is the usual week, and whether its calendar has expired. */
  now?: number;
  onProgress?: (progress: Progress) => void;
};

async function readSources(
  file: ServiceFile,
  now: number,
  { onProgress }: LoadOptions,
): Promise<FeedReading> {
  const polygon = file.polygon ? await readPolygonFile(file.polygon) : undefined;
  if (!file.feed) return { facts: { polygon }, stops: [], warnings: [] };
  const feed = await openFeed(file.feed, onProgress);
  try {
    return await readFeed(feed, file, polygon, now);
  } finally {
    feed.close();
  }
}

/** A row of the stops file replaces the feed's stop of the same id, which is how one is corrected. */
async function addOwnStops(
  path: string,
  polygon: ZonePolygon,
  feedStops: ListedStop[],
): Promise<{ stops: ListedStop[]; warnings: string[] }> {
  const own = await readStopsFile(path);
  checkCount(path, 'stops', own.length, MAX_COUNT.stops);
  const inside = new Set(own.filter(insideTest(polygon)));
  if (own.length > 0 && inside.size === 0) {
    throw new ServiceError(
      path,
      'no stop is inside the zone; are stop_lat and stop_lon swapped, or a minus sign lost?',
    );
  }
  const stops = new Map(feedStops.map((stop) => [stop.id, stop]));
  const replaced = [...inside].flatMap(({ id }) => stops.get(id) ?? []);
  for (const stop of inside) stops.set(stop.id, stop);
  return {
    stops: [...stops.values()],
    warnings: [
      ...outsideWarnings(
        'in the stops file',
        own.filter((stop) => !inside.has(stop)),
      ),
      ...replacedWarnings(replaced),
    ],
  };
}

/** Reads a service file and all that it names. It gives a whole service or throws a ServiceError. */
export async function loadService(path: string, options: LoadOptions = {}): Promise<Service> {
  const now = options.now ?? Date.now();
  const file = await readServiceFile(path);
  const sources = await readSources(file, now, options);
  const zone = resolveZone(file, sources.facts);
  const listed = file.stops
    ? await addOwnStops(file.stops, zone.polygon, sources.stops)
    : { stops: sources.stops, warnings: [] };
  checkCount(path, 'stops', listed.stops.length, MAX_COUNT.stops);

  const service = {
    zone,
    stops: markTwins(listed.stops),
    streets: {
      attribution: file.streetsAttribution ?? null,
      lines: file.streets ? await readStreetsFile(file.streets) : [],
    },
    vehicles: file.vehicles,
    travel: { speedKmh: file.travelSpeedKmh, detourFactor: file.detourFactor },
  };
  const warnings = [...sources.warnings, ...listed.warnings, ...serviceWarnings(service, now)];
  return { ...service, warnings: warnings.map(printable) };
}
