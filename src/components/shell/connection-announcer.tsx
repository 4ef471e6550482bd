import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/use-connection';
import { announce } from '@/lib/announce';

/** Every screen has the Offline banner, but the change is said once. */
export function ConnectionAnnouncer(): null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const wasOffline = useRef(false);

  useEffect(() => {
    if (wasOffline.current === isOffline) return;
    wasOffline.current = isOffline;
    announce(t(isOffline ? 'shell.wentOffline' : 'common.backOnline'));
  }, [isOffline, t]);

  return null;
}
