import { DAY, HOUR, MINUTE, toIso } from '@rideshare/rules';
import { eq, min, sql } from 'drizzle-orm';

import { recordTripEvent } from '../../src/dispatch/operations';
import { toProposals } from '../../src/offers/proposals';
import { createRequest } from '../../src/offers/requests';
import { payments } from '../../src/payments/tables';
import { runPaymentWork } from '../../src/payments/worker';
import { riders } from '../../src/riders/tables';
import { bookTrip } from '../../src/trips/book';
import { cancelTrip } from '../../src/trips/rider-actions';
import { trips } from '../../src/trips/tables';
import { tendTrips } from '../../src/trips/timers';
import { seededRandom } from '../simulation/random';
import { tripRequest } from '../support/rides';
import { mortalServer, unreliable } from './faults';

/** Each way for a trip to end: whether the rider owes the fare, and the steps that lead there. */
const ENDINGS = {
  completed: [true, 'pickup', 'boarded', 'completed'],
  'no-show': [true, 'pickup', 'arrived', 'wait'],
  'no-show who had boarded': [true, 'pickup', 'arrived', 'wait', 'boarded', 'completed'],
  'no-show whom dispatch had cancelled': [false, 'pickup', 'arrived', 'wait', 'cancelled'],
  'cancelled early': [false, 'cancel'],
  'cancelled late': [true, 'pickup', 'cancel'],
  'cancelled by dispatch': [false, 'pickup', 'cancelled'],
  'no vehicle came': [false, 'pickup', 'wait'],
};

/**
 * Books and ends trips one after another, and answers for each attempt what the rider owed and
 * what the processor's own books hold once the worker has nothing left to do.
 */
export async function runWithFaults(server, pool, { seed, tripCount }) {
  const { db } = server.context;
  const { clock, sandbox } = server;
  const random = seededRandom(seed);
  const counts = {};
  const count = (what) => (counts[what] = (counts[what] ?? 0) + 1);
  const processor = unreliable(sandbox.processor, random, count);
  const run = mortalServer({ ...server.context, processor }, pool);
  const { id: riderId } = await server.addRider();
  const [rider] = await db.select().from(riders).where(eq(riders.id, riderId));

  // Each kind of work is killed at its first step, then at its second, and so on. When it has
  // twenty times ended before the fatal step, every step has had its turn and the sweep restarts.
  const sweeps = {};
  async function attempt(kind, work) {
    if (!random.chance(0.3)) return run(work);
    const sweep = (sweeps[kind] ??= { step: 1, misses: 0, furthest: 0, rounds: 0 });
    const outcome = await run(work, sweep.step);
    if (outcome.wasKilled) {
      count('server killed');
      Object.assign(sweep, { furthest: Math.max(sweep.furthest, sweep.step), misses: 0 });
      sweep.step += 1;
    } else if ((sweep.misses += 1) === 20) {
      Object.assign(sweep, { step: 1, misses: 0, rounds: sweep.rounds + 1 });
    }
    return outcome;
  }

  async function insist(kind, work) {
    while ((await attempt(kind, work)).wasKilled);
  }

  async function moveClock(time) {
    await processor.deliverLate();
    clock.time = Math.max(clock.time, time);
  }

  async function workUntil(limit) {
    const nextAt = min(sql`greatest(${payments.dueAt}, ${payments.leasedUntil})`);
    for (;;) {
      const [{ next }] = await db
        .select({ next: nextAt })
        .from(payments)
        .where(sql`${payments.dueAt} is not null`);
      if (!next || new Date(next) > limit) return;
      await moveClock(new Date(next).getTime());
      await attempt('payment work', runPaymentWork);
    }
  }

  /** The rider presses Confirm until it works, or gives up. */
  async function book(request) {
    const input = { proposalId: toProposals(request)[0].id };
    do {
      const outcome = await attempt('booking', (context) => bookTrip(context, rider, input)).catch(
        (error) => {
          if (![402, 503].includes(error.statusCode)) throw error;
        },
      );
      if (outcome?.result) break;
    } while (random.chance(0.8));
    return (await db.select().from(trips).where(eq(trips.requestId, request.id)))[0];
  }

  async function takeStep(trip, step) {
    const at = toIso(trip.pickupWindowStart);
    if (step === 'pickup') {
      // Now and then the worker is down for days, so that the hold lapses unrenewed.
      if (random.chance(0.7)) await workUntil(trip.pickupWindowStart);
      return moveClock(trip.pickupWindowStart);
    }
    if (step === 'wait') {
      await moveClock(trip.pickupWindowStart + HOUR);
      await insist('timers', tendTrips);
      // A late report may find the capture not begun, in doubt or done.
      return workUntil(clock.time + random.pick([-1, 0, MINUTE]));
    }
    if (step === 'cancel')
      return insist('cancelling', (context) => cancelTrip(context, riderId, trip.id, {}));
    return insist('dispatch event', (context) =>
      recordTripEvent(context, trip.id, { type: step, at }),
    );
  }

  const attempts = [];
  for (let booked = 0; booked < tripCount;) {
    const since = (clock.time += MINUTE);
    const at = since + (random.chance(0.2) ? 6 * DAY : 2 * HOUR);
    const passengers = random.pick([1, 2, 3, 4]);
    const trip = await book(
      await createRequest(server.context, rider, tripRequest({ at, passengers })),
    );
    const ending = trip ? random.pick(Object.keys(ENDINGS)) : 'never booked';
    const [isOwed, ...steps] = ENDINGS[ending] ?? [false];
    for (const step of steps) await takeStep(trip, step);
    await workUntil(Infinity);
    await processor.deliverLate();

    const [payment] = trip
      ? await db.select().from(payments).where(eq(payments.id, trip.paymentId))
      : [];
    const holds = await sandbox.processor.listHolds(since);
    attempts.push({ ending, passengers, isOwed, state: payment?.state, holds });
    count(ending);
    if (trip) booked += 1;
  }
  return { attempts, counts, sweeps };
}
