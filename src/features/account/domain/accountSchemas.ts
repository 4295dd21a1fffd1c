import { t } from 'i18next';
import { z } from 'zod';
import type { Schemas } from '../../../shared/api';
import type { Member } from '../../../shared/domain/records';
import { allowBlank, createPhoneSchema, createRequiredTextSchema } from '../../../shared/forms/fieldSchemas';
import { createCurrentPasswordSchema, createNewPasswordSchema } from '../../auth';

export type ProfileFields = Pick<Member, 'name' | 'phone'>;
export type ProfileValues = Record<keyof ProfileFields, string>;
export type PasswordChangeValues = Schemas['PasswordChange'];
export type DeletionValues = Schemas['AccountDelete'];

export function createProfileSchema(country: string): z.ZodType<ProfileFields, ProfileValues> {
  return z.object({
    name: createRequiredTextSchema(t('auth:validation.nameRequired')),
    phone: allowBlank(createPhoneSchema(country)),
  });
}

export function createPasswordChangeSchema(): z.ZodType<PasswordChangeValues, PasswordChangeValues> {
  return z
    .object({ currentPassword: createCurrentPasswordSchema(), newPassword: createNewPasswordSchema() })
    .refine(values => values.newPassword !== values.currentPassword, {
      path: ['newPassword'],
      error: t('account:password.unchanged'),
    });
}

export function createDeletionSchema(): z.ZodType<DeletionValues, DeletionValues> {
  return z.object({ currentPassword: createCurrentPasswordSchema() });
}
