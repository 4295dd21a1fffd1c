// Field rules for forms, with the server's limits. Each parses typed text into the value to send.
// Messages are translated on each call, so build a form's schema in a function, not at import.
import { t } from 'i18next';
import { z } from 'zod';
import { MAX_AMOUNT, parseDecimal, roundMoney } from '../domain/money';
import { parsePhone } from '../domain/phones';

export const SHORT_TEXT_LIMIT = 200;
export const LONG_TEXT_LIMIT = 10_000;

type TextSchema<Output> = z.ZodType<Output, string>;

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export function createTextSchema(limit = SHORT_TEXT_LIMIT): z.ZodString {
  return z.string().trim().max(limit, t('validation.tooLong', { limit }));
}

export function createRequiredTextSchema(requiredMessage: string, limit = SHORT_TEXT_LIMIT): z.ZodString {
  return createTextSchema(limit).min(1, requiredMessage);
}

/** Parses blank text as null, and anything else with `schema`. */
export function allowBlank<Output>(schema: TextSchema<Output>): TextSchema<Output | null> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}

export function createEmailSchema(): TextSchema<string> {
  return createRequiredTextSchema(t('validation.emailRequired'))
    .toLowerCase()
    .pipe(z.email(t('validation.email')));
}

export function createPhoneSchema(country: string): TextSchema<string> {
  return z
    .string()
    .transform((text, context) => parsePhone(text, country) ?? rejectInput(context, t('validation.phone')));
}

export function createDecimalSchema(maxDecimalPlaces: number, maxValue: string): TextSchema<string> {
  return z.string().transform((text, context) => {
    const value = parseDecimal(text);
    if (!value) {
      return rejectInput(context, t(/^\W*[-−]/.test(text) ? 'validation.negative' : 'validation.number'));
    }
    if (!value.round(maxDecimalPlaces).eq(value)) {
      return rejectInput(context, t('validation.decimals', { limit: maxDecimalPlaces }));
    }
    return value.gt(maxValue) ? rejectInput(context, t('validation.tooLarge')) : value.toFixed();
  });
}

export function createMoneySchema(): TextSchema<string> {
  return createDecimalSchema(2, MAX_AMOUNT).transform(amount => roundMoney(amount));
}

export function createIntegerSchema(min: number, max: number): TextSchema<number> {
  const message = t('validation.wholeNumber', { min, max });
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

/** A number of working days. */
export function createDurationSchema(): TextSchema<number> {
  return createIntegerSchema(1, 365);
}
