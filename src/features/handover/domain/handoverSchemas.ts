import { t } from 'i18next';
import { z } from 'zod';
import type { Defect } from '../../../shared/domain/records';
import {
  createRequiredTextSchema,
  createTextSchema,
  LONG_TEXT_LIMIT,
} from '../../../shared/forms/fieldSchemas';

export type DefectFormValues = Pick<Defect, 'description' | 'area' | 'photoPaths'>;

export function createDefectSchema(): z.ZodType<DefectFormValues, DefectFormValues> {
  return z.object({
    description: createRequiredTextSchema(t('handover:defectForm.descriptionRequired'), LONG_TEXT_LIMIT),
    area: createTextSchema(),
    photoPaths: z.array(z.string()),
  });
}
