import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  ACCESSIBILITY_NEEDS,
  calculateFare,
  ENHANCED_OPTIONS,
  fareShape,
  isCardExpired,
  PARATRANSIT_STATES,
} from '../src';

const NOW = Date.parse('2027-03-10T18:00:00Z');
const TIMEZONE = 'America/Chicago';

function zoneWith(flatFareCents, paratransitFareCents) {
  return { flatFareCents, paratransitFareCents, currency: 'USD', timezone: TIMEZONE };
}

const RIDERS = {
  general: { paratransitState: 'none', paratransitExpires: null },
  pending: { paratransitState: 'pending', paratransitExpires: null },
  rejected: { paratransitState: 'rejected', paratransitExpires: null },
  expired: { paratransitState: 'expired', paratransitExpires: '2027-01-01' },
  approved: { paratransitState: 'approved', paratransitExpires: null },
  'approved through today': { paratransitState: 'approved', paratransitExpires: '2027-03-11' },
  'approved until yesterday': { paratransitState: 'approved', paratransitExpires: '2027-03-10' },
};

describe('a table of worked fares (model-labelled)', () => {
  test.each([
    // flat, paratransit, rider, passengers, attendant, then the rate's kind, the rate, the total
    [100, null, 'general', 1, false, 'flat', 100, 100],
    [100, null, 'general', 2, false, 'flat', 100, 200],
    [100, null, 'general', 3, false, 'flat', 100, 300],
    [100, null, 'general', 4, false, 'flat', 100, 400],
    [115, null, 'general', 3, false, 'flat', 115, 345],
    [250, null, 'approved', 2, true, 'flat', 250, 500],
    [250, 125, 'general', 4, false, 'flat', 250, 1000],
    [250, 125, 'pending', 1, false, 'flat', 250, 250],
    [250, 125, 'rejected', 2, false, 'flat', 250, 500],
    [250, 125, 'expired', 3, false, 'flat', 250, 750],
    [250, 125, 'approved until yesterday', 1, false, 'flat', 250, 250],
    [250, 125, 'approved through today', 1, false, 'paratransit', 125, 125],
    [250, 125, 'approved', 1, true, 'paratransit', 125, 125],
    [250, 125, 'approved', 3, false, 'paratransit', 125, 375],
    [250, 125, 'approved', 4, true, 'paratransit', 125, 500],
    [250, 250, 'approved', 2, false, 'paratransit', 250, 500],
    [250, 0, 'approved', 4, true, 'paratransit', 0, 0],
    [250, 0, 'pending', 4, false, 'flat', 250, 1000],
    [0, null, 'general', 4, false, 'flat', 0, 0],
  ])(
    'flat %i, paratransit %s, %s, %i passengers, attendant %s',
    (flat, reduced, rider, passengers, hasAttendant, kind, unitCents, totalCents) => {
      const party = { passengers, enhancedOptions: hasAttendant ? ['companion'] : [] };
      const attendant = { kind: 'attendant', quantity: 1, unitCents: 0, amountCents: 0 };
      expect(calculateFare(zoneWith(flat, reduced), RIDERS[rider], party, NOW)).toEqual({
        currency: 'USD',
        totalCents,
        lines: [
          { kind, quantity: passengers, unitCents, amountCents: totalCents },
          ...(hasAttendant ? [attendant] : []),
        ],
      });
    },
  );

  test("the paratransit rate ends at the zone's midnight, to the millisecond", () => {
    const midnight = Date.parse('2027-03-11T00:00:00-06:00');
    const party = { passengers: 1, enhancedOptions: [] };
    const totalAt = (now) =>
      calculateFare(zoneWith(250, 125), RIDERS['approved through today'], party, now).totalCents;
    expect([totalAt(midnight - 1), totalAt(midnight)]).toEqual([125, 250]);
  });

  test("a card works through the last day of its month, by the zone's calendar", () => {
    const card = { expMonth: 9, expYear: 2027 };
    const october = Date.parse('2027-10-01T00:00:00-05:00');
    expect(isCardExpired(card, TIMEZONE, october - 1)).toBe(false);
    expect(isCardExpired(card, TIMEZONE, october)).toBe(true);
  });
});

describe('every fare', () => {
  const sales = fc.record({
    zone: fc
      .nat(5000)
      .chain((flat) => fc.option(fc.nat(flat)).map((reduced) => zoneWith(flat, reduced))),
    rider: fc.record({
      paratransitState: fc.constantFrom(...PARATRANSIT_STATES),
      paratransitExpires: fc.constantFrom(null, '2027-03-09', '2027-03-10', '2027-03-11'),
      accessibilityNeeds: fc.subarray([...ACCESSIBILITY_NEEDS]),
    }),
    party: fc.record({
      passengers: fc.integer({ min: 1, max: 4 }),
      enhancedOptions: fc.subarray([...ENHANCED_OPTIONS]),
    }),
  });
  const holds = (check) => () => fc.assert(fc.property(sales, check), { seed: 4, numRuns: 500 });
  const totalOf = (zone, rider, party) => calculateFare(zone, rider, party, NOW).totalCents;

  test(
    'is whole cents, and the sum of its lines',
    holds(({ zone, rider, party }) => {
      const { totalCents, lines } = fareShape.parse(calculateFare(zone, rider, party, NOW));
      expect(lines.reduce((sum, line) => sum + line.quantity * line.unitCents, 0)).toBe(totalCents);
      expect(lines.reduce((sum, line) => sum + line.amountCents, 0)).toBe(totalCents);
    }),
  );

  test(
    'is the rate times the passengers',
    holds(({ zone, rider, party }) => {
      const isApproved =
        rider.paratransitState === 'approved' &&
        [null, '2027-03-11'].includes(rider.paratransitExpires);
      const rate = (isApproved ? zone.paratransitFareCents : null) ?? zone.flatFareCents;
      expect(totalOf(zone, rider, party)).toBe(rate * party.passengers);
    }),
  );

  test(
    'is the same with no needs and no options',
    holds(({ zone, rider, party }) => {
      const plain = [
        { ...rider, accessibilityNeeds: [] },
        { ...party, enhancedOptions: [] },
      ];
      expect(totalOf(zone, rider, party)).toBe(totalOf(zone, ...plain));
    }),
  );

  test(
    "is never more than a general rider's",
    holds(({ zone, rider, party }) => {
      expect(totalOf(zone, rider, party)).toBeLessThanOrEqual(totalOf(zone, RIDERS.general, party));
    }),
  );
});
