import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../../shared/sync';
import {
  DetailHeader,
  FilterChips,
  IconTile,
  ListScreen,
  ProgressSteps,
  RecordHeading,
} from '../../../shared/ui';
import { useImportRows } from '../hooks/useImportRows';
import type { ImportDraft, ImportViewModel } from '../hooks/useImportScreen';
import { ImportRowItem } from './ImportRowItem';
import { PreviewNotices } from './PreviewNotices';
import { StepFooter } from './StepFooter';

/** Accounts for every row of the file, before the import and after it. */
export function RowsStep({ model, draft }: { model: ImportViewModel; draft: ImportDraft }): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const formatMoney = useMoneyFormatter();
  const { writtenCount, failedCount, sections, filter, filterOptions, setFilter } = useImportRows(draft);
  const isResult = draft.step === 'result';
  const step = isResult ? 'result' : 'preview';
  const records = t(`kinds.${model.kind}.count`, { count: writtenCount });
  const remainingCount = draft.report.rows.length - writtenCount - failedCount;
  const summaries = [
    failedCount > 0 ? t(`${step}.failedCount`, { count: failedCount }) : t(`${step}.subtitle`),
    ...(remainingCount > 0 ? [t('remainingCount', { count: remainingCount })] : []),
  ];
  const previewAction =
    writtenCount > 0
      ? { label: t('preview.confirm', { records }), onPress: model.confirmImport }
      : { label: t('preview.chooseAnother'), onPress: model.chooseFile };
  const mainAction = isResult
    ? { label: t('common:actions.done'), onPress: model.closeScreen }
    : previewAction;
  return (
    <ListScreen
      header={<DetailHeader title={t(`kinds.${model.kind}.title`)} />}
      footer={<StepFooter model={model} {...mainAction} />}
      sections={sections}
      renderItem={row => <ImportRowItem row={row} formatMoney={formatMoney} />}
    >
      <ProgressSteps steps={['complete', 'complete', isResult ? 'complete' : 'in_progress']} />
      <RecordHeading
        title={writtenCount > 0 ? t(`${step}.title`, { records }) : t('nothingNew')}
        subtitle={summaries.join(' ')}
        action={isResult && <IconTile icon={CircleCheck} tone="success" />}
      />
      {!isResult && <PreviewNotices report={draft.report} />}
      <FilterChips label={t('rowFilter')} options={filterOptions} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
