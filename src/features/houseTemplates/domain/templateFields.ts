import { t } from 'i18next';
import { z } from 'zod';
import type { HouseTemplate } from '../../../shared/domain/records';
import { createRequiredTextSchema } from '../../../shared/forms/fieldSchemas';
import { exceedsMaxAmount, type LineItem } from '../../lineItems';

export type TemplateFields = Omit<HouseTemplate, 'id' | 'companyId'>;
export type TemplateScope = Pick<TemplateFields, 'inclusions' | 'exclusions'>;

/** Fills in missing fields, and drops any that a template does not have. */
export function toTemplateFields({
  name = '',
  items = [],
  inclusions = '',
  exclusions = '',
}: Partial<TemplateFields>): TemplateFields {
  return { name, items, inclusions, exclusions };
}

/** Each line and the scope are validated by the sheets that edit them. */
export function createTemplateSchema(): z.ZodType<TemplateFields, TemplateFields> {
  return z.object({
    name: createRequiredTextSchema(t('houseTemplates:editor.nameRequired')),
    items: z
      .custom<LineItem[]>()
      .refine(items => !exceedsMaxAmount(items), t('lineItems:errors.quote_total_too_large')),
    inclusions: z.string(),
    exclusions: z.string(),
  });
}
