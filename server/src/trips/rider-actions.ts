import { type CancelInput, cancellationTerms, isWaiting, type RatingInput } from '@rideshare/rules';

import type { Context } from '../context';
import { editFleet } from '../fleet/edit-fleet';
import { ApiError } from '../http/api-error';
import { changeTrip } from './change-trip';
import { ownTrip, readTrip } from './find';
import { viewTrip } from './view';

/** Cancelling a cancelled trip changes nothing, so a call whose answer was lost can be repeated. */
export function cancelTrip(
  context: Context,
  riderId: string,
  tripId: string,
  { acceptedChargeCents = Infinity }: CancelInput,
): Promise<void> {
  // The cost is that of the moment of asking, however long the call then queues.
  const askedAt = context.clock.now();
  return editFleet(context, async (edit) => {
    const trip = await readTrip(edit.tx, ownTrip(riderId, tripId));
    if (trip.state === 'cancelled') return;
    if (!isWaiting(trip.state)) throw new ApiError({ code: 'invalid_state' });

    const shown = await viewTrip(edit.tx, context, ownTrip(riderId, tripId));
    const { isLate, chargeCents } = cancellationTerms(shown, askedAt);
    if (chargeCents > acceptedChargeCents) {
      throw new ApiError({ code: 'cancel_cost_changed', chargeCents });
    }
    await changeTrip(edit, trip, {
      state: 'cancelled',
      endedAt: askedAt,
      cancelledBy: 'rider',
      cancelReason: isLate ? 'rider_late' : 'rider',
    });
  });
}

/** A completed trip is rated once. The same rating sent again changes nothing. */
export function rateTrip(
  context: Context,
  riderId: string,
  tripId: string,
  input: RatingInput,
): Promise<void> {
  const { rating } = input;
  const comment = input.comment || null;
  return editFleet(context, async (edit) => {
    const trip = await readTrip(edit.tx, ownTrip(riderId, tripId));
    if (trip.rating === rating && trip.comment === comment) return;
    if (trip.state !== 'completed' || trip.rating !== null) {
      throw new ApiError({ code: 'invalid_state' });
    }
    await changeTrip(edit, trip, { rating, comment });
  });
}
