import type { Currency } from './companyFields';
import { AUSTRALIAN_REGIONS, COUNTRIES, COUNTRY_CODES, type CountryCode } from './countries';

export interface RegionalSettings {
  country: string;
  /** Blank when it is not set. */
  region: string;
  timezone: string;
  currency: Currency;
}

export function getCountrySettings(country: CountryCode): RegionalSettings {
  const { currency, timezones } = COUNTRIES[country];
  return { country, region: '', timezone: timezones[0], currency };
}

/** An unlisted `timezone` suggests Australia. */
export function suggestRegionalSettings(timezone: string): RegionalSettings {
  const country = COUNTRY_CODES.find(code => COUNTRIES[code].timezones.includes(timezone));
  if (!country) {
    return getCountrySettings('AU');
  }
  const region = AUSTRALIAN_REGIONS.find(candidate => candidate.timezone === timezone);
  return { ...getCountrySettings(country), timezone, region: region?.code ?? '' };
}

/** Includes `currentTimezone`, because the API accepts countries and time zones that are not listed. */
export function listTimezones(country: string, currentTimezone: string): string[] {
  const countryCode = COUNTRY_CODES.find(code => code === country);
  return [...new Set([...(countryCode ? COUNTRIES[countryCode].timezones : []), currentTimezone])];
}
