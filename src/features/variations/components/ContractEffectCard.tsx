import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sumMoney } from '../../../shared/domain/money';
import type { Variation } from '../../../shared/domain/records';
import { useMoneyFormatter } from '../../../shared/sync';
import { Card, FigureRow } from '../../../shared/ui';
import { formatPriceChange } from '../domain/variationLabels';
import { isPending } from '../domain/variationRules';
import { useContract } from '../hooks/contractHooks';

export function ContractEffectCard({ variation }: { variation: Variation }): ReactNode {
  const { t } = useTranslation('variations');
  const formatMoney = useMoneyFormatter();
  const contract = useContract(variation.jobId);
  const { total, extraWorkingDays, priceAfterApproval } = variation;
  return (
    <Card className="gap-0.5 py-3">
      <FigureRow label={t('detail.priceChange')} value={formatPriceChange(total, formatMoney)} isEmphasized />
      <FigureRow label={t('detail.extraTime')} value={t('dayCount', { count: extraWorkingDays })} />
      {contract && isPending(variation) && (
        <FigureRow
          label={t('detail.priceIfApproved')}
          value={formatMoney(sumMoney([contract.currentPrice, total]))}
          isEmphasized
        />
      )}
      {priceAfterApproval !== null && (
        <FigureRow
          label={t('detail.priceAfterApproval')}
          value={formatMoney(priceAfterApproval)}
          isEmphasized
        />
      )}
    </Card>
  );
}
