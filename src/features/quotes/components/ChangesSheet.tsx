import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { subtractMoney } from '../../../shared/domain/money';
import type { Quote } from '../../../shared/domain/records';
import { useMoneyFormatter } from '../../../shared/sync';
import { BottomSheet, Card, Text } from '../../../shared/ui';
import { formatPriceChange } from '../../variations';
import { type QuoteFields, toQuoteFields } from '../domain/quoteFields';
import { useQuoteItems } from '../hooks/useQuoteItems';
import { ChangeList } from './ChangeList';
import { AmountRow } from './SubtotalRows';
import { UnloadedItemsState } from './UnloadedItemsState';

export interface ComparisonProps {
  previousVersion: Quote;
  fields: QuoteFields;
  total: string;
}

export function ChangesSheet({
  previousVersion,
  fields,
  total,
  onClose,
}: ComparisonProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const itemsQuery = useQuoteItems(previousVersion);
  return (
    <BottomSheet title={t('comparison.title')} onClose={onClose}>
      <Card className="gap-1">
        <AmountRow
          label={t('version', { version: previousVersion.version })}
          amount={formatMoney(previousVersion.total)}
        />
        <AmountRow label={t('comparison.thisVersion')} amount={formatMoney(total)} />
        <View
          accessible
          className="mt-2 flex-row flex-wrap items-center justify-between border-t border-border pt-3"
        >
          <Text variant="bodyStrong">{t('comparison.difference')}</Text>
          <Text variant="heading" isAmount>
            {formatPriceChange(subtractMoney(total, previousVersion.total), formatMoney)}
          </Text>
        </View>
      </Card>
      {previousVersion.items ? (
        <ChangeList previousFields={toQuoteFields(previousVersion)} fields={fields} />
      ) : (
        <UnloadedItemsState query={itemsQuery} />
      )}
    </BottomSheet>
  );
}
