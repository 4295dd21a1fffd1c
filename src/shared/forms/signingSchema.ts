import { t } from 'i18next';
import { z } from 'zod';
import { isSignature, type Stroke } from '../ui/signature';
import { createRequiredTextSchema } from './fieldSchemas';

export type SigningFormValues = { signerName: string; strokes: Stroke[] };

export function createSigningSchema(): z.ZodType<SigningFormValues, SigningFormValues> {
  return z.object({
    signerName: createRequiredTextSchema(t('signature.nameRequired')),
    strokes: z.custom<Stroke[]>().refine(isSignature, t('errors.signature_blank')),
  });
}
