import { useMemo } from 'react';
import { listPaperwork, type Paperwork } from '../../../shared/domain/documents';
import type { DocumentRevision } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { useClosedJobRecords, useCompany, useJob, useRecords, useRecordsBy } from '../../../shared/sync';

/** The first is the current one. */
export function useRevisions(documentId: string): DocumentRevision[] {
  const revisions = useRecordsBy('documentRevision', 'documentId', documentId);
  return sortBy(revisions, revision => revision.number, 'descending');
}

export function usePaperwork(jobId: string): Paperwork[] {
  const job = useJob(jobId);
  useClosedJobRecords(jobId);
  const company = useCompany();
  const selections = useRecordsBy('selection', 'jobId', jobId);
  const categories = useRecords('colourCategory');
  const options = useRecords('colourOption');
  const [handover] = useRecordsBy('handover', 'jobId', jobId);
  const defects = useRecordsBy('defect', 'jobId', jobId);
  return useMemo(
    () => (job ? listPaperwork({ job, company, selections, categories, options, handover, defects }) : []),
    [job, company, selections, categories, options, handover, defects],
  );
}
