import { z } from 'zod';

function canonicalName(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/**
 * Turns an alias such as US/Pacific, which Hermes refuses, into its canonical name. "EST" and
 * "-05:00" are refused: they have no daylight saving, so they would be an hour out all summer.
 */
export const timezoneShape = z.string().transform((name, context) => {
  const canonical = /\/|^UTC$|^[A-Z]ST\d[A-Z]DT$/i.test(name) ? canonicalName(name) : null;
  if (canonical) return canonical;
  context.addIssue(`"${name}" is not a timezone name such as America/Chicago`);
  return z.NEVER;
});
