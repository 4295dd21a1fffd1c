import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, ListScreen, Notice, ProgressSteps, RecordHeading } from '../../../shared/ui';
import type { ImportField } from '../domain/importReport';
import type { ImportDraft, ImportViewModel } from '../hooks/useImportScreen';
import { FileSettings } from './FileSettings';
import { formatColumnName } from './importLabels';
import { SelectRow } from './SelectRow';
import { StepFooter } from './StepFooter';

export function ColumnsStep({ model, draft }: { model: ImportViewModel; draft: ImportDraft }): ReactNode {
  const { t } = useTranslation('imports');
  const { fields, missingFields } = draft.report;
  const [missingField] = missingFields;
  const columns = draft.report.columns
    .map((column, index) => ({ ...column, index, id: String(index) }))
    .filter(column => column.header || column.sample);
  const fieldOptions = [
    { value: null, label: t('columns.ignore') },
    ...fields.map(({ name }) => ({ value: name, label: t(`fields.${name}`) })),
  ];
  return (
    <ListScreen
      header={<DetailHeader title={t(`kinds.${model.kind}.title`)} />}
      footer={
        <>
          {missingField && (
            <Notice tone="warning" message={t('columns.missing', { field: t(`fields.${missingField}`) })} />
          )}
          <StepFooter
            model={model}
            label={t('columns.next')}
            isDisabled={missingField !== undefined}
            onPress={model.showPreview}
          />
        </>
      }
      sections={[{ key: 'columns', title: t('columns.listTitle'), data: columns }]}
      renderItem={column => (
        <SelectRow<ImportField | null>
          title={formatColumnName(column, column.index)}
          subtitle={column.sample || t('columns.empty')}
          options={fieldOptions}
          value={column.field}
          onSelect={field => model.selectField(column.index, field)}
        />
      )}
    >
      <ProgressSteps steps={['complete', 'in_progress', 'not_started']} />
      <RecordHeading title={t('columns.title')} subtitle={t('columns.subtitle')} />
      <FileSettings model={model} draft={draft} />
    </ListScreen>
  );
}
