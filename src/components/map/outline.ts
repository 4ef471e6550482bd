import type { Point, ZonePolygon } from '@rideshare/rules';
import simplify from 'simplify-js';

/** Each part is its outer ring followed by its holes. */
export type Outline = { parts: Point[][][]; corners: [Point, Point] };

const MAX_VERTICES = 3000;
/** About a metre. */
const FINEST_DEGREES = 0.00001;

const outlines = new WeakMap<ZonePolygon, Outline>();

export function cornersOf(points: Point[]): [southWest: Point, northEast: Point] {
  const lats = points.map((point) => point.lat);
  const lons = points.map((point) => point.lon);
  return [
    { lat: Math.min(...lats), lon: Math.min(...lons) },
    { lat: Math.max(...lats), lon: Math.max(...lons) },
  ];
}

function traceOutline(polygon: ZonePolygon): Outline {
  const source = polygon.type === 'Polygon' ? [polygon.coordinates] : polygon.coordinates;
  let parts = source.map((rings) => rings.map((ring) => ring.map(([x = 0, y = 0]) => ({ x, y }))));
  const countVertices = (): number => parts.flat().reduce((sum, ring) => sum + ring.length, 0);
  // Capped, because a zone of very many rings never gets below the limit.
  for (let pass = 0; pass < 8 && countVertices() > MAX_VERTICES; pass += 1) {
    parts = parts.map((rings) => rings.map((ring) => simplify(ring, FINEST_DEGREES * 2 ** pass)));
  }
  const traced = parts.map((rings) =>
    rings.map((ring) => ring.map(({ x, y }) => ({ lat: y, lon: x }))),
  );
  return { parts: traced, corners: cornersOf(traced.flatMap(([outer = []]) => cornersOf(outer))) };
}

/** The zone, coarse enough to draw at once. Only for drawing: the rules use the full polygon. */
export function outlineOf(polygon: ZonePolygon): Outline {
  const outline = outlines.get(polygon) ?? traceOutline(polygon);
  outlines.set(polygon, outline);
  return outline;
}
