import { useTranslation } from 'react-i18next';
import { buildJobInput } from '../../../shared/domain/jobInput';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import { planJob } from '../../../shared/domain/planner';
import type { Delay, Job } from '../../../shared/domain/records';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { useRecordsBy, useWorkingDays } from '../../../shared/sync';

/** Describes the job's finish once `delay` is saved, in place of the record `delayId` if there is one. */
export function useFinishPreview(
  job: Job,
  delayId: string | undefined,
  delay: Pick<Delay, 'stageId' | 'dayCount'>,
): string {
  const { t } = useTranslation('delays');
  const stages = useRecordsBy('jobStage', 'jobId', job.id);
  const variations = useRecordsBy('variation', 'jobId', job.id);
  const delays = [...useRecordsBy('delay', 'jobId', job.id).filter(({ id }) => id !== delayId), delay];
  const oldFinish = calculateJobProgress(stages).expectedFinish;
  const newFinish = planJob(
    buildJobInput({ job, stages, delays, variations }),
    useWorkingDays(),
  ).expectedFinish;
  if (!oldFinish || !newFinish) {
    return t('form.finishUnknown');
  }
  return newFinish === oldFinish
    ? t('form.finishStays', { date: formatShortDate(oldFinish) })
    : t('form.finishMoves', { oldDate: formatShortDate(oldFinish), newDate: formatShortDate(newFinish) });
}
