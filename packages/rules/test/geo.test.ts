import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { realData } from '../../../server/test/support/needs';
import { compassBetween, isInsideZone, metresBetween } from '../src';

const square = (low, high) => [
  [low, low],
  [high, low],
  [high, high],
  [low, high],
  [low, low],
];

test("the 50 cases of Turf's own tests", (context) => {
  const folder = realData(context, 'point-in-polygon');
  const { polygons, cases } = JSON.parse(readFileSync(join(folder, 'cases.json'), 'utf8'));
  expect(cases).toHaveLength(50);
  for (const { polygon, point, expected } of cases) {
    const isInside = isInsideZone({ lon: point[0], lat: point[1] }, polygons[polygon]);
    expect(isInside, `${point} in ${polygon}`).toBe(expected !== 'outside');
  }
});

test('edges are inside and holes are outside, in every part, wound either way', () => {
  const step = fc.integer({ min: -1, max: 14 });
  const property = fc.property(
    step,
    step,
    fc.boolean(),
    fc.boolean(),
    (lon, lat, isOuterReversed, isHoleReversed) => {
      const wind = (ring, isReversed) => (isReversed ? ring.reverse() : ring);
      const coordinates = [
        [wind(square(0, 8), isOuterReversed), wind(square(2, 6), isHoleReversed)],
        [wind(square(10, 13), isHoleReversed)],
      ];
      const within = (low, high) => Math.min(lon, lat) >= low && Math.max(lon, lat) <= high;
      expect(isInsideZone({ lon, lat }, { type: 'MultiPolygon', coordinates })).toBe(
        (within(0, 8) && !within(3, 5)) || within(10, 13),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a degree of latitude is 111.2 km, and one of longitude half that at 60° north', () => {
  expect(metresBetween({ lat: 40, lon: 0 }, { lat: 41, lon: 0 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 60, lon: 0 }, { lat: 60, lon: 1 })).toBeCloseTo(55_597, 0);
});

test.each([
  [1, -0.1, 'north'],
  [1, 1, 'northeast'],
  [0, 1, 'east'],
  [-1, 0, 'south'],
  [-1, -1, 'southwest'],
  [0.1, -1, 'west'],
])('from the origin, %d, %d lies to the %s', (lat, lon, direction) => {
  expect(compassBetween({ lat: 0, lon: 0 }, { lat, lon })).toBe(direction);
});
