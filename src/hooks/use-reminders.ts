import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormat } from '@/lib/format';
import { syncReminders } from '@/lib/reminders';
import { useSettings } from '@/lib/settings-store';

import { useAlertPermission } from './use-alert-permission';
import { useUpcomingTrips } from './use-trips';
import { useZone } from './use-zone';

/** Reminders are scheduled on the device, so that they fire with the app closed. */
export function useReminders(): void {
  const { t } = useTranslation();
  const trips = useUpcomingTrips().data;
  const timezone = useZone().data?.timezone;
  const isAllowed = useAlertPermission().status === 'granted';
  const isWanted = useSettings((settings) => settings.notices.reminder);

  useEffect(() => {
    if (!trips || !timezone || !isAllowed) return;
    syncReminders(isWanted ? trips : [], { t, format: createFormat({ timezone }) });
  }, [trips, timezone, isAllowed, isWanted, t]);
}
