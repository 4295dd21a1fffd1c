import { t } from 'i18next';
import { z } from 'zod';
import type { StageTemplate } from '../../../shared/domain/records';
import {
  createDurationSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../../shared/forms/fieldSchemas';

export type TemplateFields = Pick<StageTemplate, 'name' | 'durationDays' | 'checklist'>;
export type TemplateFormValues = Omit<TemplateFields, 'durationDays'> & { durationDays: string };

/** The server's default. */
export const DEFAULT_DURATION_DAYS = 10;

export function createTemplateSchema(): z.ZodType<TemplateFields, TemplateFormValues> {
  return z.object({
    name: createRequiredTextSchema(t('stageTemplates:form.nameRequired')),
    durationDays: createDurationSchema(),
    checklist: z.array(createTextSchema()),
  });
}
