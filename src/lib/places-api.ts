import type { PlaceInput, SavedPlace } from '@rideshare/rules';

import { api } from './api';

export async function fetchPlaces(): Promise<SavedPlace[]> {
  return (await api.get<SavedPlace[]>('/places')).data;
}

export async function addPlace(place: PlaceInput): Promise<SavedPlace> {
  return (await api.post<SavedPlace>('/places', place)).data;
}

export async function renamePlace(place: Pick<SavedPlace, 'id' | 'label'>): Promise<SavedPlace> {
  return (await api.patch<SavedPlace>(`/places/${place.id}`, { label: place.label })).data;
}

export async function deletePlace(id: string): Promise<void> {
  await api.delete(`/places/${id}`);
}
