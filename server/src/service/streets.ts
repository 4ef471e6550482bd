import type { Streets } from '@rideshare/rules';
import { z } from 'zod';

import { featuresOf, positionShape } from './geojson';
import { MAX_BYTES } from './limits';
import { parseShape, ServiceError } from './service-error';
import { readJson } from './text-file';

/** The values of OpenStreetMap's `highway` tag that the map draws wider. */
const MAJOR_ROAD = /^(motorway|trunk|primary|secondary|tertiary)$/;

const lineShape = z.array(positionShape).min(2);
const linesShape = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineShape.transform((line) => [line]) }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineShape) }),
]);

/** Five decimals are about a metre, which is all that a drawing needs to download. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

export async function readStreetsFile(file: string): Promise<Streets['lines']> {
  const lines = featuresOf(file, await readJson(file, MAX_BYTES.geoJson))
    .filter(({ geometry }) => geometry?.type.endsWith('LineString'))
    .flatMap(({ where, geometry, properties }) =>
      parseShape(where, linesShape, geometry).coordinates.map((line) => ({
        name: typeof properties?.name === 'string' ? properties.name : null,
        isMajor: MAJOR_ROAD.test(String(properties?.highway)),
        coordinates: line.map((position) => position.map(roundDegrees)),
      })),
    );
  if (lines.length === 0) throw new ServiceError(file, 'expected LineString features');
  return lines;
}
