import { t } from 'i18next';
import { formatPhone } from '../../../shared/domain/phones';
import { joinDetails } from '../../../shared/domain/text';
import type { CompanyFields } from './companyFields';
import { formatCountry, formatCurrency, formatRegion, formatTimezone } from './regionalLabels';
import type { SettingName, SettingsSection } from './settingsSections';

/** Each setting in the user's words. One that is not set is null or empty. */
export function formatSettings(fields: CompanyFields): Record<SettingName, string | null> {
  return {
    ...fields,
    logoPath: fields.logoPath && t('company:settings.hasLogo'),
    phone: fields.phone && formatPhone(fields.phone),
    taxRate: t('company:settings.taxRate', { rate: Number(fields.taxRate) }),
    country: formatCountry(fields.country),
    region: fields.region && formatRegion(fields.country, fields.region),
    timezone: formatTimezone(fields.timezone),
    currency: formatCurrency(fields.currency),
    quoteValidityDays: fields.quoteValidityDays
      ? t('company:settings.validity', { count: fields.quoteValidityDays })
      : null,
    selectionDeadlineDays: t('company:settings.deadline', { count: fields.selectionDeadlineDays }),
    maintenancePeriodDays: t('company:settings.maintenancePeriod', { count: fields.maintenancePeriodDays }),
    allowanceMarginPercent: t('company:settings.allowanceMargin', {
      rate: Number(fields.allowanceMarginPercent),
    }),
    handoverChecklist: fields.handoverChecklist.join(', '),
  };
}

export function summarizeSections(fields: CompanyFields): Record<SettingsSection, string> {
  return {
    details: t('company:summaries.details'),
    regional: joinDetails(
      t('company:summaries.taxRate', { rate: Number(fields.taxRate) }),
      fields.region ? formatRegion(fields.country, fields.region) : formatCountry(fields.country),
      fields.currency,
    ),
    quotes: t('company:summaries.quotes'),
    jobs: t('company:summaries.jobs'),
    handover: t('company:summaries.handover', { count: fields.handoverChecklist.length }),
  };
}
