import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/ui';
import { hasTaxRow, type ImportReport } from '../domain/importReport';
import { useTaxPercentage } from '../hooks/useTaxPercentage';
import { listColumnNames } from './importLabels';
import { QuoteTotalNotices } from './QuoteTotalNotices';

/** What applies to the whole file, rather than to one row. */
export function PreviewNotices({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation('imports');
  const taxPercentage = useTaxPercentage();
  const ignoredNames = listColumnNames(report.columns, null);
  const addressNames = listColumnNames(report.columns, 'siteAddress');
  return (
    <>
      <QuoteTotalNotices report={report} />
      {report.uncertainWords.length > 0 && (
        <Notice
          tone="warning"
          message={t('preview.uncertainWords', { words: report.uncertainWords.join(', ') })}
        />
      )}
      {report.shouldAddTax && <Notice tone="info" message={t('preview.taxAdded', { taxPercentage })} />}
      {!report.shouldAddTax && hasTaxRow(report) && <Notice tone="warning" message={t('preview.taxRow')} />}
      {addressNames.length > 1 && (
        <Notice tone="neutral" message={t('preview.joinedColumns', { names: addressNames.join(', ') })} />
      )}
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
