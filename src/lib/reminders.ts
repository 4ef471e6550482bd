import { REMINDER_NOTICE, type Trip } from '@rideshare/rules';

import { reportError } from './crashes';
import { CAN_SCHEDULE_ALERTS, clearAlerts, postAlert, withdrawAlertsExcept } from './device-alerts';
import { describeNotice, isStillTrue, type Wording } from './notice-text';
import { onRiderForgotten } from './rider-storage';
import { serverNow, toDeviceTime } from './server-clock';

let queue = Promise.resolve();

/** In order, so that a reminder being scheduled cannot outlive the cancellation behind it. */
function inTurn(work: () => Promise<void>): Promise<void> {
  queue = queue.then(work).catch(reportError);
  return queue;
}

onRiderForgotten(() => inTurn(clearAlerts));

function reminderId(trip: Trip): string {
  return `reminder-${trip.id}`;
}

/** Leaves the device with one reminder for each of these trips that is still to come, and no other. */
export function syncReminders(trips: Trip[], wording: Wording): void {
  if (!CAN_SCHEDULE_ALERTS) return;
  void inTurn(async () => {
    const awaited = trips.filter(
      (trip) => trip.mode === 'scheduled' && isStillTrue('reminder', trip),
    );
    await withdrawAlertsExcept(awaited.map(reminderId));
    for (const trip of awaited) {
      const due = Date.parse(trip.pickupWindowStart) - REMINDER_NOTICE;
      if (due <= serverNow()) continue;
      const { title, body } = describeNotice(wording, 'reminder', trip);
      await postAlert({ id: reminderId(trip), title, body, tripId: trip.id }, toDeviceTime(due));
    }
  });
}
