import { MINUTE } from '@rideshare/rules';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { transact, type Transaction } from '../db/database';
import { sendNotice } from '../notices/notices';
import { touchTrip } from '../trips/publish';
import { trips } from '../trips/tables';
import { LEASE, retryDelay, WORRYING_FAILURES } from './backoff';
import { newProcessorId } from './ids';
import { isAhead, nextStep, type ProcessorCall, withHoldState } from './lifecycle';
import { holdOrderFor, isUnbooked, lockPayment, savePayment } from './records';
import type { Hold, HoldState, PaymentRow } from './tables';

/** A request that the processor still has not seen after this long is taken as never sent. */
const ABANDON_AFTER = 10 * MINUTE;

/** `state` is null when the call got nowhere. */
type Answer = { holdId: string; state: HoldState | null };
type Turn = { payment: PaymentRow; next: ProcessorCall | null };

async function callProcessor(
  { processor, clock }: Context,
  payment: PaymentRow,
  { call, hold }: ProcessorCall,
): Promise<HoldState | 'pending'> {
  if (call === 'authorise') {
    const order = holdOrderFor(payment, hold.id);
    return order ? (await processor.authorise(order)).state : 'declined';
  }
  if (call === 'void' && hold.state === 'requested' && !(await processor.findHold(hold.id))) {
    return clock.now() < hold.requestedAt + ABANDON_AFTER ? 'pending' : 'abandoned';
  }
  const { state } = await processor[call](hold.id);
  return call === 'capture' && state === 'declined' ? 'refused' : state;
}

async function tryCall(
  context: Context,
  payment: PaymentRow,
  next: ProcessorCall,
): Promise<Answer> {
  const { call, hold } = next;
  try {
    const state = await callProcessor(context, payment, next);
    const isNews = state !== 'pending' && isAhead(state, hold.state);
    return { holdId: hold.id, state: isNews ? state : null };
  } catch (error) {
    context.log.warn({ err: error, call, holdId: hold.id }, 'A card processor call failed');
    return { holdId: hold.id, state: null };
  }
}

/** The holds with the intent of the next step written in, if that step is due. */
function withIntent(payment: PaymentRow, now: number): Hold[] {
  const step = nextStep(payment);
  if (step.call === 'refund') return withHoldState(payment.holds, step.hold.id, 'refunding');
  if (step.call || !step.newHold) return payment.holds;
  if (step.newHold === 'renewal' && step.at > now) return payment.holds;
  const hold: Hold = {
    id: newProcessorId('pay'),
    purpose: step.newHold,
    state: 'requested',
    requestedAt: now,
  };
  return [...payment.holds, hold];
}

function planTurn(
  payment: PaymentRow,
  answer: Answer | null,
  now: number,
): { changes: Partial<PaymentRow>; next: ProcessorCall | null } {
  if (answer && !answer.state) {
    const failures = payment.failures + 1;
    const changes = { failures, dueAt: now + retryDelay(failures), leasedUntil: null };
    return { changes, next: null };
  }
  const learnt = answer?.state
    ? { holds: withHoldState(payment.holds, answer.holdId, answer.state), failures: 0 }
    : {};
  // A hold that falls due with no trip belongs to a booking that died on the way.
  const goal = isUnbooked(payment) ? 'void' : payment.goal;
  const holds = withIntent({ ...payment, ...learnt, goal }, now);
  const step = nextStep({ ...payment, goal, holds });
  const next = step.call ? step : null;
  return { changes: { ...learnt, goal, holds, leasedUntil: next && now + LEASE }, next };
}

async function report(
  tx: Transaction,
  context: Context,
  before: PaymentRow,
  after: PaymentRow,
): Promise<void> {
  const { id: paymentId, riderId, tripId, state } = after;
  const hasChanged = state !== before.state;
  if (hasChanged && state === 'capture_failed') {
    context.log.error({ paymentId }, 'A fare could not be collected');
  }
  if (!riderId || !tripId) return;
  if (hasChanged) await touchTrip(tx, context, tripId);
  const isRenewalStuck =
    after.goal === 'hold' &&
    after.holds.at(-1)?.state === 'requested' &&
    after.failures >= WORRYING_FAILURES;
  if (isRenewalStuck || (hasChanged && state === 'lapsed')) {
    await sendNotice(tx, context, { riderId, tripId, type: 'payment_problem', occasion: tripId });
  }
}

/** One transaction: records the last call's answer, and the intent of the next. */
function takeTurn(context: Context, known: PaymentRow, answer: Answer | null): Promise<Turn> {
  return transact(context.db, async (tx) => {
    if (known.tripId) {
      const isItsTrip = eq(trips.id, known.tripId);
      await tx.select({ id: trips.id }).from(trips).where(isItsTrip).for('no key update');
    }
    const before = await lockPayment(tx, known.id);
    const { changes, next } = planTurn(before, answer, context.clock.now());
    const payment = await savePayment(tx, context, before, changes);
    await report(tx, context, before, payment);
    return { payment, next };
  });
}

/** Calls the processor, with no lock held, until a claimed payment is at its goal or must wait. */
export async function advancePayment(context: Context, claimed: PaymentRow): Promise<void> {
  let turn = await takeTurn(context, claimed, null);
  while (turn.next) {
    const answer = await tryCall(context, turn.payment, turn.next);
    turn = await takeTurn(context, turn.payment, answer);
  }
}
