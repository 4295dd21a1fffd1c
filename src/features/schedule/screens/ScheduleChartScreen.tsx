import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailHeader, EmptyState, FilterChips, ListScreen, Screen } from '../../../shared/ui';
import { JobChartRow } from '../components/JobChartRow';
import { MonthAxis } from '../components/MonthAxis';
import { ChartLegend } from '../components/StageBars';
import { useScheduleChart } from '../hooks/useScheduleChart';

export function ScheduleChartScreen(): ReactNode {
  const { t } = useTranslation(['schedule', 'jobs']);
  const { hasJobs, scale, sections, filter, filterOptions, setFilter } = useScheduleChart();
  const titleBar = <DetailHeader title={t('chart.title')} />;

  if (!hasJobs) {
    return (
      <Screen header={titleBar} isRefreshable>
        <EmptyState icon={ChartGantt} title={t('chart.emptyTitle')} message={t('chart.emptyMessage')} />
      </Screen>
    );
  }
  // The axis stays in view. Its inset is the gutter, plus a row's border and padding.
  const header = (
    <>
      {titleBar}
      <View className="gap-2 px-5 pb-3 pt-2">
        <FilterChips
          label={t('jobs:list.filter')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
        <ChartLegend />
      </View>
      <View className="border-b border-border px-[37px] pb-1.5">
        <MonthAxis scale={scale} />
      </View>
    </>
  );
  return (
    <ListScreen
      header={header}
      sections={sections}
      renderItem={job => <JobChartRow job={job} scale={scale} />}
      emptyState={
        <EmptyState
          icon={ChartGantt}
          title={t(filter === 'late' ? 'chart.noLateTitle' : 'jobs:list.noOwnJobsTitle')}
          message={t(filter === 'late' ? 'chart.noLateMessage' : 'jobs:list.noOwnJobsMessage')}
        />
      }
    />
  );
}
