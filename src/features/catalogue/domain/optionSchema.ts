import { t } from 'i18next';
import { z } from 'zod';
import type { ColourOption } from '../../../shared/domain/records';
import { allowBlank, createMoneySchema, createRequiredTextSchema } from '../../../shared/forms/fieldSchemas';
import { parseHex } from './hexColours';

export type OptionFields = Pick<ColourOption, 'name' | 'hex' | 'imagePath' | 'upgradePrice' | 'active'>;

export interface OptionFormValues {
  name: string;
  hex: string;
  imagePaths: string[];
  upgradePrice: string;
  active: boolean;
}

export function createOptionSchema(): z.ZodType<OptionFields, OptionFormValues> {
  const parsedHexSchema = z.string(t('catalogue:option.hexInvalid'));
  return z
    .object({
      name: createRequiredTextSchema(t('catalogue:option.nameRequired')),
      hex: allowBlank(z.string().transform(parseHex).pipe(parsedHexSchema)),
      imagePaths: z.array(z.string()),
      upgradePrice: allowBlank(createMoneySchema()).transform(price => price ?? '0.00'),
      active: z.boolean(),
    })
    .refine(({ hex, imagePaths }) => hex || imagePaths.length > 0, {
      path: ['hex'],
      error: t('catalogue:errors.swatch_required'),
    })
    .transform(({ imagePaths, ...fields }) => ({ ...fields, imagePath: imagePaths[0] ?? null }));
}
