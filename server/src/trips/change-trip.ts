import type { NoticeType } from '@rideshare/rules';

import { type FleetEdit, replaceRuns, runOf } from '../fleet/edit-fleet';
import { sendNotice } from '../notices/notices';
import { withArrival, withBoarding, withoutRide } from '../offers/planner';
import type { Run } from '../offers/planner/types';
import { settlePayment } from '../payments/holds';
import { touchTrip } from './publish';
import type { TripRow } from './tables';

export type TripChange = Partial<TripRow>;

function settlementOf(trip: TripRow): 'capture' | 'void' | null {
  if (trip.state === 'completed' || trip.state === 'no_show') return 'capture';
  if (trip.state !== 'cancelled') return null;
  const isLate = trip.cancelledBy === 'rider' && trip.cancelReason === 'rider_late';
  return isLate && trip.sold.chargeLateCancellation ? 'capture' : 'void';
}

/** Each notice that a change calls for, with the occasion for which it is sent only once. */
function noticesFor(before: TripRow, after: TripRow): [NoticeType, string][] {
  const became = (test: (trip: TripRow) => boolean): boolean => test(after) && !test(before);
  const withVehicle = `${after.id} ${after.vehicle.id}`;
  const isReassigned = before.dispatchedAt !== null && before.vehicle.id !== after.vehicle.id;
  const isHere = after.state === 'arriving' && after.arrivedAt !== null;
  const rules: [boolean, NoticeType, string][] = [
    [before.remindAt !== null && after.remindAt === null, 'reminder', after.id],
    [became((trip) => trip.isDelayed), 'delayed', after.id],
    [before.state === 'booked' && after.state === 'dispatched', 'dispatched', after.id],
    [isReassigned, 'reassigned', `${after.id} ${after.version}`],
    [became((trip) => trip.state === 'arriving' && !trip.arrivedAt), 'arriving', withVehicle],
    [isHere && (isReassigned || before.arrivedAt === null), 'arrived', withVehicle],
    [became((trip) => trip.state === 'cancelled'), 'cancelled', after.id],
  ];
  return rules.filter(([applies]) => applies).map(([, type, occasion]) => [type, occasion]);
}

function runAfter(run: Run, before: TripRow, after: TripRow): Run {
  if (after.endedAt !== null) return before.endedAt === null ? withoutRide(run, after.id) : run;
  if (after.boardedAt !== null && before.boardedAt === null) {
    return withBoarding(run, after.ride, after.boardedAt);
  }
  if (after.arrivedAt !== null) {
    return withArrival(run, after.id, after.arrivedAt);
  }
  return run;
}

/** The one place where a trip changes state. Its run, payment work and notices commit with it. */
export async function changeTrip(
  edit: FleetEdit,
  before: TripRow,
  change: TripChange,
): Promise<TripRow> {
  const { tx, context } = edit;
  if (Object.keys(change).length === 0) return before;
  const after = await touchTrip(tx, context, before.id, change);
  if (!after) return before;

  const run = runOf(edit, after.vehicle.id);
  if (run) replaceRuns(edit, [runAfter(run, before, after)]);

  const settlement = settlementOf(after);
  if (after.paymentId && settlement && settlement !== settlementOf(before)) {
    await settlePayment(tx, context, after.paymentId, settlement);
  }
  for (const [type, occasion] of noticesFor(before, after)) {
    await sendNotice(tx, context, { riderId: after.riderId, tripId: after.id, type, occasion });
  }
  return after;
}
