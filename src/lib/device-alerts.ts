import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type AlertPermission = 'unasked' | 'granted' | 'denied';
export type DeviceAlert = { id: string; title: string; body: string; tripId: string | null };

const CHANNEL = 'rides';

export const CAN_SCHEDULE_ALERTS: boolean = true;

function toPermission({ status }: { status: string }): AlertPermission {
  return status === 'granted' || status === 'denied' ? status : 'unasked';
}

export async function readAlertPermission(): Promise<AlertPermission> {
  const answer = await Notifications.getPermissionsAsync();
  // Android reports a permission that it has never asked for as denied.
  return !answer.granted && answer.canAskAgain ? 'unasked' : toPermission(answer);
}

export async function askAlertPermission(): Promise<AlertPermission> {
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** Answers the way to stop listening. Android asks for no permission until a channel exists. */
export function startDeviceAlerts(
  channelName: string,
  onOpen: (tripId: string | null) => void,
): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    void Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const open = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const tripId = response.notification.request.content.data?.tripId;
    onOpen(typeof tripId === 'string' ? tripId : null);
  };
  // The press that started the app came before anything listened.
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

/** Shows it now, or at `at` by the device's clock. An alert with the same id is replaced. */
export async function postAlert(alert: DeviceAlert, at?: number): Promise<void> {
  const { id, title, body, tripId } = alert;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { tripId } },
    trigger:
      at === undefined
        ? { channelId: CHANNEL }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
  });
}

export async function withdrawAlertsExcept(keptIds: string[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (keptIds.includes(identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

export async function clearAlerts(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
