import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { JobProgress } from '../../../shared/domain/jobs';
import type { PortalJobStage } from '../../../shared/domain/records';
import { Text } from '../../../shared/ui';
import { describeDatesForCustomer } from '../domain/stageText';
import { CustomerStageNotes } from './CustomerStageNotes';
import { StageStatePill } from './StagePills';
import { TimelineItem } from './TimelineItem';

/** One stage of the customer's timeline, with its shared notes. */
export function CustomerStage({
  stage,
  progress,
}: {
  stage: PortalJobStage;
  progress: JobProgress;
}): ReactNode {
  const isHighlighted = stage === progress.currentStage || stage.state === 'in_progress';
  // Earlier stages show no photos, which keeps the current stage near the top of the screen.
  const latestCompleteStage = progress.orderedStages.filter(({ state }) => state === 'complete').at(-1);
  // Wrapping this in a Card only while highlighted would remount the notes, and close an open photo.
  const content = (
    <View className={clsx('gap-3', isHighlighted && 'rounded-2xl border border-primary-soft bg-card p-4')}>
      <View>
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="bodyStrong" className="shrink">
            {stage.name}
          </Text>
          {isHighlighted && <StageStatePill stage={stage} />}
        </View>
        <Text variant="secondary">{describeDatesForCustomer(stage)}</Text>
      </View>
      <CustomerStageNotes stage={stage} hasPreview={stage === latestCompleteStage} />
    </View>
  );
  // The negative margin cancels the list's item spacing, which would break the timeline's line.
  return (
    <View className="-mb-3">
      <TimelineItem state={stage.state} isLast={stage === progress.orderedStages.at(-1)}>
        {content}
      </TimelineItem>
    </View>
  );
}
