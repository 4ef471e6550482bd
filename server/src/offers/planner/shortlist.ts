import { MINUTE, type OfferReason } from '@rideshare/rules';
import { least } from 'd3-array';

import type { PlannedOffer } from './types';
import { wastesRamp } from './vehicles';

export type Candidate = { offer: PlannedOffer; cost: number };

/** What a rider compares offers by. */
type Merits = Pick<PlannedOffer, 'ride' | 'etaDropoff' | 'walkMetres' | 'dropoffWalkMetres'>;

const MOST_OFFERS = 3;
/** How much dearer for the fleet and its other riders a second or third offer may be. */
const COST_OF_CHOICE = { usual: 8 * MINUTE, takingRamp: 3 * MINUTE };

type Measure = {
  reason: OfferReason;
  of: (offer: Merits) => number;
  /** The least gain that makes another offer worth reading. */
  worthwhile: number;
};

const WALKING: Measure = {
  reason: 'least_walking',
  of: (offer) => offer.walkMetres + offer.dropoffWalkMetres,
  worthwhile: 100,
};
const MEASURES: readonly Measure[] = [
  { reason: 'soonest', of: (offer) => offer.ride.windowStart, worthwhile: 2 * MINUTE },
  WALKING,
  { reason: 'earliest_arrival', of: (offer) => offer.etaDropoff, worthwhile: 2 * MINUTE },
];

function clearlyBeats(offer: Merits, other: Merits, measure: Measure): boolean {
  return measure.of(offer) <= measure.of(other) - measure.worthwhile;
}

function isBetterSomehow(offer: PlannedOffer, other: PlannedOffer): boolean {
  return MEASURES.some((measure) => measure.of(offer) < measure.of(other));
}

function reasonsFor(offer: PlannedOffer, offers: readonly PlannedOffer[]): OfferReason[] {
  return MEASURES.filter(({ of }) => offers.every((other) => of(offer) <= of(other))).map(
    ({ reason }) => reason,
  );
}

/** The cheapest candidate at the nearest stop. */
function leaderOf(candidates: readonly Candidate[]): Candidate | undefined {
  return least(candidates, (a, b) => WALKING.of(a.offer) - WALKING.of(b.offer) || a.cost - b.cost);
}

/** Whether an offer this good could be shortlisted beside the candidates found so far. */
export function couldBeShortlisted(merits: Merits, candidates: readonly Candidate[]): boolean {
  const leader = leaderOf(candidates)?.offer;
  if (!leader || WALKING.of(merits) <= WALKING.of(leader)) return true;
  return MEASURES.some((measure) => clearlyBeats(merits, leader, measure));
}

function isAffordable({ offer, cost }: Candidate, leader: Candidate): boolean {
  const takesRamp = offer.vehicle !== leader.offer.vehicle && wastesRamp(offer.vehicle, offer.ride);
  return cost <= leader.cost + COST_OF_CHOICE[takesRamp ? 'takingRamp' : 'usual'];
}

/** The leading candidate, and those that trade one thing for another. */
export function shortlist(candidates: readonly Candidate[]): PlannedOffer[] {
  const first = leaderOf(candidates);
  if (!first) return [];
  const affordable = candidates
    .filter((candidate) => isAffordable(candidate, first))
    .sort((a, b) => a.cost - b.cost);

  const offers = [first.offer];
  for (const { offer } of affordable) {
    const addsSomething = MEASURES.some((measure) =>
      offers.every((other) => clearlyBeats(offer, other, measure)),
    );
    const together = [...offers, offer];
    const spoilsNone = offers.every(
      (other) => isBetterSomehow(other, offer) && reasonsFor(other, together).length > 0,
    );
    if (addsSomething && spoilsNone) offers.push(offer);
    if (offers.length === MOST_OFFERS) break;
  }
  return offers
    .map((offer) => ({ ...offer, reasons: reasonsFor(offer, offers) }))
    .sort((a, b) => a.ride.windowStart - b.ride.windowStart || a.etaDropoff - b.etaDropoff);
}

/** Confirmed step-free stops come first, but a rider may rather chance a much nearer one. */
export function confirmedFirst(
  confirmed: readonly PlannedOffer[],
  anyUsable: readonly PlannedOffer[],
): PlannedOffer[] {
  const isNearest = (offer: PlannedOffer): boolean => offer.reasons.includes(WALKING.reason);
  const [sure, nearest] = [confirmed.find(isNearest), anyUsable.find(isNearest)];
  if (!sure) return [...anyUsable];
  if (!nearest || !clearlyBeats(nearest, sure, WALKING)) return [...confirmed];
  const both = [sure, nearest];
  return [
    { ...sure, reasons: ['step_free', ...reasonsFor(sure, both)] },
    { ...nearest, reasons: reasonsFor(nearest, both) },
  ];
}
