import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { Button } from '../../../shared/ui';

/** Replaces a complete stage's screen with the job's current stage, or else with its handover. */
export function NextStageButton({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const { currentStage } = calculateJobProgress(useRecordsBy('jobStage', 'jobId', jobId));
  return (
    <Button
      label={currentStage ? t('stage.openStage', { name: currentStage.name }) : t('stage.openHandover')}
      variant="secondary"
      trailingIcon={ArrowRight}
      onPress={() =>
        currentStage
          ? navigation.replace('StageDetail', { stageId: currentStage.id })
          : navigation.replace('Handover', { jobId })
      }
    />
  );
}
