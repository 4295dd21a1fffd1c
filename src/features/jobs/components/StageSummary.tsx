import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { JobStage } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { Card, Icon, ProgressSteps, Text } from '../../../shared/ui';
import { describeActualDates, describePlannedDates, describeStageWork } from '../domain/stageText';
import { StageLateness } from './StageLateness';
import { StagePendingPill, StageStatePill } from './StagePills';

/** One stage of the staff timeline. Pressing it opens the stage. */
export function StageSummary({
  stage,
  isHighlighted,
}: {
  stage: JobStage;
  isHighlighted: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const workText = describeStageWork(stage.checklist, useRecordsBy('note', 'stageId', stage.id));
  // A highlighted stage's pill already says "Not started".
  const hasActualDatesText = !isHighlighted || stage.actualStart !== null;
  const datesText = joinDetails(
    describePlannedDates(stage),
    hasActualDatesText && describeActualDates(stage),
  );

  function openStage(): void {
    navigation.navigate('StageDetail', { stageId: stage.id });
  }

  const content = (
    <View>
      <View className="min-h-6 flex-row items-center gap-2">
        <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
          {stage.name}
        </Text>
        <StagePendingPill stageId={stage.id}>
          {isHighlighted ? (
            <StageStatePill stage={stage} />
          ) : (
            <Icon icon={ChevronRight} color="muted-foreground" size={18} />
          )}
        </StagePendingPill>
      </View>
      {datesText ? <Text variant="secondary">{datesText}</Text> : null}
      {workText ? (
        <Text variant="caption" className="pt-0.5">
          {workText}
        </Text>
      ) : null}
      <StageLateness stage={stage} />
    </View>
  );

  if (!isHighlighted) {
    return (
      <Pressable role="button" onPress={openStage} className="min-h-11 active:opacity-60">
        {content}
      </Pressable>
    );
  }
  return (
    <Card isHighlighted onPress={openStage} className="gap-3">
      {content}
      {stage.checklist.length > 0 && (
        <ProgressSteps steps={stage.checklist.map(item => (item.done ? 'complete' : 'not_started'))} />
      )}
    </Card>
  );
}
