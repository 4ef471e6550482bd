import { useLayoutEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import type { Press } from './use-press';

/**
 * A browser paints nothing until a handler returns, and a quick tap or a key has shown no pressed
 * look by then. So the work waits for a timer, which still counts as the press for opening a popup.
 */
export function usePress(work: () => void): Press {
  const [isHeld, setIsHeld] = useState(false);
  const currentWork = useRef<(() => void) | null>(null);

  useLayoutEffect(() => {
    currentWork.current = work;
    return () => void (currentWork.current = null);
  });

  // Rendered at once, as after any event, so that the next press acts on this one's result.
  const release = (): void =>
    flushSync(() => {
      setIsHeld(false);
      currentWork.current?.();
    });

  const press = (): void => {
    setIsHeld(true);
    setTimeout(release);
  };

  return { press, isHeld };
}
