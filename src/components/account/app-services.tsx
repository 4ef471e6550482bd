import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';

import { useReminders } from '@/hooks/use-reminders';
import { useRider } from '@/hooks/use-rider';
import { startConnectionMonitor } from '@/lib/connection-monitor';
import { startCrashReports } from '@/lib/crashes';
import { startDeviceAlerts } from '@/lib/device-alerts';
import { i18n } from '@/lib/i18n';
import { startLiveUpdates } from '@/lib/live-updates';
import { localPushChannel } from '@/lib/local-push-channel';
import { startNoticeDelivery } from '@/lib/notice-delivery';
import { noteOpenTrip } from '@/lib/notice-store';
import { startOfflineCache } from '@/lib/offline-cache';
import { prepareOfflineStart } from '@/lib/offline-start';
import { followOtherTabs } from '@/lib/other-tabs';
import { useSessionStore } from '@/lib/session-store';

import { noticeDestination } from './notice-destination';

// On import, so that a crash during the first render is reported too.
startCrashReports();

/** The work that goes on behind every screen. It draws nothing. */
export function AppServices(): ReactElement | null {
  const pathname = usePathname();
  const riderId = useSessionStore((session) => session.token && session.riderId);
  // A browser's popup is a second copy of the app, which only hands its result to the first.
  const isPopup = Platform.OS === 'web' && pathname === '/callback';

  useEffect(() => (isPopup ? undefined : startConnectionMonitor()), [isPopup]);
  useEffect(() => (isPopup ? undefined : followOtherTabs()), [isPopup]);
  useEffect(() => noteOpenTrip(/^\/ride\/([^/]+)/.exec(pathname)?.[1] ?? null), [pathname]);

  return riderId && !isPopup ? <RiderServices riderId={riderId} /> : null;
}

function RiderServices({ riderId }: { riderId: string }): null {
  // Always loaded, so that the offline copy has it and an ended session is found out at once.
  useRider();
  useReminders();
  // Only once signed in, so that it takes nothing from a first visit.
  useEffect(prepareOfflineStart, []);

  useEffect(() => {
    const stops = [
      startOfflineCache(riderId),
      startNoticeDelivery(localPushChannel),
      startLiveUpdates(),
      startDeviceAlerts(i18n.t('notices.channel'), (tripId) =>
        router.navigate(noticeDestination(tripId)),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [riderId]);

  return null;
}
