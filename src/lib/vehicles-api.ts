import type { Vehicle } from '@rideshare/rules';

import { api } from './api';

export async function fetchVehicles(): Promise<Vehicle[]> {
  return (await api.get<Vehicle[]>('/vehicles')).data;
}
