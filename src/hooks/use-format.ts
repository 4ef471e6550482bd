import { MINUTE } from '@rideshare/rules';

import { createFormat, type Format } from '@/lib/format';
import { useSettings } from '@/lib/settings-store';

import { useNow } from './use-now';
import { useZone } from './use-zone';

/** Formats in the rider's language, the zone's timezone and the server's time. */
export function useFormat(): Format {
  const language = useSettings((settings) => settings.language);
  const timezone = useZone().data?.timezone;
  // "Today" ends at midnight, also on a screen that stays open.
  const now = useNow(MINUTE);
  return createFormat({ language, timezone, now });
}
