import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { addDays } from '../../../shared/domain/dates';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import { countStageDaysLate } from '../../../shared/domain/jobTiming';
import type { JobStage } from '../../../shared/domain/records';
import { useToday, useWorkingDays } from '../../../shared/sync';
import { Text } from '../../../shared/ui';
import { calculateSpan } from '../domain/timeScale';
import type { Viewport } from '../hooks/useTimeline';
import { BAR_STYLES, MARK_CLASSES } from './chartMarks';
import {
  MIN_LABELLED_WIDTH,
  StickyLabel,
  TimelineBlock,
  TimelineLayer,
  TimelineMarker,
} from './TimelineLayer';

interface StageBarProps {
  viewport: Viewport;
  stage: JobStage;
}

interface PlannedBarProps extends StageBarProps {
  isOverdue: boolean;
  hasLabel: boolean;
}

function PlannedBar({ viewport, stage, isOverdue, hasLabel }: PlannedBarProps): ReactNode {
  const firstDate = stage.plannedStart ?? stage.plannedEnd;
  const lastDate = stage.plannedEnd ?? stage.plannedStart;
  if (!firstDate || !lastDate) {
    return null;
  }
  const range = { firstDate, lastDate };
  const span = calculateSpan(viewport.scale, range);
  const { boxClass, textColor } = BAR_STYLES[isOverdue ? 'overdue' : stage.state];
  return (
    <TimelineBlock
      viewport={viewport}
      range={range}
      className={`bottom-3.5 top-1 min-w-1 justify-center overflow-hidden rounded-md border ${boxClass}`}
    >
      {hasLabel && span.width >= MIN_LABELLED_WIDTH && (
        <StickyLabel viewport={viewport} span={span}>
          <Text
            variant="captionStrong"
            color={textColor}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="pl-1.5"
          >
            {stage.name}
          </Text>
        </StickyLabel>
      )}
    </TimelineBlock>
  );
}

function ActualLine({ viewport, stage, today }: StageBarProps & { today: string }): ReactNode {
  const firstDate = stage.actualStart;
  const lastDate = stage.state === 'in_progress' ? today : stage.actualEnd;
  return (
    firstDate &&
    lastDate && (
      <TimelineBlock
        viewport={viewport}
        range={{ firstDate, lastDate }}
        className={`bottom-1.5 min-w-1 ${MARK_CLASSES.actual}`}
      />
    )
  );
}

interface StageBarsProps {
  viewport: Viewport;
  stages: readonly JobStage[];
  /** Marked, with a line from it to the finish of `stages` if that is later. */
  dueFinish: string | null;
  hasLabels?: boolean;
}

/** One track of a chart: the planned dates as bars, and the actual dates as lines below them. */
export function StageBars({ viewport, stages, dueFinish, hasLabels = false }: StageBarsProps): ReactNode {
  const today = useToday();
  const workingDays = useWorkingDays();
  const { orderedStages, expectedFinish } = calculateJobProgress(stages);
  return (
    <View className={hasLabels ? 'h-[42px]' : 'h-[34px]'}>
      <TimelineLayer viewport={viewport}>
        <TimelineMarker viewport={viewport} date={today}>
          <View className={MARK_CLASSES.today} />
        </TimelineMarker>
        {orderedStages.map(stage => (
          <Fragment key={stage.id}>
            <PlannedBar
              viewport={viewport}
              stage={stage}
              isOverdue={countStageDaysLate(stage, today, workingDays) > 0}
              hasLabel={hasLabels}
            />
            <ActualLine viewport={viewport} stage={stage} today={today} />
          </Fragment>
        ))}
        {dueFinish && expectedFinish && (
          <>
            <TimelineBlock
              viewport={viewport}
              range={{ firstDate: addDays(dueFinish, 1), lastDate: expectedFinish }}
              className={`bottom-1.5 ${MARK_CLASSES.late}`}
            />
            <TimelineMarker viewport={viewport} date={dueFinish}>
              <View className={`mb-1 mt-auto ${MARK_CLASSES.dueFinish}`} />
            </TimelineMarker>
          </>
        )}
      </TimelineLayer>
    </View>
  );
}
