import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../../shared/sync';
import { Card, FigureRow } from '../../../shared/ui';
import { formatPriceChange } from '../domain/variationLabels';
import type { Contract } from '../hooks/contractHooks';

export function ContractPriceCard({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation('variations');
  const formatMoney = useMoneyFormatter();
  return (
    <Card className="gap-0.5 py-3">
      <FigureRow label={t('list.originalPrice')} value={formatMoney(contract.originalPrice)} />
      <FigureRow
        label={t('list.approvedTotal')}
        value={formatPriceChange(contract.approvedTotal, formatMoney)}
      />
      <FigureRow label={t('list.currentPrice')} value={formatMoney(contract.currentPrice)} isEmphasized />
    </Card>
  );
}
