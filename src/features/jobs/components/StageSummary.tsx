import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { countDoneItems } from '../../../shared/domain/checklists';
import type { JobStage } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { Card, Icon, ProgressSteps, Text } from '../../../shared/ui';
import { describeActualDates, describePlannedDates } from '../domain/stageText';
import { StageLateness } from './StageLateness';
import { StagePendingPill, StageStatePill } from './StagePills';

function StageTitle({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  return (
    <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="bodyStrong" className="shrink">
        {name}
      </Text>
      {children}
    </View>
  );
}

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
  const noteText = noteCount > 0 && t('stage.noteCount', { count: noteCount });
  const planText = describePlannedDates(stage);
  const actualText = describeActualDates(stage);

  function openStage(): void {
    navigation.navigate('StageDetail', { stageId: stage.id });
  }

  if (!isHighlighted) {
    return (
      <Pressable role="button" onPress={openStage} className="min-h-11 active:opacity-60">
        <StageTitle name={stage.name}>
          <StagePendingPill stageId={stage.id}>
            <View className="flex-row items-center gap-1">
              {noteText && <Text variant="caption">{noteText}</Text>}
              <Icon icon={ChevronRight} color="muted-foreground" size={18} />
            </View>
          </StagePendingPill>
        </StageTitle>
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Text variant="secondary">{actualText}</Text>
          {planText ? <Text variant="caption">{planText}</Text> : null}
        </View>
        <StageLateness stage={stage} />
      </Pressable>
    );
  }
  // The pill already says "Not started".
  const workText = joinDetails(stage.actualStart && actualText, noteText);
  return (
    <Card isHighlighted onPress={openStage} className="gap-2">
      <View>
        <StageTitle name={stage.name}>
          <StagePendingPill stageId={stage.id}>
            <StageStatePill stage={stage} />
          </StagePendingPill>
        </StageTitle>
        {planText ? <Text variant="secondary">{planText}</Text> : null}
        {workText ? <Text variant="secondary">{workText}</Text> : null}
        <StageLateness stage={stage} />
      </View>
      {stage.checklist.length > 0 && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressSteps steps={stage.checklist.map(item => (item.done ? 'complete' : 'not_started'))} />
          </View>
          <Text variant="captionStrong" isAmount>
            {t('checklist.progress', {
              doneCount: countDoneItems(stage.checklist),
              total: stage.checklist.length,
            })}
          </Text>
        </View>
      )}
    </Card>
  );
}
