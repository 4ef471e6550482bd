import type { Notice } from '@rideshare/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchNotices } from '@/lib/notices-api';
import { noticesKey } from '@/lib/query-keys';

import { useHasSession } from './use-session';

export function useNotices(): UseQueryResult<Notice[]> {
  return useQuery({ queryKey: noticesKey, queryFn: fetchNotices, enabled: useHasSession() });
}
