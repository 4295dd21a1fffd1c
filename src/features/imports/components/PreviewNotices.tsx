import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/ui';
import { hasTaxRow, type ImportReport } from '../domain/importReport';
import { useTaxPercentage } from '../hooks/useTaxPercentage';
import { formatColumnName } from './importLabels';

/** What applies to the whole file, rather than to one row. */
export function PreviewNotices({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation('imports');
  const taxPercentage = useTaxPercentage();
  const ignoredNames = report.columns.flatMap((column, index) =>
    column.sample && !column.field ? formatColumnName(column, index) : [],
  );
  return (
    <>
      {report.shouldAddTax && <Notice tone="info" message={t('preview.taxAdded', { taxPercentage })} />}
      {!report.shouldAddTax && hasTaxRow(report) && <Notice tone="warning" message={t('preview.taxRow')} />}
      {ignoredNames.length > 0 && (
        <Notice
          tone="neutral"
          message={t('preview.ignoredColumns', {
            count: ignoredNames.length,
            names: ignoredNames.join(', '),
          })}
        />
      )}
    </>
  );
}
