import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type SessionState = {
  token: string | null;
  /** Outlives an expired token, to tell whether the same rider has come back. */
  riderId: string | null;
  /** Kept here so that the first screen is chosen without waiting for the server. */
  hasProfile: boolean;
  wasExpired: boolean;
  wasDeleted: boolean;
  isLoaded: boolean;
};

export const SESSION_KEY = 'session';
export const NO_SESSION = {
  token: null,
  riderId: null,
  hasProfile: false,
  wasExpired: false,
  wasDeleted: false,
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ ...NO_SESSION, isLoaded: false }), {
    name: SESSION_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ token, riderId, hasProfile }) => ({ token, riderId, hasProfile }),
    onRehydrateStorage: () => () => useSessionStore.setState({ isLoaded: true }),
  }),
);

/** A late refusal of an older token must not end the session that replaced it. */
export function expireSession(refusedToken: string): void {
  if (useSessionStore.getState().token !== refusedToken) return;
  useSessionStore.setState({ token: null, wasExpired: true });
}
