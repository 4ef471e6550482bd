import type { HoldOutcome, ProcessorHold } from '../processor';
import type { Call } from './client';
import { type HyperswitchPayment, paymentListShape, paymentShape } from './shapes';

const PAGE_SIZE = 100;

/** Our `cancellation_reason` for a payment that stalled before the bank authorised it. */
export const NEVER_AUTHORISED = 'abandoned';

/** Any other status is under way, or needs a person, as a partial capture does. */
const OUTCOMES: Record<string, HoldOutcome> = {
  requires_capture: 'authorised',
  succeeded: 'captured',
  cancelled: 'voided',
  cancelled_post_capture: 'refunded',
  expired: 'lapsed',
  failed: 'declined',
};

function stateOf(payment: HyperswitchPayment): ProcessorHold['state'] {
  const state = OUTCOMES[payment.status] ?? 'pending';
  if (state === 'voided' && payment.cancellation_reason === NEVER_AUTHORISED) return 'declined';
  // A refund leaves the payment's own status as it was.
  const refundedCents = (payment.refunds ?? [])
    .filter(({ status }) => status === 'succeeded')
    .reduce((sum, { amount }) => sum + amount, 0);
  return state === 'captured' && refundedCents >= payment.amount ? 'refunded' : state;
}

export function toHold(payment: HyperswitchPayment): ProcessorHold {
  return { id: payment.payment_id, amountCents: payment.amount, state: stateOf(payment) };
}

/** `force_sync` makes Hyperswitch ask the acquirer, so that we need no webhook. */
export function readPayment(call: Call, id: string): Promise<HyperswitchPayment> {
  return call('GET', `/payments/${encodeURIComponent(id)}?force_sync=true`, paymentShape);
}

/** The list is newest first, and each page repeats the payment that was its cursor. */
export async function listHolds(connect: () => Call, since: number): Promise<ProcessorHold[]> {
  const found = new Map<string, HyperswitchPayment>();
  let cursor = '';
  for (;;) {
    const path = `/payments/list?limit=${PAGE_SIZE}${cursor}`;
    const { data } = await connect()('GET', path, paymentListShape);
    const fresh = data.filter(
      (one) => Date.parse(one.created) >= since && !found.has(one.payment_id),
    );
    const oldest = fresh.at(-1);
    if (!oldest) break;
    for (const payment of fresh) found.set(payment.payment_id, payment);
    cursor = `&ending_before=${encodeURIComponent(oldest.payment_id)}`;
  }
  // A payment of nothing is a card being saved.
  return [...found.values()]
    .filter(({ amount }) => amount > 0)
    .map(toHold)
    .reverse();
}
