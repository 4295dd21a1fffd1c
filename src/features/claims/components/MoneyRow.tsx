import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow } from '../../../shared/ui';
import type { JobAccount } from '../domain/jobAccount';
import { useAmountFormatter } from '../hooks/useAmountFormatter';
import { useJobAccount } from '../hooks/useJobAccount';

function getSummaryKey({ schedule, totals }: JobAccount): 'priceOnly' | 'partPaid' | 'paidInFull' {
  if (totals.paid === totals.currentPrice) {
    return 'paidInFull';
  }
  return schedule.instalments.length > 0 ? 'partPaid' : 'priceOnly';
}

/** The way to a job's money from the customer's Home. */
export function MoneyRow({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('claims');
  const navigation = useAppNavigation();
  const formatAmount = useAmountFormatter();
  const account = useJobAccount(jobId);
  const subtitle =
    account &&
    t(`money.summary.${getSummaryKey(account)}`, {
      paid: formatAmount(account.totals.paid),
      price: formatAmount(account.totals.currentPrice),
    });
  return (
    <ListRow
      title={t('money.title')}
      subtitle={subtitle}
      leading={<IconTile icon={Wallet} />}
      onPress={() => navigation.navigate('JobMoney', { jobId })}
    />
  );
}
