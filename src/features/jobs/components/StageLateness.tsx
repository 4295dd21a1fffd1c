import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countStageDaysLate } from '../../../shared/domain/jobTiming';
import type { JobStage } from '../../../shared/domain/records';
import { useToday, useWorkingDays } from '../../../shared/sync';
import { Text } from '../../../shared/ui';

/** Renders nothing unless `stage` is late. */
export function StageLateness({ stage }: { stage: JobStage }): ReactNode {
  const { t } = useTranslation('jobs');
  const lateDayCount = countStageDaysLate(stage, useToday(), useWorkingDays());
  if (lateDayCount === 0) {
    return null;
  }
  return (
    <Text variant="secondaryStrong" color="error" className="pt-0.5">
      {t('schedule.late', { count: lateDayCount })}
    </Text>
  );
}
