import { useTranslation } from 'react-i18next';
import type { ColourCategory, ColourOption } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useRecordsBy } from '../../../shared/sync';
import { sortOptions } from '../domain/sortOptions';

interface CategoryOptions {
  /** Inactive options are last. */
  options: ColourOption[];
  summary: string;
}

export function useCategoryOptions({ id, housePart }: ColourCategory): CategoryOptions {
  const { t } = useTranslation('catalogue');
  const options = sortOptions(useRecordsBy('colourOption', 'categoryId', id));
  const inactiveOptions = options.filter(option => !option.active);
  return {
    options: [...options.filter(option => option.active), ...inactiveOptions],
    summary: joinDetails(
      t('optionCount', { count: options.length }),
      inactiveOptions.length > 0 && t('inactiveCount', { count: inactiveOptions.length }),
      housePart && t('category.paints', { part: t(`houseParts.${housePart}`).toLowerCase() }),
    ),
  };
}
