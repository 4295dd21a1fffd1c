import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';
import { isZero } from '../../../shared/domain/money';
import {
  allowBlank,
  createEmailSchema,
  createMoneySchema,
  createPhoneSchema,
  createRequiredTextSchema,
} from '../../../shared/forms';

/** The fields that both the new job's form and its correction have. */
export interface OpeningFields {
  contractPrice: string;
  /** The ids of stage templates in a new job's form, and of the job's stages in a correction. */
  stageIds: string[];
  billedAmount: string;
  paidAmount: string;
  dueOn: string;
}

export interface RunningJobFormValues extends OpeningFields {
  /** The new job's. The stored draft keeps it, so a retry after a lost response creates no second job. */
  id: string;
  name: string;
  email: string;
  phone: string;
  address: string;
  supervisorId: string | null;
  contractDate: string | null;
  /** The stages that are not complete are planned from it. */
  startDate: string | null;
  areColoursChosen: boolean;
}

export type RunningJobFields = Omit<RunningJobFormValues, 'phone' | 'contractDate'> & {
  phone: string | null;
  contractDate: string;
};

function createAmountSchema(): z.ZodType<string, string> {
  return allowBlank(createMoneySchema()).transform(amount => amount ?? '0.00');
}

/** `paidAmount` may exceed `billedAmount`, which leaves the customer in credit. */
export function createOpeningSchema(): z.ZodType<OpeningFields, OpeningFields> {
  const priceSchema = z.string().refine(price => !isZero(price), t('runningJobs:errors.contract_price_zero'));
  return z
    .object({
      contractPrice: createAmountSchema().pipe(priceSchema),
      stageIds: z.array(z.string()),
      billedAmount: createAmountSchema(),
      paidAmount: createAmountSchema(),
      dueOn: z.string(),
    })
    .transform((fields, context) => {
      for (const name of ['billedAmount', 'paidAmount'] as const) {
        if (new Big(fields[name]).gt(fields.contractPrice)) {
          const message = t('runningJobs:errors.exceeds_contract_price');
          context.addIssue({ code: 'custom', message, path: [name] });
        }
      }
      return fields;
    });
}

export function createRunningJobSchema(
  country: string,
  today: string,
): z.ZodType<RunningJobFields, RunningJobFormValues> {
  const contractDateSchema = z
    .string(t('runningJobs:form.contractDateRequired'))
    .refine(date => date <= today, t('runningJobs:errors.contract_date_in_future'));
  return z
    .object({
      id: z.string(),
      name: createRequiredTextSchema(t('runningJobs:form.nameRequired')),
      email: createEmailSchema(),
      phone: allowBlank(createPhoneSchema(country)),
      address: createRequiredTextSchema(t('jobs:form.addressRequired')),
      supervisorId: z.string().nullable(),
      contractDate: z.string().nullable().pipe(contractDateSchema),
      startDate: z.string().nullable(),
      areColoursChosen: z.boolean(),
    })
    .and(createOpeningSchema());
}
