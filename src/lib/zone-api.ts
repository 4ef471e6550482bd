import type { ServiceZone, Stop, Streets } from '@rideshare/rules';

import { api } from './api';

export async function fetchZone(): Promise<ServiceZone> {
  return (await api.get<ServiceZone>('/zone')).data;
}

export async function fetchStops(): Promise<Stop[]> {
  return (await api.get<Stop[]>('/stops')).data;
}

export async function fetchStreets(): Promise<Streets> {
  return (await api.get<Streets>('/streets')).data;
}
