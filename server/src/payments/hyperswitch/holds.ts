import { setTimeout as pause } from 'node:timers/promises';

import { z } from 'zod';

import type { HoldOrder, HoldOutcome, ProcessorHold } from '../processor';
import { type Call, NOT_FOUND, Refused, unless } from './client';
import { type HyperswitchPayment, paymentListShape, paymentShape } from './shapes';

const PAGE_SIZE = 100;
const POLL_INTERVAL = 500;
const MOST_POLLS = 6;

/** Our `cancellation_reason` for a payment that stalled before the bank authorised it. */
const NEVER_AUTHORISED = 'abandoned';

/** Each waits for something from the rider, who is not there when a saved card is used. */
const STALLED = ['requires_payment_method', 'requires_confirmation', 'requires_customer_action'];

/** The card is unknown, invalid or expired, or its authorisation or authentication failed. */
const CARD_REFUSALS = [NOT_FOUND, 'CE_01', 'CE_02', 'CE_04', 'CE_05'];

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

/** Hyperswitch refuses a repeat, so after any refusal the payment itself is the answer. */
async function actOn(call: Call, id: string, path: string, body: object): Promise<ProcessorHold> {
  try {
    await call('POST', path, z.unknown(), body);
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
  }
  return toHold(await readPayment(call, id));
}

export function capture(call: Call, id: string): Promise<ProcessorHold> {
  return actOn(call, id, `/payments/${id}/capture`, {});
}

export function cancel(
  call: Call,
  id: string,
  reason = 'requested_by_customer',
): Promise<ProcessorHold> {
  return actOn(call, id, `/payments/${id}/cancel`, { cancellation_reason: reason });
}

export function refund(call: Call, id: string): Promise<ProcessorHold> {
  return actOn(call, id, '/refunds', { payment_id: id, refund_id: id.replace('pay_', 'ref_') });
}

/** Null when the card was refused before a payment was made for it. */
async function createHold(
  call: Call,
  order: HoldOrder,
  account: object,
): Promise<HyperswitchPayment | null> {
  try {
    return await call('POST', '/payments', paymentShape, {
      ...account,
      payment_id: order.holdId,
      amount: order.amountCents,
      customer_id: order.customerId,
      capture_method: 'manual',
      confirm: true,
      off_session: true,
      recurring_details: { type: 'payment_method_id', data: order.cardReference },
    });
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const existing = await unless([NOT_FOUND], readPayment(call, order.holdId));
    if (existing || CARD_REFUSALS.includes(error.code)) return existing;
    throw error;
  }
}

export async function authorise(
  call: Call,
  order: HoldOrder,
  account: object,
): Promise<ProcessorHold> {
  const { holdId: id, amountCents } = order;
  let payment = await createHold(call, order, account);
  if (!payment) return { id, amountCents, state: 'declined' };
  // A slow bank, or a simultaneous call for the same hold, usually finishes within these polls.
  for (let polls = 0; polls < MOST_POLLS; polls += 1) {
    if (stateOf(payment) !== 'pending' || payment.status === 'requires_customer_action') break;
    await pause(POLL_INTERVAL);
    payment = await readPayment(call, id);
  }
  return STALLED.includes(payment.status) ? cancel(call, id, NEVER_AUTHORISED) : toHold(payment);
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
