import { hasRamp, nextOpening } from '@rideshare/rules';

import { outOfReach } from './reach';
import type { Service } from './service';
import { someOf } from './service-error';

type Checked = Pick<Service, 'zone' | 'stops' | 'vehicles'>;

export function outsideWarnings(source: string, stops: { name: string }[]): string[] {
  if (stops.length === 0) return [];
  const names = someOf(stops.map(({ name }) => name));
  return stops.length === 1
    ? [`1 stop ${source} is outside the zone and was left out: ${names}.`]
    : [`${stops.length} stops ${source} are outside the zone and were left out: ${names}.`];
}

/** Two lists that both number their stops from 1 would otherwise lose stops unnoticed. */
export function replacedWarnings(stops: { name: string }[]): string[] {
  if (stops.length === 0) return [];
  const names = someOf(stops.map(({ name }) => name));
  return [`The stops file replaces the feed's stops that have the same stop_id: ${names}.`];
}

function stopWarnings({ zone, stops }: Checked): string[] {
  if (stops.length < 2) {
    const count = stops.length === 0 ? 'no stops' : 'only one stop';
    return [
      `The zone has ${count}, so no ride can be booked. List virtual stops in a "stops" file.`,
    ];
  }
  const warnings: string[] = [];
  const gap = outOfReach(zone.polygon, stops, zone.maxWalkMetres);
  if (gap) {
    const share = gap.share < 0.01 ? 'Under 1%' : `About ${Math.round(gap.share * 100)}%`;
    const place = `${gap.example.lat.toFixed(5)}, ${gap.example.lon.toFixed(5)}`;
    warnings.push(
      `${share} of the zone is too far from any stop (over ${zone.maxWalkMetres} m), such as ${place}. Riders there get no offers.`,
    );
  }
  if (stops.filter(({ access }) => access !== 'no').length < 2) {
    warnings.push('Fewer than two stops can be step-free, so wheelchair users get no offers.');
  } else if (!stops.some(({ accessible }) => accessible)) {
    warnings.push(
      'No stop is confirmed step-free (wheelchair_boarding), so every offer will say so.',
    );
  }
  return warnings;
}

function fleetWarnings({ vehicles }: Checked): string[] {
  if (vehicles.length === 0) return ['There are no vehicles, so no ride can be booked.'];
  if (vehicles.some(hasRamp)) return [];
  return ['No vehicle is wheelchair accessible, so riders who need a ramp get no offers.'];
}

/** What would strand riders, although the service can run. */
export function serviceWarnings(service: Checked, now: number): string[] {
  const { zone } = service;
  return [
    ...stopWarnings(service),
    ...fleetWarnings(service),
    ...(nextOpening(zone, now) === null ? ['The service does not open in the coming year.'] : []),
    ...(zone.supportPhone
      ? []
      : ['There is no supportPhone, so a rider in trouble has nobody to call.']),
  ];
}
