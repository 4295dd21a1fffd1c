import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { DetailHeader, EmptyState, FilterChips, Screen, ScreenFrame } from '../../../shared/ui';
import { useSyncRefreshControl } from '../../../shared/ui/layout/useSyncRefreshControl';
import { JobChartRow } from '../components/JobChartRow';
import { TimelineFrame } from '../components/TimelineFrame';
import { TimelineToolbar } from '../components/TimelineToolbar';
import { useScheduleChart } from '../hooks/useScheduleChart';

const SCREENFUL_ROW_COUNT = 8;

export function ScheduleChartScreen(): ReactNode {
  const { t } = useTranslation(['schedule', 'jobs']);
  const { hasJobs, timeline, visibleJobs, filter, filterOptions, setFilter } = useScheduleChart();
  const refreshControl = useSyncRefreshControl();
  const titleBar = <DetailHeader title={t('chart.title')} />;

  if (!hasJobs) {
    return (
      <Screen header={titleBar} isRefreshable>
        <EmptyState icon={ChartGantt} title={t('chart.emptyTitle')} message={t('chart.emptyMessage')} />
      </Screen>
    );
  }
  const header = (
    <>
      {titleBar}
      <View className="border-b border-border px-5 py-1.5">
        <FilterChips
          label={t('jobs:list.filter')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      </View>
    </>
  );
  return (
    <ScreenFrame header={header} footer={visibleJobs.length > 0 && <TimelineToolbar timeline={timeline} />}>
      {visibleJobs.length > 0 ? (
        <TimelineFrame timeline={timeline}>
          <FlatList
            data={visibleJobs}
            renderItem={({ item }) => <JobChartRow job={item} viewport={timeline.viewport} />}
            initialNumToRender={SCREENFUL_ROW_COUNT}
            maxToRenderPerBatch={SCREENFUL_ROW_COUNT}
            windowSize={5}
            refreshControl={refreshControl}
          />
        </TimelineFrame>
      ) : (
        <View className="flex-1 px-5">
          <EmptyState
            icon={ChartGantt}
            title={t(filter === 'late' ? 'chart.noLateTitle' : 'jobs:list.noOwnJobsTitle')}
            message={t(filter === 'late' ? 'chart.noLateMessage' : 'jobs:list.noOwnJobsMessage')}
          />
        </View>
      )}
    </ScreenFrame>
  );
}
