import { useConnectionStore } from '@/lib/connection-store';

export function useIsOffline(): boolean {
  return useConnectionStore((connection) => connection.isOffline);
}

export function useIsSocketUp(): boolean {
  return useConnectionStore((connection) => connection.isSocketUp);
}

export function useIsInForeground(): boolean {
  return useConnectionStore((connection) => connection.isInForeground);
}
