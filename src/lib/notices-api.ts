import type { Notice } from '@rideshare/rules';

import { api } from './api';

/** Newest first. */
export async function fetchNotices(): Promise<Notice[]> {
  return (await api.get<Notice[]>('/notifications')).data;
}
