import { t } from 'i18next';
import { z } from 'zod';
import type { Schemas } from '../../../shared/api';
import { createEmailSchema, createRequiredTextSchema } from '../../../shared/forms/fieldSchemas';

const CODE_LENGTH = 8;
// Phone keyboards replace hyphens with the dashes U+2010 to U+2015.
const CODE_SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export type SignInValues = Schemas['AccountLogin'];
export type InviteValues = Schemas['InviteRedeem'];
export type RegistrationValues = Omit<Schemas['AccountRegister'], 'email'>;
export type ResetValues = Omit<Schemas['PasswordReset'], 'email'>;

function createCodeSchema(): z.ZodType<string, string> {
  return z
    .string()
    .transform(text => text.replace(CODE_SEPARATOR_PATTERN, '').toUpperCase())
    .pipe(z.string().length(CODE_LENGTH, t('auth:validation.code')));
}

function createPasswordSchema(): z.ZodString {
  return z.string().max(MAX_PASSWORD_LENGTH, t('validation.tooLong', { limit: MAX_PASSWORD_LENGTH }));
}

export function createCurrentPasswordSchema(): z.ZodString {
  return createPasswordSchema().min(1, t('auth:validation.passwordRequired'));
}

export function createNewPasswordSchema(): z.ZodString {
  return createPasswordSchema().min(MIN_PASSWORD_LENGTH, t('auth:validation.passwordTooShort'));
}

export function createSignInSchema(): z.ZodType<SignInValues, SignInValues> {
  return z.object({
    email: createEmailSchema(),
    password: createCurrentPasswordSchema(),
  });
}

export function createInviteSchema(): z.ZodType<InviteValues, InviteValues> {
  return z.object({
    code: createCodeSchema(),
    email: createEmailSchema(),
    password: createNewPasswordSchema(),
  });
}

export function createRegistrationSchema(): z.ZodType<RegistrationValues, RegistrationValues> {
  return z.object({
    code: createCodeSchema(),
    name: createRequiredTextSchema(t('auth:validation.nameRequired')),
    password: createNewPasswordSchema(),
  });
}

export function createResetSchema(): z.ZodType<ResetValues, ResetValues> {
  return z.object({ code: createCodeSchema(), password: createNewPasswordSchema() });
}
