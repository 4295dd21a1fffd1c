import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListGroup, ListRow, SwitchRow } from '../../../shared/ui';
import { hasPriceColumn } from '../domain/columnMapping';
import type { ImportDraft, ImportViewModel } from '../hooks/useImportScreen';
import { useTaxPercentage } from '../hooks/useTaxPercentage';
import { SelectRow } from './SelectRow';

const HEADER_CANDIDATE_COUNT = 30;

export function FileSettings({
  model,
  draft: { document, report },
}: {
  model: ImportViewModel;
  draft: ImportDraft;
}): ReactNode {
  const { t } = useTranslation('imports');
  const taxPercentage = useTaxPercentage();
  const headerOptions = report.rows
    .slice(0, HEADER_CANDIDATE_COUNT)
    .map(({ number, text }) => ({ value: number, label: t('rowNumber', { number }), description: text }));
  return (
    <ListGroup>
      <ListRow
        title={document.name || t('columns.unnamedFile')}
        subtitle={t('rowCount', { count: report.rows.length })}
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
        summary={<Button label={t('columns.changeFile')} variant="link" onPress={model.chooseFile} />}
      />
      {report.sheetNames.length > 1 && (
        <SelectRow
          title={t('columns.sheet')}
          options={report.sheetNames.map((name, index) => ({ value: index, label: name }))}
          value={report.sheetIndex ?? 0}
          onSelect={model.selectSheet}
        />
      )}
      <SelectRow
        title={t('columns.headerRow')}
        options={[{ value: 0, label: t('columns.noHeaderRow') }, ...headerOptions]}
        value={report.headerRowNumber}
        onSelect={model.selectHeaderRow}
      />
      {taxPercentage > 0 && hasPriceColumn(report.columns) && (
        <SwitchRow
          label={t('columns.addTax', { taxPercentage })}
          hint={t('columns.addTaxHint')}
          isOn={report.shouldAddTax}
          onChange={model.setShouldAddTax}
        />
      )}
    </ListGroup>
  );
}
