import { t } from 'i18next';
import { z } from 'zod';
import type { ColourCategory } from '../../../shared/domain/records';
import { createRequiredTextSchema } from '../../../shared/forms/fieldSchemas';

export const HOUSE_PART_VALUES = [
  'none',
  'roof',
  'walls',
  'windows',
  'portico',
  'frontDoor',
  'garageDoor',
  'driveway',
] as const;

export type CategoryFields = Pick<ColourCategory, 'name' | 'housePart'>;

export interface CategoryFormValues {
  name: string;
  housePart: (typeof HOUSE_PART_VALUES)[number];
}

export function createCategorySchema(): z.ZodType<CategoryFields, CategoryFormValues> {
  return z.object({
    name: createRequiredTextSchema(t('catalogue:category.nameRequired')),
    housePart: z.enum(HOUSE_PART_VALUES).transform(part => (part === 'none' ? null : part)),
  });
}
