import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { useMoneyFormatter } from '../../../shared/sync';
import { ListRow, PendingPill, StatusPill, Text } from '../../../shared/ui';
import { formatKind } from '../../lineItems';
import type { Allowance } from '../domain/allowances';

function ComparisonPill({ actualCost, amount }: { actualCost: string; amount: string }): ReactNode {
  const { t } = useTranslation('variations');
  if (new Big(actualCost).gt(amount)) {
    return <StatusPill label={t('allowances.comparison.over')} tone="warning" />;
  }
  return (
    <StatusPill
      label={t(`allowances.comparison.${actualCost === amount ? 'equal' : 'under'}`)}
      tone="success"
    />
  );
}

export function AllowanceRow({ allowance, onPress }: { allowance: Allowance; onPress(): void }): ReactNode {
  const { t } = useTranslation('variations');
  const formatMoney = useMoneyFormatter();
  const { description, kind, amount, cost } = allowance;
  return (
    <ListRow
      title={description}
      subtitle={joinDetails(formatKind(kind), formatMoney(amount))}
      maxLineCount={0}
      summary={
        cost ? (
          <>
            <Text variant="secondaryStrong" isAmount>
              {formatMoney(cost.actualCost)}
            </Text>
            <PendingPill recordId={cost.id}>
              <ComparisonPill actualCost={cost.actualCost} amount={amount} />
            </PendingPill>
          </>
        ) : (
          <Text variant="secondaryStrong" color="link">
            {t('allowances.enterCost')}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
