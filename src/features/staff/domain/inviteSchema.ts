import { t } from 'i18next';
import { z } from 'zod';
import { createEmailSchema, createRequiredTextSchema } from '../../../shared/forms/fieldSchemas';
import { STAFF_ROLES, type StaffInvite } from './staffRules';

export type InviteFields = Pick<StaffInvite, 'name' | 'email' | 'role'>;

export function createInviteSchema(): z.ZodType<InviteFields, InviteFields> {
  return z.object({
    name: createRequiredTextSchema(t('staff:form.nameRequired')),
    email: createEmailSchema(),
    role: z.enum(STAFF_ROLES),
  });
}
