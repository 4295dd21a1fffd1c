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
} from '../../../shared/forms/fieldSchemas';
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
  taxRate: string;
  phone: string;
  email: string;
  address: string;
  selectionDeadlineDays: string;
  maintenancePeriodDays: string;
  handoverChecklist: string[];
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

export function createSetupSchema(): z.ZodType<Omit<Schemas['CompanyCreate'], 'id'>, CompanySetupValues> {
  return createProfileSchema().extend({ useStarterStages: z.boolean(), useStarterColours: z.boolean() });
}

export function createSettingsSchema(phoneCountry: string): z.ZodType<CompanyFields, CompanySettingsValues> {
  return createProfileSchema().extend({
    // The server stores 2 decimals, and an unedited rate must compare equal to the stored one.
    taxRate: createDecimalSchema(2, '100').transform(rate => roundMoney(rate)),
    phone: allowBlank(createPhoneSchema(phoneCountry)),
    email: allowBlank(createEmailSchema()),
    address: allowBlank(createTextSchema()),
    selectionDeadlineDays: createIntegerSchema(0, MAX_DAY_COUNT),
    maintenancePeriodDays: createIntegerSchema(0, MAX_DAY_COUNT),
    handoverChecklist: z.array(createTextSchema()),
  });
}
