import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPositive, isZero, negateMoney } from '../../../shared/domain/money';
import { FormSheet, MoneyField } from '../../../shared/forms';
import { useMoneyFormatter } from '../../../shared/sync';
import { Card, FigureRow, Notice } from '../../../shared/ui';
import type { Adjustment } from '../domain/allowances';
import { formatPriceChange } from '../domain/variationLabels';
import { type AllowanceCostOptions, useAllowanceCostForm } from '../hooks/useAllowanceCostForm';

interface AdjustmentRowsProps extends Adjustment {
  approvedTotal: string;
  marginPercent: string;
}

function AdjustmentRows({
  difference,
  margin,
  total,
  approvedTotal,
  marginPercent,
}: AdjustmentRowsProps): ReactNode {
  const { t } = useTranslation('variations');
  const formatMoney = useMoneyFormatter();
  const terms = [
    { label: t(isPositive(difference) ? 'allowances.excess' : 'allowances.saving'), amount: difference },
    { label: t('allowances.margin', { margin: Number(marginPercent) }), amount: margin },
    { label: t('allowances.alreadyApproved'), amount: negateMoney(approvedTotal) },
  ].filter(({ amount }) => !isZero(amount));
  return (
    <>
      {terms.map(({ label, amount }) => (
        <FigureRow key={label} label={label} value={formatPriceChange(amount, formatMoney)} />
      ))}
      <FigureRow
        label={t('allowances.adjustment')}
        value={isZero(total) ? t('allowances.noAdjustment') : formatPriceChange(total, formatMoney)}
        isEmphasized
      />
    </>
  );
}

export function AllowanceCostSheet(props: AllowanceCostOptions): ReactNode {
  const { allowance, marginPercent, onClose } = props;
  const { t } = useTranslation('variations');
  const formatMoney = useMoneyFormatter();
  const { form, adjustment, replacedVariation } = useAllowanceCostForm(props);
  return (
    <FormSheet title={allowance.description} form={form} submitLabel={t('allowances.save')} onClose={onClose}>
      <MoneyField
        form={form}
        name="actualCost"
        label={t('allowances.actualCost')}
        hint={t('allowances.actualCostHint')}
        autoFocus
      />
      <Card className="gap-0.5 py-3">
        <FigureRow label={t('allowances.allowance')} value={formatMoney(allowance.amount)} />
        {adjustment && (
          <AdjustmentRows
            {...adjustment}
            approvedTotal={allowance.approvedTotal}
            marginPercent={marginPercent}
          />
        )}
      </Card>
      {replacedVariation && (
        <Notice
          tone="warning"
          message={t('allowances.replacesPending', { number: replacedVariation.number })}
        />
      )}
    </FormSheet>
  );
}
