import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

/** Feedback is an extra: a device that cannot give it must not fail the press. */
function play(feedback: () => Promise<void>): void {
  if (Platform.OS !== 'web') feedback().catch(() => undefined);
}

export function hapticPress(): void {
  play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}

export function hapticSuccess(): void {
  play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function hapticWarning(): void {
  play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning));
}

/** Three long pulses, unlike any other feedback, that can be felt through a pocket. */
export function vibrateArrival(): void {
  // Android alternates pause and pulse, browsers pulse and pause, and iOS takes only the pauses.
  Vibration.vibrate(
    Platform.select({
      android: [0, 500, 250, 500, 250, 500],
      ios: [0, 750, 750],
      default: [500, 250, 500, 250, 500],
    }),
  );
}
