import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { JobProgress } from '../../../shared/domain/jobs';
import type { JobStage } from '../../../shared/domain/records';
import { StageSummary } from './StageSummary';
import { TimelineItem } from './TimelineItem';

export function StageTimeline({ progress }: { progress: JobProgress<JobStage> }): ReactNode {
  const { orderedStages, currentStage } = progress;
  return (
    <View className="py-1">
      {orderedStages.map(stage => (
        <TimelineItem key={stage.id} state={stage.state} isLast={stage === orderedStages.at(-1)}>
          <StageSummary
            stage={stage}
            isHighlighted={stage === currentStage || stage.state === 'in_progress'}
          />
        </TimelineItem>
      ))}
    </View>
  );
}
