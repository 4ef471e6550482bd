import { isActive, isWaiting, type NoticeType, type Trip, waitsUntil } from '@rideshare/rules';
import type { TFunction } from 'i18next';

import type { Format } from './format';

export type Wording = { t: TFunction; format: Format };
export type NoticeText = { title: string; body: string; spoken: string };

/** A notice that arrives late must not describe a moment that has passed. */
export function isStillTrue(type: NoticeType, trip: Trip | null): boolean {
  if (!trip) return true;
  const isVanAwaited = isWaiting(trip.state) && !trip.arrivedAt;
  switch (type) {
    case 'dispatched':
      return trip.state === 'dispatched' && isVanAwaited;
    case 'arriving':
      return trip.state === 'arriving' && isVanAwaited;
    case 'arrived':
      return isWaiting(trip.state) && !isVanAwaited;
    case 'delayed':
    case 'reminder':
      return isVanAwaited;
    case 'reassigned':
      return isWaiting(trip.state);
    case 'cancelled':
      return trip.cancelledBy === 'dispatch';
    default:
      return true;
  }
}

function bodyOf(
  { t, format }: Wording,
  type: NoticeType,
  trip: Trip | null,
  writePlate: (plate: string) => string,
): string {
  if (type === 'payment_problem' && trip && !isActive(trip.state))
    return t('notices.paymentFailed');
  const { vehicle } = trip ?? {};
  const facts = trip && {
    van: vehicle
      ? t('notices.van', {
          colour: format.colour(vehicle.colour),
          plate: writePlate(vehicle.plate),
        })
      : '',
    stop: format.stopName(trip.pickupStop),
    window: format.windowSpoken(trip.pickupWindowStart, trip.pickupWindowEnd),
    until: format.time(waitsUntil(trip)),
  };
  return t(`notices.bodies.${type}`, { ...facts }).trim();
}

export function describeNotice(wording: Wording, type: NoticeType, trip: Trip | null): NoticeText {
  const title = wording.t(`notices.titles.${type}`);
  return {
    title,
    body: bodyOf(wording, type, trip, (plate) => plate),
    spoken: `${title}. ${bodyOf(wording, type, trip, wording.format.plateSpoken)}`,
  };
}

/** Words for the changes of state that have no notice of their own; null for the others. */
export function describeNewState({ t, format }: Wording, trip: Trip): string | null {
  const { state } = trip;
  if (state === 'booked' || state === 'dispatched' || state === 'arriving') return null;
  if (trip.cancelledBy === 'dispatch') return null;
  return t(`notices.states.${state}`, { stop: format.stopName(trip.dropoffStop) });
}
