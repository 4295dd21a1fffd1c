import { useMemo } from 'react';
import type { Job } from '../../../shared/domain/records';
import { groupByJob } from '../../../shared/lib/collections';
import { useCompany, useRecords, useRecordsBy, useToday } from '../../../shared/sync';
import { buildSelectionDetails } from '../domain/selectionDetails';
import { summarizeSelections } from '../domain/summarizeSelections';

/** Returns the jobs of `jobsById` that are not handed over and whose colours are overdue. */
export function useOverdueSelections(jobsById: ReadonlyMap<string, Job>): { job: Job; dueDate: string }[] {
  const openSelections = useRecordsBy('selection', 'status', 'open');
  const unlockEvents = useRecordsBy('event', 'kind', 'colours_unlocked');
  const categories = useRecords('colourCategory');
  const options = useRecords('colourOption');
  const { selectionDeadlineDays, timezone } = useCompany();
  const today = useToday();
  return useMemo(
    () =>
      [...groupByJob(openSelections)].flatMap(([jobId, selections]) => {
        const job = jobsById.get(jobId);
        if (!job || job.handoverDate) {
          return [];
        }
        const details = buildSelectionDetails(selections, categories, options);
        const events = unlockEvents.filter(event => event.jobId === jobId);
        const deadlineInputs = {
          contractDate: job.contractDate,
          selectionDeadlineDays,
          today,
          timezone,
          events,
        };
        const { isOverdue, dueDate } = summarizeSelections(details, deadlineInputs);
        return isOverdue ? { job, dueDate } : [];
      }),
    [jobsById, openSelections, unlockEvents, categories, options, selectionDeadlineDays, today, timezone],
  );
}
