import { type ReactNode, useState } from 'react';

import type * as Gestures from './all';
import type { DragToCloseProps } from './drag-to-close';
import type { SwipeToChooseProps } from './swipe-to-choose';

let loaded: typeof Gestures | null = null;

/** Every gesture has a button that does the same, so nothing waits for this or minds it failing. */
export function preloadGestures(): void {
  import('./all').then(
    (gestures) => (loaded = gestures),
    () => undefined,
  );
}

/** Fixed at mount: swapping later would remount the content, and lose focus and typed text. */
function useGestures(): typeof Gestures | null {
  return useState(() => loaded)[0];
}

export function DragToClose(props: DragToCloseProps): ReactNode {
  const gestures = useGestures();
  return gestures ? <gestures.DragToClose {...props} /> : props.children(null);
}

export function SwipeToChoose(props: SwipeToChooseProps): ReactNode {
  const gestures = useGestures();
  return gestures ? <gestures.SwipeToChoose {...props} /> : props.children(props.onChoose);
}
