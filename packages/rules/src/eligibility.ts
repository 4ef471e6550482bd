import { ENHANCED_OPTIONS, type EnhancedOption } from './shapes/booking';
import type { ParatransitState, Rider } from './shapes/rider';
import type { ServiceZone } from './shapes/zone';
import { addDaysToDate, wallClockAt } from './time';

export type Eligibility = Pick<Rider, 'paratransitState' | 'paratransitExpires'>;

export const EXPIRY_WARNING_DAYS = 30;

/** Approval ends at the start of the expiry date in the zone; with no date it does not end. */
export function paratransitStateAt(
  rider: Eligibility,
  timezone: string,
  now: number,
): ParatransitState {
  const { paratransitState: state, paratransitExpires: expires } = rider;
  if (state !== 'approved' || expires === null) return state;
  return wallClockAt(now, timezone).date < expires ? 'approved' : 'expired';
}

export function isApprovedAt(rider: Eligibility, timezone: string, now: number): boolean {
  return paratransitStateAt(rider, timezone, now) === 'approved';
}

export function lastValidDay(expires: string): string {
  return addDaysToDate(expires, -1);
}

/** The enhanced options that this rider may ask for now. */
export function availableOptions(
  rider: Eligibility,
  zone: Pick<ServiceZone, 'timezone' | 'doorSidePickup'>,
  now: number,
): EnhancedOption[] {
  if (!isApprovedAt(rider, zone.timezone, now)) return [];
  return ENHANCED_OPTIONS.filter((option) => option !== 'door_side_pickup' || zone.doorSidePickup);
}

/** A card works through the last day of its expiry month. */
export function isCardExpired(
  card: { expMonth: number; expYear: number },
  timezone: string,
  now: number,
): boolean {
  const lastMonth = `${card.expYear}-${String(card.expMonth).padStart(2, '0')}`;
  return wallClockAt(now, timezone).date.slice(0, 7) > lastMonth;
}
