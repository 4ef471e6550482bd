import { setTimeout as pause } from 'node:timers/promises';

import { z } from 'zod';

import type { HoldOrder, ProcessorHold } from '../processor';
import { findCard } from './cards';
import { type Call, NOT_FOUND, Refused, unless } from './client';
import { NEVER_AUTHORISED, readPayment, toHold } from './payments';
import { type HyperswitchPayment, paymentShape } from './shapes';

const POLL_INTERVAL = 500;
const MOST_POLLS = 6;

const HELD = 'requires_capture';

/** Each waits for something from the rider, who is not there when a saved card is used. */
const STALLED = ['requires_payment_method', 'requires_confirmation', 'requires_customer_action'];

/** The card is invalid or expired, or its authorisation or authentication failed. */
const CARD_REFUSALS = ['CE_01', 'CE_02', 'CE_04', 'CE_05'];

/**
 * Acts only if the acquirer has just confirmed one of `statuses`. Hyperswitch's own record may be
 * behind, and it marks a payment `failed` for good when the acquirer refuses a second capture. A
 * fare that had been taken would then pass for declined, and be taken again.
 */
async function actOn(
  call: Call,
  id: string,
  statuses: string[],
  path: string,
  body: object,
): Promise<HyperswitchPayment> {
  const payment = await readPayment(call, id);
  if (!statuses.includes(payment.status)) return payment;
  try {
    await call('POST', path, z.unknown(), body);
  } catch (error) {
    // Another caller may have come first, so the payment itself is the answer.
    if (!(error instanceof Refused)) throw error;
  }
  return readPayment(call, id);
}

export async function capture(call: Call, id: string): Promise<ProcessorHold> {
  return toHold(await actOn(call, id, [HELD], `/payments/${id}/capture`, {}));
}

/** Hyperswitch would also mark a partly captured payment as cancelled, and give nothing back. */
export async function cancel(
  call: Call,
  id: string,
  reason = 'requested_by_customer',
): Promise<ProcessorHold> {
  const body = { cancellation_reason: reason };
  return toHold(await actOn(call, id, [HELD, ...STALLED], `/payments/${id}/cancel`, body));
}

export async function refund(call: Call, id: string): Promise<ProcessorHold> {
  const body = { payment_id: id, refund_id: id.replace('pay_', 'ref_') };
  const payment = await actOn(call, id, ['succeeded'], '/refunds', body);
  const pending = payment.refunds?.find(({ status }) => status === 'pending');
  if (!pending) return toHold(payment);
  // Syncing a payment does not sync its refunds.
  const path = `/refunds/${encodeURIComponent(pending.refund_id)}?force_sync=true`;
  await call('GET', path, z.unknown());
  return toHold(await readPayment(call, id));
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
      authentication_type: 'no_three_ds',
      confirm: true,
      off_session: true,
      recurring_details: { type: 'payment_method_id', data: order.cardReference },
    });
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const existing = await unless([NOT_FOUND], readPayment(call, order.holdId));
    if (existing || CARD_REFUSALS.includes(error.code)) return existing;
    // A missing card has the code of a missing profile, which is no fault of the rider's.
    const card = await findCard(call, order.cardReference);
    if (card?.customer_id !== order.customerId) return null;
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
    if (toHold(payment).state !== 'pending' || payment.status === 'requires_customer_action') break;
    await pause(POLL_INTERVAL);
    payment = await readPayment(call, id);
  }
  return STALLED.includes(payment.status) ? cancel(call, id, NEVER_AUTHORISED) : toHold(payment);
}
