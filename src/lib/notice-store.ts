import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Notice, Trip } from '@rideshare/rules';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onRiderForgotten, riderStorageKey } from './rider-storage';

/** Twice as many as the server lists, so that none of those is forgotten and told again. */
const MOST_REMEMBERED = 100;

type NoticeState = {
  toldIds: string[];
  /** False until this device has seen the rider's list, whose older notices are not news. */
  hasCaughtUp: boolean;
  /** Shown at the top of every screen until the rider dismisses it or it stops being true. */
  unread: { notice: Notice; trip: Trip | null } | null;
  /** The trip whose screen the rider is on. */
  openTripId: string | null;
};

const NOTHING_TOLD: NoticeState = {
  toldIds: [],
  hasCaughtUp: false,
  unread: null,
  openTripId: null,
};

export const useNoticeStore = create<NoticeState>()(
  persist(() => NOTHING_TOLD, {
    name: riderStorageKey('notices'),
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ toldIds, hasCaughtUp }) => ({ toldIds, hasCaughtUp }),
  }),
);

onRiderForgotten(() => void useNoticeStore.setState(NOTHING_TOLD));

export function wasTold(notice: Notice): boolean {
  return useNoticeStore.getState().toldIds.includes(notice.id);
}

export function markTold(notices: Notice[]): void {
  const ids = new Set([...useNoticeStore.getState().toldIds, ...notices.map(({ id }) => id)]);
  useNoticeStore.setState({ toldIds: [...ids].slice(-MOST_REMEMBERED) });
}

export function dismissNotice(): void {
  useNoticeStore.setState({ unread: null });
}

/** Opening a trip counts as reading its notice. */
export function noteOpenTrip(openTripId: string | null): void {
  useNoticeStore.setState({ openTripId });
  if (openTripId && useNoticeStore.getState().unread?.trip?.id === openTripId) dismissNotice();
}
