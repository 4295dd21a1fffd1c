import type { PropsWithChildren, ReactNode } from 'react';
import { translateError } from '../../i18n/translateError';
import { useClosedJobRecords } from '../../sync';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Holds back `children`, such as an empty state, until a closed job's detail is on the phone. */
export function JobDetailGate({ jobId, children }: PropsWithChildren<{ jobId: string }>): ReactNode {
  const { isEnabled, error, refetch } = useClosedJobRecords(jobId);
  if (!isEnabled) {
    return children;
  }
  return error ? <ErrorState message={translateError(error)} onRetry={refetch} /> : <Skeleton />;
}
