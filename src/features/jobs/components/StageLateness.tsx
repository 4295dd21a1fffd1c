import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countStageDaysLate } from '../../../shared/domain/jobTiming';
import type { JobStage } from '../../../shared/domain/records';
import { useToday, useWorkingDays } from '../../../shared/sync';
import { Text } from '../../../shared/ui';

/** Renders nothing unless `stage` is late. */
export function StageLateness({ stage, action }: { stage: JobStage; action?: ReactNode }): ReactNode {
  const { t } = useTranslation('jobs');
  const lateDayCount = countStageDaysLate(stage, useToday(), useWorkingDays());
  if (lateDayCount === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-0.5">
      <Text variant="secondaryStrong" color="error">
        {t('schedule.late', { count: lateDayCount })}
      </Text>
      {action}
    </View>
  );
}
