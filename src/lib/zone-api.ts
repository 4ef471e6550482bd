import type { ServiceZone, Stop, Streets, ZonePolygon } from '@rideshare/rules';

import { api } from './api';

/** A city limit can weigh megabytes, so the app starts with its outline. */
export async function fetchZone(): Promise<ServiceZone> {
  return (await api.get<ServiceZone>('/zone', { params: { polygon: 'outline' } })).data;
}

export async function fetchExactPolygon(): Promise<ZonePolygon> {
  return (await api.get<ServiceZone>('/zone')).data.polygon;
}

export async function fetchStops(): Promise<Stop[]> {
  return (await api.get<Stop[]>('/stops')).data;
}

export async function fetchStreets(): Promise<Streets> {
  return (await api.get<Streets>('/streets')).data;
}
