import { readPolygonFile } from './polygons';
import type { Service } from './service';
import { readServiceFile } from './service-file';
import { readStopsFile } from './stops-file';
import { readStreetsFile } from './streets';
import { markTwins } from './twins';
import { resolveZone } from './zone';

export { ServiceError } from './service-error';

export type LoadOptions = {
  now?: number;
  onProgress?: (progress: { file: string; fraction: number }) => void;
};

export async function loadService(path: string, _options: LoadOptions = {}): Promise<Service> {
  const file = await readServiceFile(path);
  const polygon = file.polygon ? await readPolygonFile(file.polygon) : undefined;
  return {
    zone: resolveZone(file, { polygon }),
    stops: markTwins(file.stops ? await readStopsFile(file.stops) : []),
    streets: {
      attribution: file.streetsAttribution ?? null,
      lines: file.streets ? await readStreetsFile(file.streets) : [],
    },
    vehicles: file.vehicles,
    travel: { speedKmh: file.travelSpeedKmh, detourFactor: file.detourFactor },
    warnings: [],
  };
}
