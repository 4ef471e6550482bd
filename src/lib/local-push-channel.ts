import { MINUTE, type Notice, type Trip } from '@rideshare/rules';
import { QueryObserver } from '@tanstack/react-query';

import { useConnectionStore } from './connection-store';
import { liveSocket } from './live-socket';
import { markTold, useNoticeStore, wasTold } from './notice-store';
import { fetchNotices } from './notices-api';
import { createPushChannel, type NoticeListener } from './push-channel';
import { queryClient } from './query-client';
import { noticesKey } from './query-keys';
import { onTripChange } from './trip-cache';

const NEWSWORTHY = ['state', 'vehicleId', 'arrivedAt', 'pickupWindowEnd', 'paymentState'] as const;

function isNewsworthy(trip: Trip, before: Trip): boolean {
  return NEWSWORTHY.some((field) => trip[field] !== before[field]);
}

/** `listed` is newest first. Of three delays missed in a tunnel, only the last is worth hearing. */
function emitMissed(listed: Notice[], emit: NoticeListener): void {
  if (!useNoticeStore.getState().hasCaughtUp) {
    markTold([...listed].reverse());
    useNoticeStore.setState({ hasCaughtUp: true });
    return;
  }
  const isLatestOfItsKind = (notice: Notice): boolean =>
    notice === listed.find(({ tripId, type }) => tripId === notice.tripId && type === notice.type);
  listed
    .filter((notice) => !wasTold(notice) && isLatestOfItsKind(notice))
    .reverse()
    .forEach((notice) => emit(notice));
}

/** Turns socket events and polling into notices, so it works only while the app is running. */
export const localPushChannel = createPushChannel((emit) => {
  const observer = new QueryObserver(queryClient, { queryKey: noticesKey, queryFn: fetchNotices });
  const stopObserving = observer.subscribe(({ data, isFetching }) => {
    if (data && !isFetching) emitMissed(data, emit);
  });
  const poll = setInterval(() => {
    if (!useConnectionStore.getState().isSocketUp) void observer.refetch();
  }, MINUTE);
  // A change found by polling has no event to go with it.
  const stopFollowing = onTripChange((trip, before) => {
    if (isNewsworthy(trip, before)) void observer.refetch();
  });
  const receive = (notice: Notice): void => {
    emit(notice);
    queryClient.setQueryData<Notice[]>(
      noticesKey,
      (listed) => listed && [notice, ...listed.filter(({ id }) => id !== notice.id)],
    );
  };
  liveSocket.on('notice', receive);

  return () => {
    stopObserving();
    clearInterval(poll);
    stopFollowing();
    liveSocket.off('notice', receive);
  };
});
