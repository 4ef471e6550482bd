import { DAY, HOUR, type PaymentState } from '@rideshare/rules';

import type { Hold, HoldState, PaymentRow } from './tables';

/** How long a hold is relied on. The card networks' shortest last a little under five days. */
const HOLD_TRUSTED_FOR = 4 * DAY;
/** A hold has to outlast the pickup by this much, to cover a late van and the ride. */
const RIDE_ALLOWANCE = 6 * HOUR;
/** The least warning that a rider gets of a failed renewal, and the gap between two tries. */
const RENEWAL_NOTICE = DAY;

type Standing = Pick<PaymentRow, 'goal' | 'holds' | 'pickupAt'>;

export type ProcessorCall = {
  call: 'authorise' | 'capture' | 'void' | 'refund';
  hold: Hold;
};

type Step =
  | ProcessorCall
  | { call: null; newHold: Hold['purpose']; at: number }
  | { call: null; newHold: null; at: null };

const NOTHING_LEFT: Step = { call: null, newHold: null, at: null };

/** A hold only moves down this list, so a late or repeated answer cannot undo a newer one. */
const PROGRESS: Record<HoldState, number> = {
  requested: 0,
  abandoned: 1,
  authorised: 2,
  declined: 3,
  refused: 3,
  lapsed: 3,
  voided: 3,
  captured: 4,
  refunding: 5,
  refunded: 6,
};

export function isAhead(state: HoldState, of: HoldState): boolean {
  return PROGRESS[state] > PROGRESS[of];
}

export function withHoldState(holds: Hold[], holdId: string, state: HoldState): Hold[] {
  return holds.map((hold) =>
    hold.id === holdId && isAhead(state, hold.state) ? { ...hold, state } : hold,
  );
}

function newestIn(holds: Hold[], ...states: HoldState[]): Hold | undefined {
  return holds.filter((hold) => states.includes(hold.state)).at(-1);
}

function renewalStep({ holds, pickupAt }: Standing): Step {
  const last = holds.at(-1);
  if (!last || pickupAt === null) return NOTHING_LEFT;
  if (last.state !== 'authorised') {
    const at = last.requestedAt + RENEWAL_NOTICE;
    return at < pickupAt ? { call: null, newHold: 'renewal', at } : NOTHING_LEFT;
  }
  const trustedUntil = last.requestedAt + HOLD_TRUSTED_FOR;
  if (pickupAt + RIDE_ALLOWANCE <= trustedUntil) return NOTHING_LEFT;
  return { call: null, newHold: 'renewal', at: Math.min(trustedUntil, pickupAt - RENEWAL_NOTICE) };
}

/** The one next thing that brings the holds closer to the goal. */
export function nextStep(payment: Standing): Step {
  const { goal, holds } = payment;
  // At most one hold pays for the ride. Every other gives its money back before more is taken.
  const kept =
    goal === 'void' ? undefined : (newestIn(holds, 'captured') ?? newestIn(holds, 'authorised'));
  const spare = holds.filter((hold) => hold !== kept);

  const toRefund = newestIn(spare, 'captured', 'refunding');
  if (toRefund) return { call: 'refund', hold: toRefund };
  const toVoid = newestIn(spare, 'authorised');
  if (toVoid) return { call: 'void', hold: toVoid };
  const unanswered = newestIn(holds, 'requested');
  if (unanswered) return { call: goal === 'void' ? 'void' : 'authorise', hold: unanswered };

  if (goal === 'hold') return renewalStep(payment);
  if (goal === 'void' || kept?.state === 'captured') return NOTHING_LEFT;
  if (kept) return { call: 'capture', hold: kept };
  // The fare may have been taken, so a person must look before it is charged again.
  if (newestIn(holds, 'refused')) return NOTHING_LEFT;
  const last = holds.at(-1);
  if (!last || last.purpose === 'charge') return NOTHING_LEFT;
  return { call: null, newHold: 'charge', at: last.requestedAt };
}

export function paymentStateOf(payment: Standing): PaymentState {
  const { goal, holds } = payment;
  if (goal === 'hold') {
    const lastAnswered = holds.filter((hold) => hold.state !== 'requested').at(-1);
    if (!lastAnswered) return 'none';
    return lastAnswered.state === 'authorised' ? 'authorised' : 'lapsed';
  }
  if (goal === 'capture') {
    if (newestIn(holds, 'captured')) return 'captured';
    return nextStep(payment) === NOTHING_LEFT ? 'capture_failed' : 'capturing';
  }
  if (newestIn(holds, 'captured', 'refunding')) return 'refunding';
  if (newestIn(holds, 'authorised', 'requested')) return 'voiding';
  return newestIn(holds, 'refunded') ? 'refunded' : 'voided';
}
