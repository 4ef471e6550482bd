import { bookingHorizon, isOpenAt, MINUTE, type OfferReason, type Refusal } from '@rideshare/rules';

import type { Service } from '../../service/service';
import { candidatesFor, idealFor, LONGEST_WAIT, type Quote } from './candidates';
import { type Candidate, confirmedFirst, couldBeShortlisted, shortlist } from './shortlist';
import { chooseStops, type StopPair } from './stops';
import { CAREFUL, timelineOf } from './timeline';
import type { Ask, Fleet, PlannedOffer } from './types';

/** A scheduled window that opens this much after the time asked for is no longer that time. */
const NOT_AS_ASKED = 5 * MINUTE;

/** The fleet is searched for a further stop only where the walk could pay off. */
function offersBetween(quote: Quote, pairs: readonly StopPair[]): PlannedOffer[] {
  const candidates: Candidate[] = [];
  for (const pair of pairs) {
    const ideal = idealFor(quote, pair);
    if (couldBeShortlisted(ideal, candidates)) candidates.push(...candidatesFor(quote, ideal));
  }
  return shortlist(candidates);
}

function offersFor(quote: Quote): PlannedOffer[] {
  const { confirmed, usable } = quote.stops;
  return confirmedFirst(offersBetween(quote, confirmed), offersBetween(quote, usable));
}

/** The offer whose window opens nearest before a time, with the notice that the service asks. */
function offerBefore(quote: Quote, time: number): PlannedOffer | undefined {
  const { earliest } = bookingHorizon(quote.service.zone, quote.fleet.now);
  for (let lead = NOT_AS_ASKED; lead <= LONGEST_WAIT.scheduled; lead += NOT_AS_ASKED) {
    const requestedTime = time - lead;
    if (requestedTime < earliest) break;
    const offers = offersFor({ ...quote, ask: { ...quote.ask, requestedTime } });
    const offer = offers.find(({ ride }) => ride.windowStart < time);
    if (offer) return offer;
  }
  return undefined;
}

/** Where the time asked for is taken, the rider may rather go before it than after. */
function offersAround(quote: Quote, time: number): PlannedOffer[] {
  const offers = offersFor(quote);
  if (offers.some(({ ride }) => ride.windowStart < time + NOT_AS_ASKED)) return offers;
  const earlier = offerBefore(quote, time);
  if (!earlier) return offers;
  const later = offers
    .filter(({ reasons }, index) => index === 0 || reasons.includes('least_walking'))
    .slice(0, 2)
    .map((offer) => labelled(offer, 'later_window'));
  return [...later, labelled(earlier, 'earlier_window')];
}

function labelled(offer: PlannedOffer, reason: OfferReason): PlannedOffer {
  return { ...offer, reasons: [reason] };
}

/** Reading the zone's clock is slow, and a quote asks about the same few minutes many times. */
function openingHoursOf({ zone }: Service): (instant: number) => boolean {
  const answers = new Map<number, boolean>();
  return (instant) => {
    const isOpen = answers.get(instant) ?? isOpenAt(zone, instant);
    answers.set(instant, isOpen);
    return isOpen;
  };
}

/** One to three promises that the fleet could keep. Nothing is reserved. */
export function planOffers(fleet: Fleet, service: Service, ask: Ask): PlannedOffer[] | Refusal {
  const stops = chooseStops(service, ask);
  if ('code' in stops) return stops;
  const timelines = fleet.runs
    .map((run) => timelineOf(fleet, run, CAREFUL))
    .filter(({ isReporting }) => isReporting || ask.requestedTime !== null);
  const quote = { fleet, service, ask, stops, timelines, isOpen: openingHoursOf(service) };
  const offers =
    ask.requestedTime !== null && ask.acceptsEarlier
      ? offersAround(quote, ask.requestedTime)
      : offersFor(quote);
  return offers.length > 0 ? offers : { code: 'no_vehicle' };
}
