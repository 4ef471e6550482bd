import { MINUTE } from '@rideshare/rules';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { createFormat, type Format } from '@/lib/format';
import { zoneKey } from '@/lib/query-keys';
import { useSettings } from '@/lib/settings-store';
import { fetchZone } from '@/lib/zone-api';

import { useNow } from './use-now';

export const FormatContext = createContext(createFormat());

/** Formats in the rider's language, the zone's timezone and the server's time. */
export function useFormat(): Format {
  return use(FormatContext);
}

/** The context's value. It is made once for the app, since it holds a query and a timer. */
export function useCurrentFormat(): Format {
  const language = useSettings((settings) => settings.language);
  const { data: timezone } = useQuery({
    queryKey: zoneKey,
    queryFn: fetchZone,
    select: (zone) => zone.timezone,
    staleTime: Infinity,
  });
  // "Today" ends at midnight, also on a screen that stays open.
  const now = useNow(MINUTE);
  return createFormat({ language, timezone, now });
}
