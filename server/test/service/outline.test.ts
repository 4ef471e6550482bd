import { isInsideZone } from '@rideshare/rules';
import { expect, test } from 'vitest';

import { outlineOf } from '../../src/service/outline';

const ring = (count, radius, lon = -100) =>
  Array.from({ length: count + 1 }, (_, index) => {
    const angle = ((index % count) / count) * 2 * Math.PI;
    const reach = radius * (1 + Math.sin(angle * 90) / 50);
    return [lon + reach * Math.cos(angle), 38 + reach * Math.sin(angle)];
  });

test('a zone of 70,000 vertices is outlined with a few thousand, and keeps holes and islands', () => {
  const coordinates = [[ring(69_000, 0.1), ring(1000, 0.01)], [ring(4, 0.000001, -101)]];
  const { polygon, isOutline } = outlineOf({ polygon: { type: 'MultiPolygon', coordinates } });

  expect(isOutline).toBe(true);
  expect(polygon.coordinates.flat(2).length).toBeLessThanOrEqual(3000);
  const insideAt = (lon) => isInsideZone({ lat: 38, lon }, polygon);
  expect([-100, -99.91, -99.89, -101].map(insideAt)).toEqual([false, true, false, true]);
});

test('a small zone is its own outline', () => {
  const zone = { polygon: { type: 'Polygon', coordinates: [ring(2999, 0.1)] } };
  expect(outlineOf(zone)).toBe(zone);
});
