import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { JobStage } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { Card, Icon, ProgressSteps, Text } from '../../../shared/ui';
import { describeActualDates, describeChecklist, describePlannedDates } from '../domain/stageText';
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
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const noteCount = useRecordsBy('note', 'stageId', stage.id).length;
  // A highlighted stage's pill already says "Not started".
  const shouldShowActualDates = !isHighlighted || stage.actualStart !== null;
  const workText = joinDetails(
    shouldShowActualDates && describeActualDates(stage),
    describeChecklist(stage.checklist),
  );
  const planText = joinDetails(
    describePlannedDates(stage),
    noteCount > 0 && t('stage.noteCount', { count: noteCount }),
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
      {workText ? <Text variant="secondary">{workText}</Text> : null}
      {planText ? (
        <Text variant="caption" className="pt-0.5">
          {planText}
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
