import { isInsideZone, partsOf, type Point, type ZonePolygon } from '@rideshare/rules';
import { bbox } from '@turf/bbox';
import { type Geom, union } from 'polyclip-ts';
import { z } from 'zod';

import { type Feature, featuresOf, positionShape } from './geojson';
import { checkCount, MAX_BYTES, MAX_COUNT } from './limits';
import { blaming, parseShape, ServiceError } from './service-error';
import { readJson } from './text-file';

/** A ring that was left open is closed, as drawing tools assume. */
const ringShape = z
  .array(positionShape)
  .transform((ring) =>
    String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)],
  )
  .refine((ring) => ring.length >= 4, 'a ring needs at least three corners');
const ringsShape = z.array(ringShape).min(1);

const polygonShape = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Polygon'), coordinates: ringsShape }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsShape).min(1) }),
  ],
  'expected a Polygon or a MultiPolygon',
);

/** One outline for all the features. A lone feature keeps its coordinates exactly. */
export async function mergePolygons(file: string, features: Feature[]): Promise<ZonePolygon> {
  const polygons = features.map(({ where, geometry }) => parseShape(where, polygonShape, geometry));
  const parts = polygons.flatMap(partsOf);
  checkCount(file, 'vertices', parts.flat(2).length, MAX_COUNT.zoneVertices);
  if (polygons[0] && polygons.length === 1) return polygons[0];

  const merged = await blaming(file, () => union(parts as Geom));
  if (!merged[0]) throw new ServiceError(file, 'no polygon here encloses any area');
  return merged.length === 1
    ? { type: 'Polygon', coordinates: merged[0] }
    : { type: 'MultiPolygon', coordinates: merged };
}

/** Points and lines that a map editor saved beside the zone are passed over. */
export async function readPolygonFile(file: string): Promise<ZonePolygon> {
  const features = featuresOf(file, await readJson(file, MAX_BYTES.geoJson));
  const areas = features.filter(({ geometry }) => geometry?.type.endsWith('Polygon'));
  if (areas.length === 0) throw new ServiceError(file, 'expected a Polygon or a MultiPolygon');
  return mergePolygons(file, areas);
}

/** For testing many points: with a `bbox`, Turf turns down distant ones at once. */
export function insideTest(polygon: ZonePolygon): (point: Point) => boolean {
  const boxed = { ...polygon, bbox: bbox(polygon) };
  return (point) => isInsideZone(point, boxed);
}
