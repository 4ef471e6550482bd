import { SECOND } from '@rideshare/rules';
import { create } from 'zustand';

/** Smaller differences are network delay, and would make countdowns jitter. */
const TOLERANCE = SECOND / 2;

export const useServerClockStore = create(() => ({ offset: 0 }));

/** The time by the server's clock, however wrong the device's own is. */
export function serverNow(): number {
  return Date.now() + useServerClockStore.getState().offset;
}

/** What the device's clock will read at the given server time. */
export function toDeviceTime(instant: number): number {
  return instant - useServerClockStore.getState().offset;
}

export function setServerTime(instant: string): void {
  const time = Date.parse(instant);
  if (Math.abs(time - serverNow()) > TOLERANCE) {
    useServerClockStore.setState({ offset: time - Date.now() });
  }
}

/** Socket events carry no clock, but the server's cannot be behind a time that it has stamped. */
export function noteServerStamp(instant: string): void {
  if (Date.parse(instant) > serverNow()) setServerTime(instant);
}
