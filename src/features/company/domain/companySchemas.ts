import { t } from 'i18next';
import { z } from 'zod';
import type { Schemas } from '../../../shared/api';
import { roundMoney } from '../../../shared/domain/money';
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
  return z
    .object({
      name: createRequiredTextSchema(t('company:form.nameRequired')),
      taxNumber: allowBlank(createTextSchema()),
      country: z.string(),
      region: allowBlank(createTextSchema()),
      timezone: z.string(),
      currency: z.custom<Currency>(),
    })
    .refine(({ country, taxNumber }) => country !== 'AU' || !taxNumber || isValidAbn(taxNumber), {
      path: ['taxNumber'],
      message: t('company:errors.invalid_abn'),
    });
}

export function createSetupSchema(): z.ZodType<Omit<Schemas['CompanyCreate'], 'id'>, CompanySetupValues> {
  return createProfileSchema().extend({ useStarterStages: z.boolean(), useStarterColours: z.boolean() });
}

export function createSettingsSchema(phoneCountry: string): z.ZodType<CompanyFields, CompanySettingsValues> {
  // The server stores 2 decimals, and an unedited rate must compare equal to the stored one.
  const percentageSchema = createDecimalSchema(2, '100').transform(rate => roundMoney(rate));
  return createProfileSchema().extend({
    licenceNumber: allowBlank(createTextSchema()),
    logoPath: z.array(z.string()).transform(([path]) => path ?? null),
    taxRate: percentageSchema,
    allowanceMarginPercent: percentageSchema,
    phone: allowBlank(createPhoneSchema(phoneCountry)),
    email: allowBlank(createEmailSchema()),
    address: allowBlank(createTextSchema()),
    selectionDeadlineDays: createIntegerSchema(0, MAX_DAY_COUNT),
    maintenancePeriodDays: createIntegerSchema(0, MAX_DAY_COUNT),
    handoverChecklist: z.array(createTextSchema()),
    quoteInclusions: createTextSchema(LONG_TEXT_LIMIT),
    quoteExclusions: createTextSchema(LONG_TEXT_LIMIT),
    quoteTerms: createTextSchema(LONG_TEXT_LIMIT),
    quoteValidityDays: allowBlank(createIntegerSchema(1, MAX_DAY_COUNT)),
  });
}
