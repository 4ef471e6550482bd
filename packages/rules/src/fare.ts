import { type Eligibility, isApprovedAt } from './eligibility';
import type { Fare, TripRequestInput } from './shapes/booking';
import type { ServiceZone } from './shapes/zone';

type ZoneFares = Pick<
  ServiceZone,
  'flatFareCents' | 'paratransitFareCents' | 'currency' | 'timezone'
>;
export type Party = Pick<TripRequestInput, 'passengers' | 'enhancedOptions'>;

/** The price of a ride sold at `now`: one rate for the whole party, and the attendant free. */
export function calculateFare(
  zone: ZoneFares,
  rider: Eligibility,
  party: Party,
  now: number,
): Fare {
  const reducedCents = isApprovedAt(rider, zone.timezone, now) ? zone.paratransitFareCents : null;
  const unitCents = reducedCents ?? zone.flatFareCents;
  const totalCents = unitCents * party.passengers;
  const lines: Fare['lines'] = [
    {
      kind: reducedCents === null ? 'flat' : 'paratransit',
      quantity: party.passengers,
      unitCents,
      amountCents: totalCents,
    },
  ];
  if (party.enhancedOptions.includes('companion')) {
    lines.push({ kind: 'attendant', quantity: 1, unitCents: 0, amountCents: 0 });
  }
  return { currency: zone.currency, totalCents, lines };
}
