import { randomUUID } from 'node:crypto';

import {
  arrangementsFor,
  calculateFare,
  checkTripRequest,
  DAY,
  endsOf,
  type Fare,
  hasRamp,
  OFFER_LIFETIME,
  requestedInstant,
  type ServiceZone,
  toIso,
  type TripRequestInput,
} from '@rideshare/rules';
import { eq, lt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { readFleet } from '../fleet/read-fleet';
import { ApiError, refuseIf } from '../http/api-error';
import { oncePer } from '../once-per';
import type { RiderRow } from '../riders/tables';
import { planOffers } from './planner';
import type { PlannedOffer } from './planner/types';
import { type RequestRow, requests, type StoredOffer } from './tables';

/** A request holds a rider's exact points, so it is kept only while a retry may still need it. */
const REQUEST_LIFETIME = DAY;

/**
 * Stored requests that have yet to be read. The call for the offers follows at once and a request
 * never changes, so that call needs no query if it reaches the same process.
 */
const unread = new LRUCache<string, RequestRow>({ max: 1000, ttl: OFFER_LIFETIME });

const { placeholder } = sql;

const insertRequest = oncePer((db: Database) =>
  db
    .insert(requests)
    .values({
      id: placeholder('id'),
      riderId: placeholder('riderId'),
      input: placeholder('input'),
      needs: placeholder('needs'),
      offers: placeholder('offers'),
      createdAt: placeholder('createdAt'),
    })
    .prepare('insert_request'),
);

const requestById = oncePer((db: Database) =>
  db
    .select()
    .from(requests)
    .where(eq(requests.id, placeholder('id')))
    .prepare('request_by_id'),
);

function toStoredOffer(offer: PlannedOffer, fare: Fare, zone: ServiceZone): StoredOffer {
  const { ride, vehicle, reasons, pickupStop, dropoffStop } = offer;
  return {
    ride,
    reasons,
    vehicleId: vehicle.id,
    journey: {
      pickupStopId: pickupStop.id,
      dropoffStopId: dropoffStop.id,
      pickupStop,
      dropoffStop,
      pickupWindowStart: toIso(ride.windowStart),
      pickupWindowEnd: toIso(ride.windowEnd),
      etaDropoff: toIso(offer.etaDropoff),
      walkMetres: offer.walkMetres,
      walkMinutes: offer.walkMinutes,
      dropoffWalkMetres: offer.dropoffWalkMetres,
      dropoffWalkMinutes: offer.dropoffWalkMinutes,
      hasRamp: hasRamp(vehicle),
      fareCents: fare.totalCents,
      fare,
      chargeLateCancellation: zone.chargeLateCancellation,
    },
  };
}

/** Plans and stores a request's offers. They reserve nothing. */
export async function createRequest(
  context: Context,
  rider: RiderRow,
  input: TripRequestInput,
): Promise<RequestRow> {
  const { db, clock, service } = context;
  const now = clock.now();
  refuseIf(checkTripRequest(service.zone, rider, input, now));

  const needs = rider.accessibilityNeeds;
  const planned = planOffers(await readFleet(db, context), service, {
    ...endsOf(input),
    requestedTime: requestedInstant(input),
    acceptsEarlier: input.acceptsEarlier,
    needs,
    arrangements: arrangementsFor(needs, input),
  });
  if (!Array.isArray(planned)) throw new ApiError(planned);

  const fare = calculateFare(service.zone, rider, input, now);
  const offers = planned.map((offer) => toStoredOffer(offer, fare, service.zone));
  const request = { id: randomUUID(), riderId: rider.id, input, needs, offers, createdAt: now };
  await insertRequest(db).execute(request);
  unread.set(request.id, request);
  return request;
}

export async function readRequest(db: Database, riderId: string, id: string): Promise<RequestRow> {
  const request = unread.get(id) ?? (await requestById(db).execute({ id }))[0];
  if (request?.riderId !== riderId) throw new ApiError({ code: 'not_found' });
  unread.delete(id);
  return request;
}

export async function sweepRequests({ db, clock }: Context): Promise<void> {
  unread.purgeStale();
  await db.delete(requests).where(lt(requests.createdAt, clock.now() - REQUEST_LIFETIME));
}
