import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

// Copying a number from a phone's contacts adds directional formatting characters.
const DIRECTIONAL_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns `text` in E.164, or null if it is not one valid number that E.164 can hold in full. */
export function parsePhone(text: string, country: string): string | null {
  const phone = parsePhoneNumberFromString(text.replace(DIRECTIONAL_MARKS, '').trim(), {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

export function formatPhone(e164Phone: string): string {
  return parsePhoneNumberFromString(e164Phone)?.formatInternational() ?? e164Phone;
}
