import { useConnectionStore } from '@/lib/connection-store';

import { useHasSession } from './use-session';

export function useIsOffline(): boolean {
  return useConnectionStore((connection) => connection.isOffline);
}

/** A call fails at once without a connection, sooner than the device's copy can stand in for it. */
export function useIsAwaitingCopy(): boolean {
  const isAwaitingCopy = useConnectionStore((connection) => connection.isAwaitingCopy);
  return useHasSession() && isAwaitingCopy;
}

export function useIsSocketUp(): boolean {
  return useConnectionStore((connection) => connection.isSocketUp);
}

export function useIsInForeground(): boolean {
  return useConnectionStore((connection) => connection.isInForeground);
}
