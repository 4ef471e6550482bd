import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The E.164 form of a number as people type it; one with no country code is taken as US. */
export function normalisePhone(typed: string): string | null {
  // A number copied from a phone's contacts comes wrapped in invisible direction marks.
  const visible = typed.replace(/\p{Format}/gu, '').trim();
  const parsed = parsePhoneNumberFromString(visible, { defaultCountry: 'US', extract: false });
  return parsed?.isPossible() ? parsed.number : null;
}

export function displayPhone(e164: string): string {
  const parsed = parsePhoneNumberFromString(e164);
  if (!parsed) return e164;
  return parsed.countryCallingCode === '1' ? parsed.formatNational() : parsed.formatInternational();
}
