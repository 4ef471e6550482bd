import { MINUTE } from '@rideshare/rules';
import { useQuery } from '@tanstack/react-query';

import { createFormat, type Format } from '@/lib/format';
import { zoneKey } from '@/lib/query-keys';
import { useSettings } from '@/lib/settings-store';
import { fetchZone } from '@/lib/zone-api';

import { useNow } from './use-now';

/** Formats in the rider's language, the zone's timezone and the server's time. */
export function useFormat(): Format {
  const language = useSettings((settings) => settings.language);
  const { data: timezone } = useQuery({
    queryKey: zoneKey,
    queryFn: fetchZone,
    select: (zone) => zone.timezone,
    staleTime: Infinity,
    // The message that the zone failed to load is formatted too, and must not load it again.
    retryOnMount: false,
  });
  // "Today" ends at midnight, also on a screen that stays open.
  const now = useNow(MINUTE);
  return createFormat({ language, timezone, now });
}
