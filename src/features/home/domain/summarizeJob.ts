import { t } from 'i18next';
import { hasMaintenanceEnded, type JobProgress } from '../../../shared/domain/jobs';
import type { PortalJob, PortalJobStage } from '../../../shared/domain/records';
import { formatFullDate, formatWeekdayDate } from '../../../shared/i18n/formatDates';

interface DateFact {
  label: string;
  value: string;
}

interface JobSummary {
  subtitle: string;
  facts: DateFact[];
}

function createFact(label: string, date: string | null, formatDate = formatFullDate): DateFact {
  return { label, value: date ? formatDate(date) : t('home:job.toBeConfirmed') };
}

function getNextPlannedDate(currentStage: PortalJobStage, orderedStages: PortalJobStage[]): DateFact {
  const upcomingStage = orderedStages.find(stage => stage.state === 'not_started');
  if (upcomingStage && (upcomingStage.plannedStart || !currentStage.plannedEnd)) {
    return createFact(
      t('home:job.next', { stage: upcomingStage.name }),
      upcomingStage.plannedStart,
      formatWeekdayDate,
    );
  }
  return createFact(
    t('home:job.stageDue', { stage: currentStage.name }),
    currentStage.plannedEnd,
    formatWeekdayDate,
  );
}

export function summarizeJob(job: PortalJob, progress: JobProgress, today: string): JobSummary {
  const { orderedStages, currentStage, percentComplete, expectedFinish } = progress;
  if (job.handoverDate) {
    const coverLabel = t(
      hasMaintenanceEnded(job.maintenanceEndsOn, today) ? 'home:job.coverEnded' : 'home:job.coverEnds',
    );
    return {
      subtitle: t('home:job.handedOver'),
      facts: [
        createFact(t('home:job.handoverDate'), job.handoverDate),
        createFact(coverLabel, job.maintenanceEndsOn),
      ],
    };
  }
  if (!currentStage) {
    return {
      subtitle: t('home:job.built'),
      facts: [
        createFact(t('home:job.contractDate'), job.contractDate),
        createFact(t('home:job.finished'), expectedFinish),
      ],
    };
  }
  return {
    subtitle: t('home:job.stagePosition', {
      number: orderedStages.indexOf(currentStage) + 1,
      total: orderedStages.length,
      percent: percentComplete,
    }),
    facts: [
      getNextPlannedDate(currentStage, orderedStages),
      createFact(
        t('home:job.expectedFinish'),
        expectedFinish && expectedFinish >= today ? expectedFinish : null,
      ),
    ],
  };
}
