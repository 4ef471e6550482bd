import { partsOf, type Point, type ZonePolygon } from '@rideshare/rules';

type Corners = [southWest: Point, northEast: Point];

/** Each part is its outer ring followed by its holes. */
export function ringsOf(polygon: ZonePolygon): Point[][][] {
  return partsOf(polygon).map((rings) =>
    rings.map((ring) => ring.map(([lon = 0, lat = 0]) => ({ lat, lon }))),
  );
}

export function cornersOf(points: Point[]): Corners {
  const reach = (pick: typeof Math.min): Point =>
    points.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lon: pick(a.lon, b.lon) }));
  return [reach(Math.min), reach(Math.max)];
}

export function cornersOfZone(polygon: ZonePolygon): Corners {
  return cornersOf(ringsOf(polygon).flatMap(([outer = []]) => outer));
}
