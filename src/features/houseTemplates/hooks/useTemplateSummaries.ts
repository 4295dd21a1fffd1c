import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HouseTemplate } from '../../../shared/domain/records';
import { joinDetails, normalizeForSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { useMoneyFormatter, useRecords } from '../../../shared/sync';
import type { HouseColors } from '../../../shared/ui';
import { calculateSubtotal } from '../../lineItems';
import { getThumbnailColors } from '../domain/thumbnailColors';

export interface TemplateSummary extends HouseTemplate {
  /** "150 items · $412,300.00" */
  description: string;
  thumbnailColors: Partial<HouseColors>;
}

/** Every template, ordered by name. */
export function useTemplateSummaries(): TemplateSummary[] {
  const { t } = useTranslation('houseTemplates');
  const formatMoney = useMoneyFormatter();
  const templates = useRecords('houseTemplate');
  return useMemo(
    () =>
      sortBy(templates, ({ name }) => normalizeForSearch(name)).map((template, index) => ({
        ...template,
        thumbnailColors: getThumbnailColors(index),
        description: joinDetails(
          t('list.itemCount', { count: template.items.length }),
          formatMoney(calculateSubtotal(template.items)),
        ),
      })),
    [templates, formatMoney, t],
  );
}
