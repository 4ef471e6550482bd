import { compassBetween, type Point, type Stop } from '@rideshare/rules';

import type { ListedStop } from './stop-rows';

function centreOf(points: Point[]): Point {
  const mean = (axis: keyof Point): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { lat: mean('lat'), lon: mean('lon') };
}

/** Gives each stop that shares its name a side and a code, by which riders tell it apart. */
export function markTwins(stops: ListedStop[]): Stop[] {
  const namesakes = new Map<string, ListedStop[]>();
  for (const stop of stops) {
    const group = namesakes.get(stop.name.toLowerCase()) ?? [];
    group.push(stop);
    namesakes.set(stop.name.toLowerCase(), group);
  }
  const centres = new Map(
    [...namesakes]
      .filter(([, group]) => group.length > 1)
      .map(([name, group]) => [name, centreOf(group)]),
  );

  return stops.map(({ code, fareZone, ...stop }) => {
    const centre = centres.get(stop.name.toLowerCase());
    const twin = centre ? { side: compassBetween(centre, stop), code } : null;
    return { ...stop, accessible: stop.access === 'yes', twin };
  });
}
