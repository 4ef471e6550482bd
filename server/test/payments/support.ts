import { HOUR } from '@rideshare/rules';
import { onTestFinished } from 'vitest';

import { runPaymentWork } from '../../src/payments/worker';
import { START, startServer } from '../support/harness';
import { drive } from '../support/rides';

/** A scheduled ride, which needs no vehicle positions. */
export const LATER = { at: START + 2 * HOUR };

/** A server of the test's own, on empty tables. */
export async function start(options) {
  const server = await startServer(options);
  onTestFinished(server.close);
  return server;
}

/** Takes a trip to its end at its pickup time, and does the payment work. */
export async function finishRide(server, trip) {
  server.clock.time = Math.max(server.clock.time, Date.parse(trip.pickupWindowStart));
  await drive(server, trip, 'boarded', 'completed');
  await runPaymentWork(server.context);
}

/** Replaces some of the processor's calls. Each replacement is given the sandbox's own first. */
export function intercept(server, replacements = {}) {
  const { processor } = server.sandbox;
  const replaced = Object.entries(replacements).map(([name, replace]) => [
    name,
    (...input) => replace(() => processor[name](...input), ...input),
  ]);
  server.context.processor = { ...processor, ...Object.fromEntries(replaced) };
}

export async function timeOut() {
  throw new Error('Timed out');
}

export async function loseAnswer(call) {
  await call();
  await timeOut();
}

/** From now on the bank declines every new hold. */
export function declineHolds(server) {
  intercept(server, {
    authorise: (_call, order) =>
      server.sandbox.processor.authorise({ ...order, cardReference: 'closed' }),
  });
}
