import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Converts a number typed in local or international form to E.164. Returns null when it is not a possible number. */
export function parsePhone(text: string, countryCode: string): string | null {
  const phone = parsePhoneNumberFromString(
    text,
    isSupportedCountry(countryCode) ? countryCode : undefined,
  );
  return phone?.isPossible() ? phone.number : null;
}

/** Formats an E.164 number in national form when it belongs to `countryCode`, else in international form. */
export function formatPhone(e164: string, countryCode: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) {
    return e164;
  }
  const nationalForm = phone.formatNational();
  return parsePhone(nationalForm, countryCode) === e164
    ? nationalForm
    : phone.formatInternational();
}

export function getPhoneSuffix(e164: string): string {
  return e164.slice(-4);
}
