import { bearing } from '@turf/bearing';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';

import { COMPASS_POINTS, type CompassPoint, type Point } from './shapes/common';
import type { ZonePolygon } from './shapes/zone';

/** A point on the boundary is inside; a point in a hole is outside. */
export function isInsideZone(point: Point, polygon: ZonePolygon): boolean {
  return booleanPointInPolygon([point.lon, point.lat], polygon);
}

/** Each part is its outer ring followed by its holes. */
export function partsOf(polygon: ZonePolygon): number[][][][] {
  return polygon.type === 'Polygon' ? [polygon.coordinates] : polygon.coordinates;
}

export function metresBetween(from: Point, to: Point): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Degrees clockwise from north, from 0 up to 360. */
export function headingBetween(from: Point, to: Point): number {
  return (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

export function compassBetween(from: Point, to: Point): CompassPoint {
  return COMPASS_POINTS[Math.round(headingBetween(from, to) / 45) % 8] ?? 'north';
}
