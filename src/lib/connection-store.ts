import { create } from 'zustand';

type ConnectionState = {
  /** The server cannot be reached, whatever the device says of its network. */
  isOffline: boolean;
  isSocketUp: boolean;
  isInForeground: boolean;
};

export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  isSocketUp: false,
  isInForeground: true,
}));
