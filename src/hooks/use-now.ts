import { SECOND } from '@rideshare/rules';
import { useEffect, useState } from 'react';

import { serverNow, useServerClockStore } from '@/lib/server-clock';

import { useIsInForeground } from './use-connection';

/** The server's time, renewed every `interval` ms and whenever the clock is corrected. */
export function useNow(interval: number): number {
  const [now, setNow] = useState(serverNow);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground) return;
    const tick = (): void => setNow(serverNow());
    // After time in the background. Just after mounting it would only draw everything twice.
    const catchUp = setTimeout(() => {
      const time = serverNow();
      setNow((shown) => (Math.abs(time - shown) < SECOND ? shown : time));
    });
    const timer = setInterval(tick, interval);
    const unsubscribe = useServerClockStore.subscribe(tick);
    return () => {
      clearTimeout(catchUp);
      clearInterval(timer);
      unsubscribe();
    };
  }, [interval, isInForeground]);

  return now;
}
