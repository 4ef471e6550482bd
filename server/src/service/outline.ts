import { partsOf, type ServiceZone } from '@rideshare/rules';
import simplify from 'simplify-js';

type Ring = number[][];

const MAX_VERTICES = 3000;
/** About a metre, and then twice as far in each pass. */
const TOLERANCES = Array.from({ length: 8 }, (_, pass) => 0.00001 * 2 ** pass);
/** A triangle, with its first corner repeated. */
const SHORTEST_RING = 4;

function isSmall(parts: Ring[][]): boolean {
  return parts.flat().reduce((sum, ring) => sum + ring.length, 0) <= MAX_VERTICES;
}

function thinRing(ring: Ring, tolerance: number): Ring {
  const corners = ring.map(([x = 0, y = 0]) => ({ x, y }));
  const kept = simplify(corners, tolerance);
  return kept.length < SHORTEST_RING ? ring : kept.map(({ x, y }) => [x, y]);
}

/** The zone with a polygon that is quick to send and to draw. A small one stays as it is. */
export function outlineOf(zone: ServiceZone): ServiceZone {
  let parts = partsOf(zone.polygon);
  if (isSmall(parts)) return zone;
  for (const tolerance of TOLERANCES) {
    parts = parts.map((rings) => rings.map((ring) => thinRing(ring, tolerance)));
    if (isSmall(parts)) break;
  }
  return { ...zone, polygon: { type: 'MultiPolygon', coordinates: parts }, isOutline: true };
}
