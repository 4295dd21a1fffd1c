import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HouseTemplate } from '../../../shared/domain/records';
import { joinDetails, normalizeForSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { useMoneyFormatter, useRecords } from '../../../shared/sync';
import { calculateSubtotal } from '../../lineItems';

export interface TemplateSummary extends HouseTemplate {
  /** "150 items · $412,300.00" */
  description: string;
}

/** Every template, ordered by name. */
export function useTemplateSummaries(): TemplateSummary[] {
  const { t } = useTranslation('houseTemplates');
  const formatMoney = useMoneyFormatter();
  const templates = useRecords('houseTemplate');
  return useMemo(
    () =>
      sortBy(templates, ({ name }) => normalizeForSearch(name)).map(template => ({
        ...template,
        description: joinDetails(
          t('list.itemCount', { count: template.items.length }),
          formatMoney(calculateSubtotal(template.items)),
        ),
      })),
    [templates, formatMoney, t],
  );
}
