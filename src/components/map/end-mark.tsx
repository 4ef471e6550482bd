import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The blue dot that starts a trip and the gold ring that ends it, on maps and rails. */
export function EndMark({ isStart }: { isStart: boolean }): ReactElement {
  return (
    <View
      className={`h-4 w-4 rounded-full ${isStart ? 'bg-action' : 'border-4 border-accent bg-hero'}`}
    />
  );
}
