import { basename, dirname, isAbsolute, join } from 'node:path';

import {
  centsShape,
  dateShape,
  fleetVehicleShape,
  normalisePhone,
  serviceSpanShape,
} from '@rideshare/rules';
import { z } from 'zod';

import { MAX_BYTES, MAX_COUNT } from './limits';
import { parseShape, printable, ServiceError } from './service-error';
import { readJson } from './text-file';
import { timezoneShape } from './timezone';

const MAX_FARE_CENTS = 100_000;

const textShape = z.string().trim().min(1);
const pathShape = textShape.refine(
  (path) => !/^https?:/i.test(path),
  'expected a path; download the file, and name your copy',
);
const fareShape = z
  .int('expected whole cents, such as 250 for $2.50')
  .pipe(centsShape.max(MAX_FARE_CENTS));
const weekShape = z.array(serviceSpanShape.strict());

const phoneShape = z
  .string()
  .transform(normalisePhone)
  .pipe(z.string('expected a phone number with its area code'));

const vehiclesShape = z
  .array(
    fleetVehicleShape.strict().refine((van) => van.wheelchairSpaces <= van.capacity, {
      path: ['wheelchairSpaces'],
      error: 'is more than the capacity, which counts wheelchair users too',
    }),
  )
  .max(MAX_COUNT.vehicles)
  .superRefine((vans, context) => {
    const index = vans.findIndex(({ id }, at) => vans.findIndex((van) => van.id === id) < at);
    if (index < 0) return;
    context.addIssue({
      code: 'custom',
      path: [index, 'id'],
      message: 'another vehicle has it too',
    });
  });

const seasonShape = z
  .strictObject({ from: dateShape, to: dateShape, hours: weekShape })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'is before "from"' });

/** Unknown keys are refused, since a misspelt one would silently leave a default in force. */
const serviceFileShape = z
  .strictObject({
    feed: pathShape.optional(),
    locations: z.array(textShape).min(1).optional(),
    polygon: pathShape.optional(),
    stops: pathShape.optional(),
    streets: pathShape.optional(),
    streetsAttribution: textShape.optional(),
    name: z.string().transform(printable).pipe(textShape.max(100)).optional(),
    isSample: z.boolean().default(false),
    timezone: timezoneShape.optional(),
    serviceHours: weekShape.optional(),
    datedHours: z.array(seasonShape).optional(),
    closedDates: z.array(dateShape).optional(),
    flatFareCents: fareShape.optional(),
    paratransitFareCents: fareShape.nullable().default(null),
    currency: z.literal('USD').default('USD'),
    maxAdvanceDays: z.int().min(1).max(90).default(7),
    minAdvanceMinutes: z.int().min(0).default(60),
    chargeLateCancellation: z.boolean().default(false),
    doorSidePickup: z.boolean().default(false),
    maxWalkMetres: z.number().min(50).max(5000).default(800),
    pickupWindowMinutes: z.int().min(1).max(60).default(10),
    supportPhone: phoneShape.optional(),
    travelSpeedKmh: z.number().min(5).max(120).default(32),
    detourFactor: z.number().min(1).max(3).default(1.3),
    vehicles: vehiclesShape.default([]),
  })
  .refine((file) => file.minAdvanceMinutes < file.maxAdvanceDays * 24 * 60, {
    path: ['minAdvanceMinutes'],
    error: 'reaches past maxAdvanceDays, so no ride could be scheduled',
  })
  .refine((file) => file.feed || !file.locations, {
    path: ['locations'],
    error: 'names zones of a feed, but there is no "feed"',
  });

/** What a service file states, with defaults filled in and its paths resolved. */
export type ServiceFile = z.infer<typeof serviceFileShape> & { path: string };

export async function readServiceFile(path: string): Promise<ServiceFile> {
  if (/\.zip$/i.test(path)) {
    const example = JSON.stringify({ feed: basename(path) });
    throw new ServiceError(path, `this is a feed; name it in a service file, as in ${example}`);
  }
  const file = parseShape(path, serviceFileShape, await readJson(path, MAX_BYTES.serviceFile));
  for (const key of ['feed', 'polygon', 'stops', 'streets'] as const) {
    const named = file[key];
    if (named && !isAbsolute(named)) file[key] = join(dirname(path), named);
  }
  return { ...file, path };
}
