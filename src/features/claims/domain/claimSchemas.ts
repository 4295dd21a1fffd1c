import { t } from 'i18next';
import { z } from 'zod';
import { isPositive } from '../../../shared/domain/money';
import type { BillingSettings, Payment } from '../../../shared/domain/records';
import {
  allowBlank,
  createDecimalSchema,
  createIntegerSchema,
  createMoneySchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../../shared/forms';
import { FULL_PERCENT } from './schedules';

const INVOICE_TEXT_LIMIT = 1000;
const MAX_PAYMENT_TERMS_DAYS = 365;

export type PaymentFields = Pick<Payment, 'amount' | 'paidOn' | 'reference'>;
export type BillingFields = Omit<BillingSettings, 'id' | 'companyId' | 'depositPercent' | 'stageShares'>;
export type BillingFormValues = Record<keyof BillingFields, string>;

export interface ScheduleFormValues {
  /** One for each schedule row. Blank means no claim. */
  percents: string[];
}

export function createPaymentSchema(today: string): z.ZodType<PaymentFields, PaymentFields> {
  return z.object({
    amount: createMoneySchema().pipe(z.string().refine(isPositive, t('claims:errors.payment_amount_zero'))),
    paidOn: z.string().refine(date => date <= today, t('claims:errors.payment_in_future')),
    reference: createTextSchema(),
  });
}

export function createBillingSchema(): z.ZodType<BillingFields, BillingFormValues> {
  return z.object({
    paymentTermsDays: createIntegerSchema(0, MAX_PAYMENT_TERMS_DAYS),
    accountName: createTextSchema(),
    bankCode: createTextSchema(),
    accountNumber: createTextSchema(),
    paymentInstructions: createTextSchema(INVOICE_TEXT_LIMIT),
  });
}

export function createScheduleSchema(): z.ZodType<{ percents: (string | null)[] }, ScheduleFormValues> {
  return z.object({ percents: z.array(allowBlank(createDecimalSchema(2, FULL_PERCENT))) });
}

export function createVoidSchema(): z.ZodType<{ reason: string }, { reason: string }> {
  return z.object({ reason: createRequiredTextSchema(t('claims:void.reasonRequired'), INVOICE_TEXT_LIMIT) });
}
