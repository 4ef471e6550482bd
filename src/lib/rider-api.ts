import type { ProfileInput, Rider } from '@rideshare/rules';

import { api } from './api';

/** `token` is for a session that has not been stored yet. */
export async function fetchRider(token?: string): Promise<Rider> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return (await api.get<Rider>('/riders/me', { headers })).data;
}

export async function saveProfile(profile: ProfileInput): Promise<Rider> {
  return (await api.put<Rider>('/riders/me', profile)).data;
}

export async function deleteRider(): Promise<void> {
  await api.delete('/riders/me');
}
