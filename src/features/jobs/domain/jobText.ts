import { t } from 'i18next';
import type { JobProgress } from '../../../shared/domain/jobs';
import type { PortalJob, PortalJobStage } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatFullDate, formatWeekdayDate } from '../../../shared/i18n/formatDates';

/** "J-0214" */
export function formatJobNumber(number: number): string {
  return `J-${String(number).padStart(4, '0')}`;
}

/** "Frame · due Fri 12 Mar", or what follows the last stage. */
export function describeCurrentWork(job: PortalJob, currentStage: PortalJobStage | undefined): string {
  if (job.maintenanceEndsOn) {
    return t('jobs:summary.maintenanceUntil', { date: formatFullDate(job.maintenanceEndsOn) });
  }
  if (!currentStage) {
    return t('jobs:summary.readyForHandover');
  }
  const { name, plannedEnd } = currentStage;
  return joinDetails(name, plannedEnd && t('jobs:summary.due', { date: formatWeekdayDate(plannedEnd) }));
}

/** When the customer can expect their home. An `expectedFinish` before `today` is not shown. */
export function describeFinish(
  job: PortalJob,
  { currentStage, expectedFinish }: JobProgress,
  today: string,
): string {
  if (job.handoverDate) {
    return t('jobs:summary.handedOver', { date: formatFullDate(job.handoverDate) });
  }
  if (!currentStage) {
    return t('jobs:summary.readyForHandover');
  }
  return expectedFinish && expectedFinish >= today
    ? t('jobs:summary.expectedFinish', { date: formatFullDate(expectedFinish) })
    : t('jobs:summary.finishUnknown');
}
