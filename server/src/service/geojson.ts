import { z } from 'zod';

import { parseShape } from './service-error';

const NOT_DEGREES = 'expected [longitude, latitude] in degrees (WGS 84)';

/** Checked by hand, since a zod tuple for each of 200,000 vertices is slow. Heights are dropped. */
export const positionShape = z
  .custom<[number, number]>(
    (position) =>
      Array.isArray(position) &&
      [180, 90].every(
        (limit, at) => typeof position[at] === 'number' && Math.abs(position[at]) <= limit,
      ),
    NOT_DEGREES,
  )
  .transform(([lon, lat]) => [lon, lat]);

const geometryShape = z.looseObject({ type: z.string() });

const featureShape = z.object({
  id: z.union([z.string(), z.number()]).optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: geometryShape.nullable(),
});

/** `where` names the feature in messages. */
export type Feature = z.infer<typeof featureShape> & { where: string };

/** The features of a collection; a lone feature or a bare geometry counts as one. */
export function featuresOf(file: string, json: unknown): Feature[] {
  const top = parseShape(file, geometryShape, json);
  if (top.type === 'Feature') return [{ ...parseShape(file, featureShape, top), where: file }];
  if (top.type !== 'FeatureCollection') return [{ geometry: top, where: file }];
  const { features } = parseShape(file, z.object({ features: z.array(featureShape) }), top);
  return features.map((feature, index) => ({ ...feature, where: `${file}, features[${index}]` }));
}
