import type { ServiceZone } from '@rideshare/rules';

import { ServiceError } from './service-error';
import type { ServiceFile } from './service-file';

/** What the files that a service file names have to say about the zone. */
export type ZoneFacts = Partial<
  Pick<
    ServiceZone,
    | 'name'
    | 'polygon'
    | 'timezone'
    | 'serviceHours'
    | 'datedHours'
    | 'closedDates'
    | 'flatFareCents'
    | 'supportPhone'
  >
>;

/** What the service file states overrides the facts. */
export function resolveZone(file: ServiceFile, facts: ZoneFacts): ServiceZone {
  function need<T>(key: string, value: T | undefined): T {
    if (value !== undefined) return value;
    throw new ServiceError(file.path, `"${key}" is missing, and no feed gives it`);
  }

  const polygon = need('polygon', facts.polygon);
  const flatFareCents = need('flatFareCents', file.flatFareCents ?? facts.flatFareCents);
  if ((file.paratransitFareCents ?? 0) > flatFareCents) {
    throw new ServiceError(
      `${file.path}, paratransitFareCents`,
      `${file.paratransitFareCents} is above the flat fare of ${flatFareCents}; approval must never make a ride dearer`,
    );
  }

  return {
    // A server runs one zone, and renaming it must not make it another.
    id: 'zone',
    name: file.name ?? facts.name ?? 'On-demand service',
    polygon,
    timezone: need('timezone', file.timezone ?? facts.timezone),
    serviceHours: need('serviceHours', file.serviceHours ?? facts.serviceHours),
    // The feed's seasons would hide the week that the file states.
    datedHours: file.datedHours ?? (file.serviceHours ? [] : (facts.datedHours ?? [])),
    closedDates: file.closedDates ?? facts.closedDates ?? [],
    flatFareCents,
    paratransitFareCents: file.paratransitFareCents,
    currency: file.currency,
    maxAdvanceDays: file.maxAdvanceDays,
    minAdvanceMinutes: file.minAdvanceMinutes,
    chargeLateCancellation: file.chargeLateCancellation,
    doorSidePickup: file.doorSidePickup,
    maxWalkMetres: file.maxWalkMetres,
    pickupWindowMinutes: file.pickupWindowMinutes,
    supportPhone: file.supportPhone ?? facts.supportPhone ?? null,
    isSample: file.isSample,
  };
}
