import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobTiming } from '../../../shared/domain/jobTiming';
import type { Job } from '../../../shared/domain/records';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { usePermission } from '../../../shared/sync';
import { Card, IconTile, InfoTile, InfoTileRow, ListRow, Text } from '../../../shared/ui';
import { useJobTiming } from '../hooks/useJobTiming';
import { PlanJobSheet } from './PlanJobSheet';

/** Explains days late that the expected finish does not include. */
function ProjectedFinishNote({ timing }: { timing: JobTiming }): ReactNode {
  const { t } = useTranslation('jobs');
  const { expectedFinish, projectedFinish, overdueStage, lateDayCount } = timing;
  if (lateDayCount === 0 || !projectedFinish || projectedFinish === expectedFinish) {
    return null;
  }
  const date = formatFullDate(projectedFinish);
  return (
    <Text variant="secondary">
      {overdueStage ? t('plan.projectedFinish', { name: overdueStage.name, date }) : t('plan.finishPassed')}
    </Text>
  );
}

/** The original and expected finish, and "Plan this job" while the job has no start date. */
export function JobFinishSummary({ job, onPress }: { job: Job; onPress?(): void }): ReactNode {
  const { t } = useTranslation('jobs');
  const timing = useJobTiming(job);
  const { expectedFinish } = timing;
  const canEdit = usePermission('manageSite');
  const planSheet = useDisclosure();
  const isBuilding = job.status === 'pre_construction' || job.status === 'construction';
  return (
    <>
      {job.originalFinish && expectedFinish && (
        <>
          <InfoTileRow>
            <InfoTile
              label={t('plan.originalFinish')}
              value={formatFullDate(job.originalFinish)}
              onPress={onPress}
            />
            <InfoTile
              label={t(isBuilding ? 'plan.expectedFinish' : 'plan.actualFinish')}
              value={formatFullDate(expectedFinish)}
              onPress={onPress}
            />
          </InfoTileRow>
          <ProjectedFinishNote timing={timing} />
        </>
      )}
      {isBuilding && !job.startDate && (
        <Card isFlush isHighlighted={canEdit}>
          <ListRow
            title={t(canEdit ? 'plan.title' : 'plan.unplanned')}
            subtitle={t(canEdit ? 'plan.prompt' : 'plan.readOnlyPrompt')}
            leading={<IconTile icon={CalendarPlus} tone={canEdit ? 'info' : 'neutral'} />}
            maxLineCount={0}
            onPress={canEdit ? planSheet.open : undefined}
          />
        </Card>
      )}
      {planSheet.isOpen && <PlanJobSheet job={job} onClose={planSheet.close} />}
    </>
  );
}
