import { partsOf, type Point, type ZonePolygon } from '@rideshare/rules';
import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { insideTest } from './polygons';

const SAMPLES = 1500;
const MAX_GRID_SIDE = 100;

/** An even grid of points over each part of the zone, so that a small, distant part is seen too. */
function samplePoints(polygon: ZonePolygon): Point[] {
  const parts = partsOf(polygon).map((coordinates): ZonePolygon => ({
    type: 'Polygon',
    coordinates,
  }));
  const wholeArea = area(polygon);
  return parts.flatMap((part) => {
    const [west, south, east, north] = bbox(part);
    const box = [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ];
    const cells = (SAMPLES * area({ type: 'Polygon', coordinates: box })) / wholeArea;
    const side = Math.min(MAX_GRID_SIDE, Math.ceil(Math.sqrt(cells)));
    return Array.from({ length: side * side }, (_, cell) => ({
      lat: south + ((north - south) * (Math.floor(cell / side) + 0.5)) / side,
      lon: west + ((east - west) * ((cell % side) + 0.5)) / side,
    })).filter(insideTest(part));
  });
}

/** Roughly how much of the zone is too far from every stop, and one such place; null if none is. */
export function outOfReach(
  polygon: ZonePolygon,
  stops: Point[],
  maxMetres: number,
): { share: number; example: Point } | null {
  const index = new KDBush(stops.length);
  for (const { lon, lat } of stops) index.add(lon, lat);
  index.finish();

  const samples = samplePoints(polygon);
  const stranded = samples.filter(
    ({ lon, lat }) => around(index, lon, lat, 1, maxMetres / 1000).length === 0,
  );
  const example = stranded[Math.floor(stranded.length / 2)];
  return example ? { share: stranded.length / samples.length, example } : null;
}
