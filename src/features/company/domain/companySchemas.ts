import { t } from 'i18next';
import { z } from 'zod';
import type { Schemas } from '../../../shared/api';
import { parseDecimal, roundMoney } from '../../../shared/domain/money';
import {
  allowBlank,
  createDecimalSchema,
  createEmailSchema,
  createIntegerSchema,
  createPhoneSchema,
  createRequiredTextSchema,
  createTextSchema,
  LONG_TEXT_LIMIT,
} from '../../../shared/forms/fieldSchemas';
import { isValidAbn } from './abn';
import type { CompanyFields, Currency } from './companyFields';
import type { RegionalSettings } from './regionalSettings';
import { listSettingNames, type SettingName, type SettingsSection } from './settingsSections';

const MAX_DAY_COUNT = 3650;

/** The values that the setup and settings forms share. */
export interface CompanyProfileValues extends RegionalSettings {
  name: string;
  taxNumber: string;
}

export interface CompanySetupValues extends CompanyProfileValues {
  useStarterStages: boolean;
  useStarterColours: boolean;
}

export interface CompanySettingsValues extends CompanyProfileValues {
  licenceNumber: string;
  /** The value of a `PhotoField`: at most one path. */
  logoPath: string[];
  taxRate: string;
  phone: string;
  email: string;
  address: string;
  selectionDeadlineDays: string;
  maintenancePeriodDays: string;
  allowanceMarginPercent: string;
  handoverChecklist: string[];
  quoteInclusions: string;
  quoteExclusions: string;
  quoteTerms: string;
  quoteValidityDays: string;
}

function createProfileSchema() {
  return z.object({
    name: createRequiredTextSchema(t('company:form.nameRequired')),
    taxNumber: allowBlank(createTextSchema()),
    country: z.string(),
    region: allowBlank(createTextSchema()),
    timezone: z.string(),
    currency: z.custom<Currency>(),
  });
}

function checkAbn({ country, taxNumber }: Partial<CompanyFields>, context: z.RefinementCtx): void {
  if (country === 'AU' && taxNumber && !isValidAbn(taxNumber)) {
    context.addIssue({ code: 'custom', path: ['taxNumber'], message: t('company:errors.invalid_abn') });
  }
}

/** Pads to the 2 decimals that the server stores, so that an unedited rate compares equal. */
function createPercentageSchema(): z.ZodType<string, string> {
  const message = t('company:form.percentageRange');
  return z
    .string()
    .refine(text => parseDecimal(text)?.lte(100), message)
    .pipe(createDecimalSchema(2, '100'))
    .transform(percentage => roundMoney(percentage));
}

export function createDayCountSchema(): z.ZodType<number, string> {
  return createIntegerSchema(0, MAX_DAY_COUNT);
}

export function createSetupSchema(): z.ZodType<Omit<Schemas['CompanyCreate'], 'id'>, CompanySetupValues> {
  return createProfileSchema()
    .extend({ useStarterStages: z.boolean(), useStarterColours: z.boolean() })
    .superRefine(checkAbn);
}

/** Parses only the settings of `sections`, so that no error belongs to a field that is not shown. */
export function createSettingsSchema(
  sections: readonly SettingsSection[],
  phoneCountry: string,
): z.ZodType<Partial<CompanyFields>, CompanySettingsValues> {
  const mask: Partial<Record<SettingName, true>> = Object.fromEntries(
    listSettingNames(sections).map(name => [name, true]),
  );
  return createProfileSchema()
    .extend({
      licenceNumber: allowBlank(createTextSchema()),
      logoPath: z.array(z.string()).transform(([path]) => path ?? null),
      taxRate: createPercentageSchema(),
      allowanceMarginPercent: createPercentageSchema(),
      phone: allowBlank(createPhoneSchema(phoneCountry)),
      email: allowBlank(createEmailSchema()),
      address: allowBlank(createTextSchema()),
      selectionDeadlineDays: createDayCountSchema(),
      maintenancePeriodDays: createDayCountSchema(),
      handoverChecklist: z.array(createTextSchema()),
      quoteInclusions: createTextSchema(LONG_TEXT_LIMIT),
      quoteExclusions: createTextSchema(LONG_TEXT_LIMIT),
      quoteTerms: createTextSchema(LONG_TEXT_LIMIT),
      quoteValidityDays: allowBlank(createIntegerSchema(1, MAX_DAY_COUNT)),
    })
    .pick(mask)
    .superRefine(checkAbn);
}
