import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/use-connection';

/** The `disabledReason` of a button that changes something on the server. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation();
  return useIsOffline() ? t('common.offlineReason') : null;
}
