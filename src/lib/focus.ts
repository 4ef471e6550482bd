import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Moves the screen reader, and in a browser the keyboard too, to an element. */
export function moveFocus(
  element: HostInstance | null,
  _options?: { preventScroll: boolean },
): void {
  if (element) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}

/** A phone's screen reader moves on by itself when the control under it goes. */
export function onFocusLost(_recover: () => void): () => void {
  return () => undefined;
}
