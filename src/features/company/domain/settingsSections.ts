import { type CompanyFields, QUOTE_TEXT_NAMES } from './companyFields';

export type SettingName = keyof CompanyFields;

export const SETTINGS_SECTIONS = ['details', 'regional', 'quotes', 'jobs', 'handover'] as const;

export type SettingsSection = (typeof SETTINGS_SECTIONS)[number];

const SETTING_NAMES: Record<SettingsSection, readonly SettingName[]> = {
  details: ['name', 'phone', 'email', 'address', 'licenceNumber', 'logoPath'],
  // The country decides which tax numbers are valid, so one form must hold both.
  regional: ['taxNumber', 'taxRate', 'country', 'region', 'timezone', 'currency'],
  quotes: ['quoteValidityDays', ...QUOTE_TEXT_NAMES],
  jobs: ['selectionDeadlineDays', 'maintenancePeriodDays', 'allowanceMarginPercent'],
  handover: ['handoverChecklist'],
};

export function listSettingNames(sections: readonly SettingsSection[]): SettingName[] {
  return sections.flatMap(section => SETTING_NAMES[section]);
}

/** An entry queued by an earlier version can change several sections. */
export function listChangedSections(changes: Partial<CompanyFields>): SettingsSection[] {
  return SETTINGS_SECTIONS.filter(section => SETTING_NAMES[section].some(name => name in changes));
}
