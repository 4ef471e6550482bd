import { HOUR, type Notice, type NoticeType, type Trip } from '@rideshare/rules';

import { announce } from './announce';
import { useConnectionStore } from './connection-store';
import { CAN_SCHEDULE_ALERTS, postAlert, readAlertPermission } from './device-alerts';
import { createFormat } from './format';
import { hapticWarning, vibrateArrival } from './haptics';
import { i18n } from './i18n';
import { dismissNotice, markTold, useNoticeStore, wasTold } from './notice-store';
import { describeNewState, describeNotice, isStillTrue, type Wording } from './notice-text';
import type { PushChannel } from './push-channel';
import { queryClient } from './query-client';
import { riderKey, zoneKey } from './query-keys';
import { serverNow } from './server-clock';
import { type NoticeToggle, useSettings } from './settings-store';
import { loadTrip, onTripChange } from './trip-cache';
import { fetchZone } from './zone-api';

/** The other types cannot be turned off: a van that is here, or has changed, must be found. */
const TOGGLES: Partial<Record<NoticeType, NoticeToggle>> = {
  dispatched: 'dispatched',
  arriving: 'arriving',
  delayed: 'delayed',
  cancelled: 'cancelled',
  reminder: 'reminder',
};

/** What a trip's own screens do not make plain, so that the banner is needed there too. */
const SHOWN_ON_ITS_TRIP: NoticeType[] = ['reassigned', 'payment_problem'];

async function currentWording(): Promise<Wording> {
  const { timezone } = await queryClient.ensureQueryData({ queryKey: zoneKey, queryFn: fetchZone });
  return { t: i18n.t, format: createFormat({ timezone }) };
}

async function tell(notice: Notice, trip: Trip | null, wording: Wording): Promise<void> {
  const { type } = notice;
  const canAlert = (await readAlertPermission()) === 'granted';
  // The device shows the reminder that it has scheduled, whether or not the app is running.
  if (type === 'reminder' && canAlert && CAN_SCHEDULE_ALERTS) return;

  const toggle = TOGGLES[type];
  const isWanted = !toggle || useSettings.getState().notices[toggle];
  const isOnItsTrip = trip !== null && trip.id === useNoticeStore.getState().openTripId;
  const { title, body, spoken } = describeNotice(wording, type, trip);

  if (type === 'arrived') vibrateArrival();
  else if (isWanted) hapticWarning();
  if (isWanted && (!isOnItsTrip || SHOWN_ON_ITS_TRIP.includes(type))) {
    useNoticeStore.setState({ unread: { notice, trip } });
  }
  // Never both: a screen reader reads a system notification out as well.
  if (isWanted && canAlert && !useConnectionStore.getState().isInForeground) {
    await postAlert({ id: notice.id, title, body, tripId: notice.tripId });
  } else if (isWanted || isOnItsTrip) {
    // On the trip's screen the change is in view, so a screen reader says it whatever the toggle.
    announce(spoken);
  }
}

function keepBannerTrue(trip: Trip): void {
  const { unread } = useNoticeStore.getState();
  if (unread?.notice.tripId !== trip.id) return;
  if (!isStillTrue(unread.notice.type, trip)) dismissNotice();
  else useNoticeStore.setState({ unread: { ...unread, trip } });
}

/** Tells the rider of each notice and each change of a trip's state, once. Answers the way to stop. */
export function startNoticeDelivery(channel: PushChannel): () => void {
  let isStopped = false;
  let queue = Promise.resolve();
  // In order. A notice whose trip cannot be loaded stays untold, and the next poll brings it again.
  const inTurn = (work: () => Promise<void>): void => {
    queue = queue.then(work).catch(() => undefined);
  };

  const stopListening = channel.onMessage((notice) =>
    inTurn(async () => {
      if (isStopped || wasTold(notice)) return;
      const trip = notice.tripId ? await loadTrip(notice.tripId) : null;
      const wording = await currentWording();
      if (isStopped) return;
      markTold([notice]);
      if (!trip) void queryClient.invalidateQueries({ queryKey: riderKey });
      if (isStillTrue(notice.type, trip)) await tell(notice, trip, wording);
    }),
  );
  const stopFollowing = onTripChange((trip, before) => {
    keepBannerTrue(trip);
    // A trip in the offline copy may turn out to have ended days ago, which is not news.
    if (trip.state === before.state || serverNow() - Date.parse(trip.updatedAt) > HOUR) return;
    inTurn(async () => {
      const words = describeNewState(await currentWording(), trip);
      if (words && !isStopped) announce(words);
    });
  });
  channel.register();

  return () => {
    isStopped = true;
    channel.unregister();
    stopListening();
    stopFollowing();
    dismissNotice();
  };
}
