import {
  availableOptions,
  checkPickupTime,
  checkTripEnds,
  checkTripLimit,
  dateShape,
  instantAt,
  MAX_END_LABEL,
  type Party,
  type Refusal,
  type Rider,
  type ServiceZone,
  toIso,
  type TripEnd,
  type TripMode,
  type TripRequestInput,
} from '@rideshare/rules';

import type { Draft } from './draft-store';

/** A refusal that the server would give, or a gap that keeps the request from being sent at all. */
export type DraftProblem =
  Refusal | { code: 'no_origin' | 'no_destination' | 'no_time' | 'skipped_time' };

export type DraftReview = {
  /** Without the options that the rider may not use now. */
  party: Party;
  problems: Record<'ends' | 'when' | 'limit', DraftProblem | null>;
  /** Null while there is a problem. */
  request: TripRequestInput | null;
};

export type DraftContext = {
  zone: ServiceZone;
  rider: Rider;
  activeModes: TripMode[];
  now: number;
};

function checkEnds({ origin, destination }: Draft, zone: ServiceZone): DraftProblem | null {
  const refusal = checkTripEnds(zone.polygon, origin, destination);
  const isGuess = zone.isOutline && refusal?.code === 'outside_zone';
  if (refusal && !isGuess) return refusal;
  if (!destination) return { code: 'no_destination' };
  return origin ? null : { code: 'no_origin' };
}

function readPickup(
  { mode, date, time }: Draft,
  { zone, now }: DraftContext,
): { instant: number | null; problem: DraftProblem | null } {
  if (mode === 'now') return { instant: null, problem: checkPickupTime(zone, null, now) };
  // A year that is still being typed, such as 0020, is not a date yet.
  const isWhole = dateShape.safeParse(date).success && date >= '2000' && time !== '';
  if (!isWhole) return { instant: null, problem: { code: 'no_time' } };
  const instant = instantAt({ date, time }, zone.timezone);
  if (instant === null) return { instant, problem: { code: 'skipped_time' } };
  return { instant, problem: checkPickupTime(zone, instant, now) };
}

function labelOf(end: TripEnd): string | null {
  return end.label?.slice(0, MAX_END_LABEL) ?? null;
}

/** Runs the server's own rules on a draft, so that the rider hears of a problem at once. */
export function reviewDraft(draft: Draft, context: DraftContext): DraftReview {
  const { zone, rider, activeModes, now } = context;
  const { origin, destination, mode, passengers } = draft;
  const enhancedOptions = availableOptions(rider, zone, now).filter((option) =>
    draft.enhancedOptions.includes(option),
  );
  const party = { passengers, enhancedOptions };
  const pickup = readPickup(draft, context);
  const problems = {
    ends: checkEnds(draft, zone),
    when: pickup.problem,
    limit: checkTripLimit(activeModes, mode),
  };
  if (!origin || !destination || Object.values(problems).some(Boolean)) {
    return { party, problems, request: null };
  }
  const request = {
    ...party,
    originLat: origin.lat,
    originLon: origin.lon,
    originLabel: labelOf(origin),
    destLat: destination.lat,
    destLon: destination.lon,
    destLabel: labelOf(destination),
    mode,
    requestedTime: pickup.instant === null ? null : toIso(pickup.instant),
    acceptsEarlier: true,
  };
  return { party, problems, request };
}
