import ListChecks from 'lucide-react-native/icons/list-checks';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Job, JobStage } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { ActionSheet, Icon, Text } from '../../../shared/ui';
import { describeActualDates, describePlannedDates, isPinned, useStagePlanEditor } from '../../jobs';
import type { TimeScale } from '../domain/timeScale';
import { StageBars } from './StageBars';

interface StageChartRowProps {
  job: Job;
  stage: JobStage;
  scale: TimeScale;
  today: string;
}

export function StageChartRow({ job, stage, scale, today }: StageChartRowProps): ReactNode {
  const { t } = useTranslation(['schedule', 'jobs']);
  const { navigate } = useAppNavigation();
  const menu = useDisclosure();
  const { actions, sheet } = useStagePlanEditor(job, stage);
  const openAction = {
    label: t('job.openStage'),
    icon: ListChecks,
    onPress: () => navigate('StageDetail', { stageId: stage.id }),
  };
  const datesText = joinDetails(
    describePlannedDates(stage),
    stage.state !== 'not_started' && describeActualDates(stage),
    isPinned(stage) && t('jobs:stage.pinned'),
  );
  return (
    <>
      <Pressable
        role="button"
        onPress={actions.length > 0 ? menu.open : openAction.onPress}
        className="min-h-11 justify-center px-4 py-2.5 active:bg-muted"
      >
        <View className="flex-row items-center gap-1.5">
          <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
            {stage.name}
          </Text>
          {isPinned(stage) && <Icon icon={Pin} color="muted-foreground" size={14} />}
          <Text variant="secondary" isAmount>
            {t('job.dayCount', { count: stage.durationDays })}
          </Text>
        </View>
        {datesText ? (
          <>
            <Text variant="caption" className="pb-1">
              {datesText}
            </Text>
            <StageBars scale={scale} stages={[stage]} dueFinish={job.dueFinish} today={today} />
          </>
        ) : null}
      </Pressable>
      {menu.isOpen && (
        <ActionSheet title={stage.name} actions={[...actions, openAction]} onClose={menu.close} />
      )}
      {sheet}
    </>
  );
}
