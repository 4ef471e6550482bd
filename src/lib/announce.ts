import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader say a message, once. The app uses no live regions on a phone: iOS ignores
 * them, and Android would say the message twice.
 */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
