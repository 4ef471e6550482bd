import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { signOut } from '@/lib/session';
import { useSessionStore } from '@/lib/session-store';

export type SessionStatus = 'loading' | 'signed_out' | 'needs_profile' | 'signed_in';

export function useSession(): { status: SessionStatus; wasExpired: boolean; wasDeleted: boolean } {
  const status = useSessionStore(({ isLoaded, token, hasProfile }): SessionStatus => {
    if (!isLoaded) return 'loading';
    if (!token) return 'signed_out';
    return hasProfile ? 'signed_in' : 'needs_profile';
  });
  const wasExpired = useSessionStore((session) => session.wasExpired);
  const wasDeleted = useSessionStore((session) => session.wasDeleted);
  return { status, wasExpired, wasDeleted };
}

export function useHasSession(): boolean {
  return useSessionStore((session) => session.token !== null);
}

export function useSignOut(): UseMutationResult<void, ApiError, void> {
  return useMutation({ mutationFn: signOut });
}
