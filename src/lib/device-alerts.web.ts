import type { AlertPermission, DeviceAlert } from './device-alerts';

/** A closed page runs nothing, so a browser gets its reminders from the server while it is open. */
export const CAN_SCHEDULE_ALERTS = false;

const shown = new Set<Notification>();
let openAlert: ((tripId: string | null) => void) | null = null;

export async function readAlertPermission(): Promise<AlertPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export async function askAlertPermission(): Promise<AlertPermission> {
  if ('Notification' in window) await Notification.requestPermission();
  return readAlertPermission();
}

export function startDeviceAlerts(
  _channelName: string,
  onOpen: (tripId: string | null) => void,
): () => void {
  openAlert = onOpen;
  return () => {
    openAlert = null;
  };
}

export async function postAlert({ id, title, body, tripId }: DeviceAlert): Promise<void> {
  const alert = new Notification(title, { body, tag: id });
  alert.onclick = () => {
    window.focus();
    openAlert?.(tripId);
  };
  shown.add(alert);
}

export async function withdrawAlertsExcept(): Promise<void> {}

export async function clearAlerts(): Promise<void> {
  for (const alert of shown) alert.close();
  shown.clear();
}
