import type { PlaceInput, SavedPlace } from '@rideshare/rules';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { addPlace, deletePlace, fetchPlaces, renamePlace } from '@/lib/places-api';
import { refreshAfterChange } from '@/lib/query-client';
import { placesKey } from '@/lib/query-keys';

import { useHasSession } from './use-session';

export function usePlaces(): UseQueryResult<SavedPlace[]> {
  return useQuery({ queryKey: placesKey, queryFn: fetchPlaces, enabled: useHasSession() });
}

export function useAddPlace(): UseMutationResult<SavedPlace, ApiError, PlaceInput> {
  return useMutation({ mutationFn: addPlace, ...refreshAfterChange(placesKey) });
}

export function useRenamePlace(): UseMutationResult<
  SavedPlace,
  ApiError,
  Pick<SavedPlace, 'id' | 'label'>
> {
  return useMutation({ mutationFn: renamePlace, ...refreshAfterChange(placesKey) });
}

export function useDeletePlace(): UseMutationResult<void, ApiError, string> {
  return useMutation({ mutationFn: deletePlace, ...refreshAfterChange(placesKey) });
}
