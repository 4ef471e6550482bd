import {
  displayPhone,
  hasRamp,
  partsOf,
  type ServiceSpan,
  type ServiceZone,
  spansOn,
  wallClockAt,
} from '@rideshare/rules';
import { area } from '@turf/area';
import { bbox } from '@turf/bbox';

import type { Service } from './service';
import { printable } from './service-error';

const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const KM2_PER_SQUARE_MILE = 2.589988;
const DATES_SHOWN = 12;

const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

function price(cents: number): string {
  return cents === 0 ? 'free' : dollars.format(cents / 100);
}

function count(number: number, one: string, many = `${one}s`): string {
  return `${number.toLocaleString('en-US')} ${number === 1 ? one : many}`;
}

function describeSpans(spans: ServiceSpan[]): string {
  const described = spans.map(({ open, close }) => {
    if (open === '00:00' && close === '00:00') return 'all day';
    return `${open}–${close}${close <= open && close !== '00:00' ? ' (next day)' : ''}`;
  });
  return described.join(', ') || 'closed';
}

/** One line for each run of days with the same hours, such as "Mon–Fri 07:00–19:00". */
function describeWeek(week: ServiceSpan[]): string[] {
  const runs: { first: number; last: number; hours: string }[] = [];
  for (const day of MONDAY_FIRST) {
    const hours = describeSpans(week.filter(({ weekday }) => weekday === day));
    const run = runs.at(-1);
    if (run?.hours === hours) run.last = day;
    else runs.push({ first: day, last: day, hours });
  }
  return runs.map(
    ({ first, last, hours }) =>
      `${[...new Set([first, last])].map((day) => DAY_NAMES[day]).join('–')} ${hours}`,
  );
}

function describeComingDates(zone: ServiceZone, today: string): string[] {
  const closed = zone.closedDates.filter((date) => date >= today).map((date) => `${date} closed`);
  const dated = zone.datedHours
    .filter(({ to }) => to >= today)
    .map(({ from, to, hours }) => {
      if (from === to) return `${from} ${describeSpans(spansOn(zone, from))}`;
      const dates = `${from < today ? today : from} ${to.startsWith('9999') ? 'onward' : `to ${to}`}`;
      return `${dates}: ${describeWeek(hours).join('; ')}`;
    });
  const lines = [...closed, ...dated].sort();
  const rest = lines.length - DATES_SHOWN;
  return [...lines.slice(0, DATES_SHOWN), ...(rest > 0 ? [`and ${rest} more`] : [])];
}

function describeShape({ polygon }: ServiceZone): string[] {
  const parts = partsOf(polygon);
  const km2 = area(polygon) / 1e6;
  const [west, south, east, north] = bbox(polygon).map((degrees) => degrees.toFixed(4));
  return [
    `${km2.toFixed(1)} km² (${(km2 / KM2_PER_SQUARE_MILE).toFixed(1)} sq mi), ${count(parts.length, 'part')}, ` +
      `${count(parts.flat().length - parts.length, 'hole')}, ${count(parts.flat(2).length, 'vertex', 'vertices')}`,
    `latitude ${south} to ${north}, longitude ${west} to ${east}`,
  ];
}

function describeStops({ stops }: Service): string[] {
  const having = (key: 'kind' | 'access', value: string): number =>
    stops.filter((stop) => stop[key] === value).length;
  return [
    `${stops.length} (${having('kind', 'bus')} bus, ${having('kind', 'virtual')} virtual)`,
    `step-free: ${having('access', 'yes')} yes, ${having('access', 'no')} no, ${having('access', 'unknown')} unknown`,
  ];
}

/** The service in a few lines, for a planner to check against what they know. */
export function summarise(service: Service, now: number): string {
  const { zone, vehicles, travel, streets } = service;
  const accessible = vehicles.filter(hasRamp);
  const sections: Record<string, string[]> = {
    Zone: describeShape(zone),
    Timezone: [zone.timezone],
    Hours: describeWeek(zone.serviceHours),
    Except: describeComingDates(zone, wallClockAt(now, zone.timezone).date),
    Fare: [
      `${price(zone.flatFareCents)}; paratransit riders ${price(zone.paratransitFareCents ?? zone.flatFareCents)}`,
      `late cancellations are ${zone.chargeLateCancellation ? 'charged' : 'free'}`,
    ],
    Booking: [
      `now, or ${count(zone.minAdvanceMinutes, 'minute')} to ${count(zone.maxAdvanceDays, 'day')} ahead`,
      `${zone.pickupWindowMinutes}-minute window, walks up to ${zone.maxWalkMetres} m, door-side pickup ${zone.doorSidePickup ? 'on' : 'off'}`,
    ],
    Stops: describeStops(service),
    Vehicles: [
      `${vehicles.length}, of which ${accessible.length} with a wheelchair space`,
      `planned at ${travel.speedKmh} km/h over ${travel.detourFactor} times the straight line`,
    ],
    Streets: [count(streets.lines.length, 'line')],
    Phone: [zone.supportPhone ? displayPhone(zone.supportPhone) : 'none'],
  };
  const rows = Object.entries(sections).flatMap(([label, lines]) =>
    lines.map((line, index) => `  ${(index === 0 ? label : '').padEnd(10)}${line}`),
  );
  return [printable(zone.name) + (zone.isSample ? ' (sample)' : ''), ...rows].join('\n');
}
