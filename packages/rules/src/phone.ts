import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The E.164 form of a number as people type it; one with no country code is taken as US. */
export function normalisePhone(typed: string): string | null {
  const parsed = parsePhoneNumberFromString(typed, { defaultCountry: 'US', extract: false });
  return parsed?.isPossible() ? parsed.number : null;
}

export function displayPhone(e164: string): string {
  const parsed = parsePhoneNumberFromString(e164);
  if (!parsed) return e164;
  return parsed.countryCallingCode === '1' ? parsed.formatNational() : parsed.formatInternational();
}
