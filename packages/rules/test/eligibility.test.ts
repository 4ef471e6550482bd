import { expect, test } from 'vitest';

import { availableOptions, isCardExpired, lastValidDay, paratransitStateAt } from '../src';
import { onEveryDevice } from './device-timezones';

const timezone = 'America/Los_Angeles';
const MARCH_BEGINS = Date.parse('2027-03-01T08:00Z');
const rider = (paratransitState, paratransitExpires = null) => ({
  paratransitState,
  paratransitExpires,
});

onEveryDevice(() => {
  test("approval ends at the start of the expiry date on the zone's clock", () => {
    const approved = rider('approved', '2027-03-01');
    expect(paratransitStateAt(approved, timezone, MARCH_BEGINS - 1)).toBe('approved');
    expect(paratransitStateAt(approved, timezone, MARCH_BEGINS)).toBe('expired');
    expect(lastValidDay('2027-03-01')).toBe('2027-02-28');
  });

  test('a card works through the last day of its month', () => {
    const card = { expMonth: 2, expYear: 2027 };
    expect(isCardExpired(card, timezone, MARCH_BEGINS - 1)).toBe(false);
    expect(isCardExpired(card, timezone, MARCH_BEGINS)).toBe(true);
  });
});

test('approval with no date does not end, and gives all four options', () => {
  const zone = { timezone, doorSidePickup: true };
  expect(availableOptions(rider('approved'), zone, Date.parse('2099-01-01'))).toHaveLength(4);
});

test.each(['none', 'pending', 'rejected', 'expired'])(
  'a rider who is %s has no options',
  (state) => {
    const zone = { timezone, doorSidePickup: true };
    expect(availableOptions(rider(state, '2099-01-01'), zone, MARCH_BEGINS)).toEqual([]);
  },
);
