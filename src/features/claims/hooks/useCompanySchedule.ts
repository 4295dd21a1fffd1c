import { sortByOrder } from '../../../shared/domain/ordering';
import { useCompany, useRecord, useRecordsBy } from '../../../shared/sync';
import type { SchedulePayload } from '../application/billingMutations';
import { addToLastRow, calculateOrphanedPercent, listScheduleRows } from '../domain/schedules';

/** `rows` are the schedule as a job converted now would get it. */
export function useCompanySchedule(): (SchedulePayload & { orphanedPercent: string }) | undefined {
  const settings = useRecord('billingSettings', useCompany().id);
  const templates = useRecordsBy('stageTemplate', 'archived', false);
  if (!settings) {
    return undefined;
  }
  const { id, depositPercent, stageShares } = settings;
  const storedRows = listScheduleRows(settings, sortByOrder(templates));
  const orphanedPercent = calculateOrphanedPercent(settings, storedRows);
  return {
    id,
    rows: addToLastRow(storedRows, orphanedPercent),
    expectedValues: { depositPercent, stageShares },
    orphanedPercent,
  };
}
