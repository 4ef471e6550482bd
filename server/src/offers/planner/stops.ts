import { DOOR_STOP_ID, metresBetween, type Point, type Refusal, type Stop } from '@rideshare/rules';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { oncePer } from '../../once-per';
import type { Service } from '../../service/service';
import type { Ask } from './types';

const STOPS_LOOKED_AT = { origin: 16, destination: 4 };
const MOST_PICKUP_STOPS = 4;
/** Pickup stops closer together than this would make the same offer twice. */
const STOP_SPACING_METRES = 150;
/** Nobody wants a van to the stop across the street. */
const SHORTEST_RIDE_METRES = 50;

export type Walk = { stop: Stop; metres: number };
export type StopPair = { pickup: Walk; dropoff: Walk };

const indexOf = oncePer(({ stops }: Service) => {
  const index = new KDBush(stops.length, 16);
  for (const { lon, lat } of stops) index.add(lon, lat);
  return index.finish();
});

/** Nearest first. */
function walksAt(
  end: 'origin' | 'destination',
  service: Service,
  ask: Ask,
  isUsable: (stop: Stop) => boolean,
): Walk[] {
  const { stops, zone } = service;
  const point = ask[end];
  // The index has its own radius for the Earth, so it looks a metre further than the rule allows.
  const kilometres = (zone.maxWalkMetres + 1) / 1000;
  const isWanted = (id: number): boolean => stops[id] !== undefined && isUsable(stops[id]);
  return around(indexOf(service), point.lon, point.lat, STOPS_LOOKED_AT[end], kilometres, isWanted)
    .flatMap((id) => stops[id] ?? [])
    .map((stop) => ({ stop, metres: metresBetween(point, stop) }))
    .filter(({ metres }) => metres <= zone.maxWalkMetres);
}

function doorAt({ lat, lon }: Point): Walk {
  const stop: Stop = {
    id: DOOR_STOP_ID,
    kind: 'virtual',
    name: 'Door-side pickup',
    lat,
    lon,
    accessible: false,
    access: 'unknown',
    aliases: [],
    twin: null,
  };
  return { stop, metres: 0 };
}

/** Each pickup goes with the stop nearest the destination, since any van outruns a walker. */
function pairUp(ask: Ask, pickups: readonly Walk[], dropoffs: readonly Walk[]): StopPair[] {
  const wholeWay = metresBetween(ask.origin, ask.destination);
  const most = ask.arrangements.nearestStopOnly ? 1 : MOST_PICKUP_STOPS;
  const pairs: StopPair[] = [];
  for (const pickup of pickups) {
    const dropoff = dropoffs.find(
      ({ stop }) => metresBetween(pickup.stop, stop) >= SHORTEST_RIDE_METRES,
    );
    if (!dropoff || pickup.metres + dropoff.metres >= wholeWay) continue;
    const isApart = (pair: StopPair): boolean =>
      metresBetween(pair.pickup.stop, pickup.stop) >= STOP_SPACING_METRES;
    if (pairs.every(isApart)) pairs.push({ pickup, dropoff });
    if (pairs.length === most) break;
  }
  return pairs;
}

export type StopChoice = {
  /** Between any stops that the rider can use. */
  usable: StopPair[];
  /** For a step-free rider: with as many ends confirmed step-free as can be. Otherwise empty. */
  confirmed: StopPair[];
};

export function chooseStops(service: Service, ask: Ask): StopChoice | Refusal {
  const { isStepFree, isDoorSide } = ask.arrangements;
  const isUsable = (stop: Stop): boolean => !isStepFree || stop.access !== 'no';
  const pickups = isDoorSide ? [doorAt(ask.origin)] : walksAt('origin', service, ask, isUsable);
  const dropoffs = walksAt('destination', service, ask, isUsable);
  const usable = pairUp(ask, pickups, dropoffs);
  if (usable.length === 0) {
    const isOriginWorse = (pickups[0]?.metres ?? Infinity) >= (dropoffs[0]?.metres ?? Infinity);
    return { code: 'no_stop_nearby', end: isOriginWorse ? 'origin' : 'destination' };
  }
  if (!isStepFree) return { usable, confirmed: [] };

  const isConfirmed = (stop: Stop): boolean => stop.access === 'yes';
  const surePickups = isDoorSide ? [] : walksAt('origin', service, ask, isConfirmed);
  const sureDropoffs = walksAt('destination', service, ask, isConfirmed);
  const confirmed = [
    pairUp(ask, surePickups, sureDropoffs),
    pairUp(ask, surePickups, dropoffs),
    pairUp(ask, pickups, sureDropoffs),
  ].find((pairs) => pairs.length > 0);
  return { usable, confirmed: confirmed ?? [] };
}
