import type { ProfileInput, Rider } from '@rideshare/rules';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { queryClient } from '@/lib/query-client';
import { riderKey } from '@/lib/query-keys';
import { deleteRider, fetchRider, saveProfile } from '@/lib/rider-api';
import { clearDevice, noteProfile } from '@/lib/session';
import { tripKeys } from '@/lib/trip-cache';

import { useHasSession } from './use-session';

export function useRider(): UseQueryResult<Rider> {
  return useQuery({
    queryKey: riderKey,
    queryFn: async () => noteProfile(await fetchRider()),
    enabled: useHasSession(),
  });
}

async function storeRider(rider: Rider): Promise<void> {
  await queryClient.cancelQueries({ queryKey: riderKey });
  queryClient.setQueryData(riderKey, noteProfile(rider));
}

export function useSaveProfile(): UseMutationResult<Rider, ApiError, ProfileInput> {
  return useMutation({ mutationFn: saveProfile, onSuccess: storeRider });
}

/** Null removes the ID. The rest is read afresh, so as not to undo a change made elsewhere. */
async function saveParatransitId(paratransitId: string | null): Promise<Rider> {
  const { firstName, phone, accessibilityNeeds } = await fetchRider();
  return saveProfile({ firstName, phone, accessibilityNeeds, paratransitId });
}

export function useSaveParatransitId(): UseMutationResult<Rider, ApiError, string | null> {
  return useMutation({ mutationFn: saveParatransitId, onSuccess: storeRider });
}

export function useDeleteAccount(): UseMutationResult<void, ApiError, void> {
  return useMutation({
    mutationFn: deleteRider,
    onSuccess: () => clearDevice({ wasDeleted: true }),
    // The trip in the way may have been booked on another device.
    onError: () => void queryClient.invalidateQueries({ queryKey: tripKeys.upcoming }),
  });
}
