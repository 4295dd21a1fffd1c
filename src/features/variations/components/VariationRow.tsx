import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Variation } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { useMoneyFormatter } from '../../../shared/sync';
import { ListRow, Text } from '../../../shared/ui';
import { formatPriceChange } from '../domain/variationLabels';
import { VariationStatusPill } from './VariationStatusPill';

export function VariationRow({ variation }: { variation: Variation }): ReactNode {
  const { t } = useTranslation('variations');
  const { navigate } = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { id: variationId, jobId, number, extraWorkingDays } = variation;
  return (
    <ListRow
      title={variation.reason}
      subtitle={joinDetails(
        t('shortNumber', { number }),
        formatShortDate(variation.respondedAt ?? variation.sentAt ?? variation.createdAt),
        extraWorkingDays > 0 && t('shortDayCount', { count: extraWorkingDays }),
      )}
      maxLineCount={3}
      summary={
        <>
          <Text variant="secondaryStrong" isAmount>
            {formatPriceChange(variation.total, formatMoney)}
          </Text>
          <VariationStatusPill variation={variation} />
        </>
      }
      onPress={() =>
        variation.status === 'draft'
          ? navigate('VariationEditor', { jobId, variationId })
          : navigate('Variation', { variationId })
      }
    />
  );
}
