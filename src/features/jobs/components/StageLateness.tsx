import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobStage } from '../../../shared/domain/records';
import { useToday } from '../../../shared/sync';
import { Text } from '../../../shared/ui';
import { countStageDaysLate } from '../domain/schedule';

/** Renders nothing unless `stage` is late. */
export function StageLateness({ stage }: { stage: JobStage }): ReactNode {
  const { t } = useTranslation('jobs');
  const lateDayCount = countStageDaysLate(stage, useToday());
  if (lateDayCount === 0) {
    return null;
  }
  return (
    <Text variant="secondaryStrong" color="error" className="pt-0.5">
      {t('schedule.late', { count: lateDayCount })}
    </Text>
  );
}
