import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays } from '../../../shared/domain/dates';
import type { JobStage } from '../../../shared/domain/records';
import { Text } from '../../../shared/ui';
import { calculateSpan, type TimeScale } from '../domain/timeScale';

const FILL_CLASSES = {
  planned: 'bg-primary-soft',
  late: 'bg-destructive',
  actual: 'bg-positive',
  today: 'bg-foreground',
};

interface BarProps {
  scale: TimeScale;
  firstDate: string | null;
  lastDate: string | null;
  className: string;
}

function Bar({ scale, firstDate, lastDate, className }: BarProps): ReactNode {
  const span = firstDate && lastDate ? calculateSpan(scale, firstDate, lastDate) : null;
  if (!span?.width) {
    return null;
  }
  return (
    <View
      className="absolute inset-y-0 min-w-1 pr-px"
      style={{ left: `${span.left}%`, width: `${span.width}%` }}
    >
      <View className={clsx('flex-1 rounded-sm', className)} />
    </View>
  );
}

function DateLine({
  scale,
  date,
  className,
}: {
  scale: TimeScale;
  date: string;
  className: string;
}): ReactNode {
  const { left } = calculateSpan(scale, date, date);
  return <View className={clsx('absolute inset-y-0', className)} style={{ left: `${left}%` }} />;
}

interface StageBarsProps {
  scale: TimeScale;
  stages: readonly JobStage[];
  dueFinish: string | null;
  today: string;
}

/** Planned dates above actual ones. It is decorative: the caller states the dates in text. */
export function StageBars({ scale, stages, dueFinish, today }: StageBarsProps): ReactNode {
  const firstLateDate = dueFinish && addDays(dueFinish, 1);
  return (
    <View aria-hidden className="gap-0.5 py-1.5">
      {scale.tickDates.map(date => (
        <DateLine key={date} scale={scale} date={date} className="w-px bg-border" />
      ))}
      <View className="h-2.5">
        {stages.map(({ id, plannedStart, plannedEnd }) => (
          <Bar
            key={id}
            scale={scale}
            firstDate={plannedStart ?? plannedEnd}
            lastDate={plannedEnd ?? plannedStart}
            className={FILL_CLASSES.planned}
          />
        ))}
        {stages.map(({ id, plannedStart, plannedEnd }) => (
          <Bar
            key={id}
            scale={scale}
            firstDate={
              firstLateDate && plannedStart && plannedStart > firstLateDate ? plannedStart : firstLateDate
            }
            lastDate={plannedEnd}
            className={FILL_CLASSES.late}
          />
        ))}
      </View>
      <View className="h-2.5">
        {stages.map(({ id, state, actualStart, actualEnd }) => (
          <Bar
            key={id}
            scale={scale}
            firstDate={actualStart}
            lastDate={state === 'in_progress' ? today : actualEnd}
            className={FILL_CLASSES.actual}
          />
        ))}
      </View>
      <DateLine scale={scale} date={today} className={clsx('w-0.5', FILL_CLASSES.today)} />
    </View>
  );
}

export function ChartLegend(): ReactNode {
  const { t } = useTranslation('schedule');
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
      {(['planned', 'actual', 'late', 'today'] as const).map(key => (
        <View key={key} className="flex-row items-center gap-1.5">
          <View className={clsx(key === 'today' ? 'h-3 w-0.5' : 'size-2.5 rounded-sm', FILL_CLASSES[key])} />
          <Text variant="caption">{t(`legend.${key}`)}</Text>
        </View>
      ))}
    </View>
  );
}
