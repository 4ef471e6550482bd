import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  type BookingInput,
  calculateFare,
  checkOptions,
  checkTripLimit,
  endsOf,
  REMINDER_NOTICE,
} from '@rideshare/rules';
import { and, eq, isNull, or } from 'drizzle-orm';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { editFleet, type FleetEdit, replaceRuns } from '../fleet/edit-fleet';
import { ApiError, refuseIf } from '../http/api-error';
import { placeRide } from '../offers/planner';
import { offerIn, offersExpireAt, requestIdOf } from '../offers/proposals';
import { readRequest } from '../offers/requests';
import type { RequestRow, StoredOffer } from '../offers/tables';
import { attachHold, holdFare, releaseHold } from '../payments/holds';
import { lockRider } from '../riders/lock-rider';
import type { RiderRow } from '../riders/tables';
import { estimatesOn } from './estimates';
import { publishTrip } from './publish';
import { trips } from './tables';

type Sale = { proposalId: string; request: RequestRow; offer: StoredOffer };

/** Everything about the rider and the offer that may have changed since it was made. */
async function checkSale(
  db: Database,
  context: Context,
  rider: RiderRow,
  sale: Sale,
): Promise<void> {
  const { request, offer } = sale;
  const { zone } = context.service;
  const held = await db
    .select({ mode: trips.mode, requestId: trips.requestId, endedAt: trips.endedAt })
    .from(trips)
    .where(
      or(and(eq(trips.riderId, rider.id), isNull(trips.endedAt)), eq(trips.requestId, request.id)),
    );
  const now = context.clock.now();
  if (now >= offersExpireAt(request)) throw new ApiError({ code: 'proposal_expired' });

  const activeModes = held.filter(({ endedAt }) => endedAt === null).map(({ mode }) => mode);
  refuseIf(checkTripLimit(activeModes, request.input.mode));
  refuseIf(checkOptions(zone, rider, request.input, now));

  const isTaken = held.some(({ requestId }) => requestId === request.id);
  const isDearer =
    calculateFare(zone, rider, request.input, now).totalCents > offer.journey.fareCents;
  const hasNewNeeds = !isDeepStrictEqual(new Set(rider.accessibilityNeeds), new Set(request.needs));
  if (isTaken || isDearer || hasNewNeeds) throw new ApiError({ code: 'proposal_unavailable' });
}

async function commitSale(edit: FleetEdit, sale: Sale, paymentId: string | null): Promise<string> {
  const { tx, context, fleet } = edit;
  const { request, offer } = sale;
  await checkSale(tx, context, await lockRider(tx, request.riderId), sale);

  const id = randomUUID();
  const ride = { ...offer.ride, tripId: id };
  const run = placeRide(fleet, ride, offer.vehicleId);
  if (!run) throw new ApiError({ code: 'proposal_unavailable' });
  replaceRuns(edit, [run]);

  const { input } = request;
  const { origin, destination } = endsOf(input);
  const estimate = estimatesOn(fleet, run).get(id);
  const remindAt = ride.windowStart - REMINDER_NOTICE;
  await tx.insert(trips).values({
    id,
    riderId: request.riderId,
    requestId: request.id,
    proposalId: sale.proposalId,
    state: 'booked',
    mode: input.mode,
    origin: { ...origin, label: input.originLabel ?? null },
    destination: { ...destination, label: input.destLabel ?? null },
    passengers: input.passengers,
    enhancedOptions: input.enhancedOptions,
    needs: request.needs,
    sold: offer.journey,
    ride,
    vehicle: run.vehicle,
    pickupWindowStart: ride.windowStart,
    pickupWindowEnd: ride.windowEnd,
    etaPickup: estimate?.etaPickup ?? ride.windowStart,
    etaDropoff: estimate?.etaDropoff ?? Date.parse(offer.journey.etaDropoff),
    remindAt: input.mode === 'scheduled' && remindAt > fleet.now ? remindAt : null,
    paymentId,
    createdAt: fleet.now,
    updatedAt: fleet.now,
  });
  if (paymentId)
    await attachHold(tx, context, paymentId, { tripId: id, pickupAt: ride.windowStart });
  publishTrip(tx, context, id);
  return id;
}

/** The card is held between two checks, so that no lock waits on the card processor. */
async function sell(context: Context, rider: RiderRow, input: BookingInput): Promise<string> {
  const { proposalId } = input;
  const request = await readRequest(context.db, rider.id, requestIdOf(proposalId));
  const sale = { proposalId, request, offer: offerIn(request, proposalId) };
  await checkSale(context.db, context, rider, sale);

  const amountCents = sale.offer.journey.fareCents;
  const paymentId =
    amountCents === 0
      ? null
      : await holdFare(context, {
          riderId: rider.id,
          requestId: request.id,
          proposalId,
          paymentMethodId: input.paymentMethodId ?? null,
          amountCents,
        });
  try {
    return await editFleet(context, (edit) => commitSale(edit, sale, paymentId));
  } catch (error) {
    if (paymentId) await releaseHold(context, paymentId);
    throw error;
  }
}

/** Books an offer and resolves to the trip's id. Booking it again gives the same trip. */
export async function bookTrip(
  context: Context,
  rider: RiderRow,
  input: BookingInput,
): Promise<string> {
  try {
    return await sell(context, rider, input);
  } catch (error) {
    // The refusal may come from this very booking, made by an earlier or a simultaneous call.
    // Looking under the lock means that "not booked" is never said while that call is committing.
    const [booked] = await editFleet(context, async ({ tx }) =>
      tx
        .select({ id: trips.id })
        .from(trips)
        .where(
          and(
            eq(trips.requestId, requestIdOf(input.proposalId)),
            eq(trips.proposalId, input.proposalId),
            eq(trips.riderId, rider.id),
          ),
        ),
    );
    if (!booked) throw error;
    return booked.id;
  }
}
