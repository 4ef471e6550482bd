import { isInsideZone, type Point, type ZonePolygon } from '@rideshare/rules';

import { cornersOf, cornersOfZone } from './shape';

/** About 220 m of latitude. */
const CELL_DEGREES = 0.002;
/** How far around the rider the map opens, in cells. */
const NEIGHBOURHOOD = 3;

/**
 * The corners of the grid cell that holds a point, and of `reach` cells around it. A frame made of
 * these holds still while a van or a GPS fix moves a little.
 */
function cellAround({ lat, lon }: Point, reach: number): Point[] {
  const edge = (degrees: number, cells: number): number =>
    (Math.floor(degrees / CELL_DEGREES) + cells) * CELL_DEGREES;
  return [-reach, reach + 1].map((cells) => ({ lat: edge(lat, cells), lon: edge(lon, cells) }));
}

/** The points that matter, or else the rider's neighbourhood, or else the whole zone. */
export function frameFor(focus: Point[], location: Point | null, polygon: ZonePolygon): Point[] {
  if (focus.length > 0) {
    return cornersOf(focus.flatMap((point) => cellAround(point, focus.length === 1 ? 1 : 0)));
  }
  if (location && isInsideZone(location, polygon)) return cellAround(location, NEIGHBOURHOOD);
  return cornersOfZone(polygon);
}
