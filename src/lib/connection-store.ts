import { create } from 'zustand';

type ConnectionState = {
  /** The server cannot be reached, whatever the device says of its network. */
  isOffline: boolean;
  isSocketUp: boolean;
  isInForeground: boolean;
  /** The device's own copy has not been read since the app started. */
  isAwaitingCopy: boolean;
};

export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  isSocketUp: false,
  isInForeground: true,
  isAwaitingCopy: true,
}));
