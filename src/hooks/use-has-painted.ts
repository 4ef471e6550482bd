import { useDeferredValue } from 'react';
import { Platform } from 'react-native';

/**
 * False for a component's first paint in a browser, where rendering holds up the answer to a press.
 * What waits for it is then rendered in short slices. A phone's transition hides that time already.
 */
export function useHasPainted(): boolean {
  return useDeferredValue(true, Platform.OS !== 'web');
}
