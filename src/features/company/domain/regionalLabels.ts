import { t } from 'i18next';

export function formatCountry(code: string): string {
  return t(`company:countries.${code}`, { defaultValue: code });
}

export function formatCurrency(code: string): string {
  return t(`company:currencies.${code}`, { defaultValue: code });
}

/** Only Australian regions are codes. The others are typed text. */
export function formatRegion(country: string, region: string): string {
  return country === 'AU' ? t(`company:australianRegions.${region}`, { defaultValue: region }) : region;
}

/** "Broken Hill time" for "Australia/Broken_Hill". */
export function formatTimezone(timezone: string): string {
  const city = timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return t('company:timezoneName', { city });
}
