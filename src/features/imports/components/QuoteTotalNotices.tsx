import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';
import type { ImportReport } from '../domain/importReport';
import { formatColumnName } from './importLabels';

/** The total of a file's quote lines, and each reason to doubt it. */
export function QuoteTotalNotices({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation('imports');
  const formatMoney = useMoneyFormatter();
  const { totals, columns, ambiguousPriceColumnIndex: columnIndex } = report;
  if (!totals) {
    return null;
  }
  const fileTotal = totals.mismatchedFileTotal;
  const column = columnIndex === null ? undefined : columns[columnIndex];
  return (
    <>
      <Notice tone="info" message={t('preview.total', { amount: formatMoney(totals.amount) })} />
      {fileTotal && (
        <Notice
          tone="warning"
          message={t('preview.totalMismatch', {
            amount: formatMoney(fileTotal.amount),
            number: fileTotal.rowNumber,
          })}
        />
      )}
      {columnIndex !== null && column && (
        <Notice
          tone="warning"
          message={t(column.field === 'lineTotal' ? 'preview.readAsLineTotal' : 'preview.readAsUnitPrice', {
            name: formatColumnName(column, columnIndex),
          })}
        />
      )}
    </>
  );
}
