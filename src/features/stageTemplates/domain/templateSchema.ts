import { t } from 'i18next';
import { z } from 'zod';
import type { StageTemplate } from '../../../shared/domain/records';
import { createRequiredTextSchema, createTextSchema } from '../../../shared/forms/fieldSchemas';

export type TemplateFields = Pick<StageTemplate, 'name' | 'checklist'>;

export function createTemplateSchema(): z.ZodType<TemplateFields, TemplateFields> {
  return z.object({
    name: createRequiredTextSchema(t('stageTemplates:form.nameRequired')),
    checklist: z.array(createTextSchema()),
  });
}
