import { useQuery } from '@tanstack/react-query';

import { type AlertPermission, askAlertPermission, readAlertPermission } from '@/lib/device-alerts';
import { queryClient } from '@/lib/query-client';

const alertPermissionKey = ['alert-permission'] as const;

async function ask(): Promise<void> {
  queryClient.setQueryData(alertPermissionKey, await askAlertPermission());
}

/** Read again whenever the app returns to the front, since it is changed in the system's settings. */
export function useAlertPermission(): { status: AlertPermission; ask: () => Promise<void> } {
  const { data } = useQuery({
    queryKey: alertPermissionKey,
    queryFn: readAlertPermission,
    refetchOnWindowFocus: 'always',
  });
  return { status: data ?? 'unasked', ask };
}
