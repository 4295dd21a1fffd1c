import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import type { PortalJob } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { Observable, useObservable } from '../../../shared/lib/Observable';
import { useRequiredContext } from '../../../shared/lib/useRequiredContext';
import { useRecords } from '../../../shared/sync';

interface CustomerJobSelection {
  /** Undefined until the builder has started a job. */
  job: PortalJob | undefined;
  /** Newest first. */
  jobs: PortalJob[];
  selectJob(jobId: string): void;
}

const SelectedJobIdContext = createContext<Observable<string | null> | null>(null);

export function CustomerJobProvider({ children }: PropsWithChildren): ReactNode {
  const [selectedJobId] = useState(() => new Observable<string | null>(null));
  return <SelectedJobIdContext value={selectedJobId}>{children}</SelectedJobIdContext>;
}

/** The job that every customer tab shows. */
export function useCustomerJob(): CustomerJobSelection {
  const selection = useRequiredContext(SelectedJobIdContext, 'SelectedJobIdContext');
  const selectedJobId = useObservable(selection);
  const jobs = sortBy(useRecords('portalJob'), job => job.number, 'descending');
  return {
    job: jobs.find(job => job.id === selectedJobId) ?? jobs[0],
    jobs,
    selectJob: jobId => selection.setValue(jobId),
  };
}
