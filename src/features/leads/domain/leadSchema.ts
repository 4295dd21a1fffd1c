import { t } from 'i18next';
import { z } from 'zod';
import type { Lead } from '../../../shared/domain/records';
import {
  allowBlank,
  createEmailSchema,
  createPhoneSchema,
  createRequiredTextSchema,
  createTextSchema,
  LONG_TEXT_LIMIT,
} from '../../../shared/forms/fieldSchemas';

export const LEAD_SOURCES = ['display_home', 'web', 'referral', 'other'] as const;

export type LeadFields = Pick<
  Lead,
  'name' | 'phone' | 'email' | 'siteAddress' | 'source' | 'notes' | 'assigneeId' | 'followUpOn'
>;
export type LeadFormValues = LeadFields & Record<'phone' | 'email' | 'siteAddress', string>;

export function createLeadSchema(country: string): z.ZodType<LeadFields, LeadFormValues> {
  return z
    .object({
      name: createRequiredTextSchema(t('leads:form.nameRequired')),
      phone: allowBlank(createPhoneSchema(country)),
      email: allowBlank(createEmailSchema()),
      siteAddress: allowBlank(createTextSchema()),
      source: z.enum(LEAD_SOURCES),
      notes: createTextSchema(LONG_TEXT_LIMIT),
      assigneeId: z.string(),
      followUpOn: z.string().nullable(),
    })
    .refine(lead => lead.phone || lead.email, { path: ['phone'], error: t('leads:errors.contact_required') });
}
