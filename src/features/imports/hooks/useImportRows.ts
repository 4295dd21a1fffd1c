import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChipOption, ListSection } from '../../../shared/ui';
import {
  countWrittenRows,
  getRowGroup,
  type ImportRow,
  ROW_GROUPS,
  type RowGroup,
} from '../domain/importReport';
import type { ImportDraft } from './useImportScreen';

type RowFilter = RowGroup | 'all';

interface ImportRowsViewModel {
  writtenCount: number;
  failedCount: number;
  sections: ListSection<ImportRow & { id: string }>[];
  filter: RowFilter;
  filterOptions: ChipOption<RowFilter>[];
  setFilter(filter: RowFilter): void;
}

export function useImportRows({ report, step }: ImportDraft): ImportRowsViewModel {
  const { t } = useTranslation(['imports', 'common']);
  const [filter, setFilter] = useState<RowFilter>('all');
  const sections = useMemo(() => {
    const rows = report.rows.map(row => ({ ...row, id: String(row.number) }));
    return ROW_GROUPS.map(group => ({
      key: group,
      title: t(step === 'result' ? `result.groups.${group}` : `preview.groups.${group}`),
      data: rows.filter(row => getRowGroup(row) === group),
    })).filter(section => section.data.length > 0);
  }, [report, step, t]);

  return {
    writtenCount: countWrittenRows(report),
    failedCount: sections.find(section => section.key === 'failed')?.data.length ?? 0,
    sections: sections.filter(section => filter === 'all' || section.key === filter),
    filter,
    filterOptions: [
      { value: 'all', label: t('common:states.all'), count: report.rows.length },
      ...sections.map(({ key, title, data }) => ({ value: key, label: title, count: data.length })),
    ],
    setFilter,
  };
}
