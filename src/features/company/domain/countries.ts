import type { Currency } from './companyFields';

interface Country {
  currency: Currency;
  /** IANA names. The first is the default. */
  timezones: [string, ...string[]];
}

/** Countries whose currency the server accepts, by ISO 3166-1 code. Hermes cannot list time zones. */
export const COUNTRIES = {
  AU: {
    currency: 'AUD',
    timezones: [
      'Australia/Sydney',
      'Australia/Melbourne',
      'Australia/Brisbane',
      'Australia/Perth',
      'Australia/Adelaide',
      'Australia/Hobart',
      'Australia/Darwin',
      'Australia/Broken_Hill',
    ],
  },
  NZ: { currency: 'NZD', timezones: ['Pacific/Auckland', 'Pacific/Chatham'] },
  AT: { currency: 'EUR', timezones: ['Europe/Vienna'] },
  BE: { currency: 'EUR', timezones: ['Europe/Brussels'] },
  BR: { currency: 'BRL', timezones: ['America/Sao_Paulo', 'America/Manaus', 'America/Rio_Branco'] },
  CA: {
    currency: 'CAD',
    timezones: [
      'America/Toronto',
      'America/Vancouver',
      'America/Edmonton',
      'America/Regina',
      'America/Winnipeg',
      'America/Halifax',
      'America/St_Johns',
    ],
  },
  CN: { currency: 'CNY', timezones: ['Asia/Shanghai'] },
  DK: { currency: 'DKK', timezones: ['Europe/Copenhagen'] },
  FJ: { currency: 'FJD', timezones: ['Pacific/Fiji'] },
  FI: { currency: 'EUR', timezones: ['Europe/Helsinki'] },
  FR: { currency: 'EUR', timezones: ['Europe/Paris'] },
  DE: { currency: 'EUR', timezones: ['Europe/Berlin'] },
  GR: { currency: 'EUR', timezones: ['Europe/Athens'] },
  HK: { currency: 'HKD', timezones: ['Asia/Hong_Kong'] },
  IN: { currency: 'INR', timezones: ['Asia/Kolkata'] },
  IE: { currency: 'EUR', timezones: ['Europe/Dublin'] },
  IT: { currency: 'EUR', timezones: ['Europe/Rome'] },
  MY: { currency: 'MYR', timezones: ['Asia/Kuala_Lumpur'] },
  MX: {
    currency: 'MXN',
    timezones: ['America/Mexico_City', 'America/Cancun', 'America/Mazatlan', 'America/Tijuana'],
  },
  NL: { currency: 'EUR', timezones: ['Europe/Amsterdam'] },
  NO: { currency: 'NOK', timezones: ['Europe/Oslo'] },
  PG: { currency: 'PGK', timezones: ['Pacific/Port_Moresby', 'Pacific/Bougainville'] },
  PH: { currency: 'PHP', timezones: ['Asia/Manila'] },
  PL: { currency: 'PLN', timezones: ['Europe/Warsaw'] },
  PT: { currency: 'EUR', timezones: ['Europe/Lisbon', 'Atlantic/Azores'] },
  SG: { currency: 'SGD', timezones: ['Asia/Singapore'] },
  ZA: { currency: 'ZAR', timezones: ['Africa/Johannesburg'] },
  ES: { currency: 'EUR', timezones: ['Europe/Madrid', 'Atlantic/Canary'] },
  SE: { currency: 'SEK', timezones: ['Europe/Stockholm'] },
  CH: { currency: 'CHF', timezones: ['Europe/Zurich'] },
  TH: { currency: 'THB', timezones: ['Asia/Bangkok'] },
  AE: { currency: 'AED', timezones: ['Asia/Dubai'] },
  GB: { currency: 'GBP', timezones: ['Europe/London'] },
  US: {
    currency: 'USD',
    timezones: [
      'America/New_York',
      'America/Chicago',
      'America/Denver',
      'America/Phoenix',
      'America/Los_Angeles',
      'America/Anchorage',
      'Pacific/Honolulu',
    ],
  },
} satisfies Record<string, Country>;

export type CountryCode = keyof typeof COUNTRIES;

export const COUNTRY_CODES = Object.keys(COUNTRIES) as CountryCode[];

/** NSW precedes the ACT, so that their shared time zone suggests NSW. */
export const AUSTRALIAN_REGIONS = [
  { code: 'NSW', timezone: 'Australia/Sydney' },
  { code: 'VIC', timezone: 'Australia/Melbourne' },
  { code: 'QLD', timezone: 'Australia/Brisbane' },
  { code: 'WA', timezone: 'Australia/Perth' },
  { code: 'SA', timezone: 'Australia/Adelaide' },
  { code: 'TAS', timezone: 'Australia/Hobart' },
  { code: 'ACT', timezone: 'Australia/Sydney' },
  { code: 'NT', timezone: 'Australia/Darwin' },
] as const;
