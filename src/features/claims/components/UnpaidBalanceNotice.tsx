import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPositive, subtractMoney } from '../../../shared/domain/money';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListGroup, ListRow } from '../../../shared/ui';
import { useAmountFormatter } from '../hooks/useAmountFormatter';
import { useJobAccount } from '../hooks/useJobAccount';

/** Warns before a handover. The unbilled part counts too, since the last claim may still be a draft. */
export function UnpaidBalanceNotice({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('claims');
  const navigation = useAppNavigation();
  const formatAmount = useAmountFormatter();
  const account = useJobAccount(jobId);
  if (!account || account.schedule.instalments.length === 0) {
    return null;
  }
  const { currentPrice, paid, unbilled } = account.totals;
  const unpaidAmount = subtractMoney(currentPrice, paid);
  if (!isPositive(unpaidAmount)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        title={t('handover.unpaid', { amount: formatAmount(unpaidAmount) })}
        subtitle={
          isPositive(unbilled)
            ? t('handover.unbilled', { amount: formatAmount(unbilled) })
            : t('handover.billed')
        }
        maxLineCount={0}
        leading={<IconTile icon={CircleAlert} tone="warning" />}
        onPress={() => navigation.navigate('JobMoney', { jobId })}
      />
    </ListGroup>
  );
}
