import { t } from 'i18next';
import type { JobStage, PortalJobStage } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatDateRange, formatShortDate } from '../../../shared/i18n/formatDates';
import type { PlannedDates } from './stageSchemas';

export function isPinned({ pinnedStart, pinnedEnd }: JobStage): boolean {
  return pinnedStart !== null || pinnedEnd !== null;
}

export function describePlannedDates({ plannedStart, plannedEnd }: Partial<PlannedDates>): string {
  if (plannedStart && plannedEnd) {
    return t('jobs:dates.plannedRange', { range: formatDateRange(plannedStart, plannedEnd) });
  }
  if (plannedStart) {
    return t('jobs:dates.plannedStart', { date: formatShortDate(plannedStart) });
  }
  return plannedEnd ? t('jobs:dates.plannedEnd', { date: formatShortDate(plannedEnd) }) : '';
}

/** "Finished 15 Jan", "Started 11 Jan", or the state of a stage with neither date. */
export function describeActualDates({ state, actualStart, actualEnd }: PortalJobStage): string {
  if (actualEnd) {
    return t('jobs:dates.finished', { date: formatShortDate(actualEnd) });
  }
  return actualStart
    ? t('jobs:dates.started', { date: formatShortDate(actualStart) })
    : t(`jobs:state.${state}`);
}

/** The plan of a stage that has not started, and otherwise its actual date. */
export function describeDatesForCustomer(stage: PortalJobStage): string {
  if (stage.state === 'not_started') {
    return describePlannedDates(stage) || t('jobs:dates.unplanned');
  }
  const plannedEnd = stage.state === 'in_progress' ? stage.plannedEnd : null;
  return joinDetails(describeActualDates(stage), describePlannedDates({ plannedEnd }));
}
