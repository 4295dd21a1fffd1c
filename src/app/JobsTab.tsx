import type { ReactNode } from 'react';
import { AttentionSummary } from '../features/attention';
import { JobsScreen } from '../features/jobs';

/** Composed here, because `attention` depends on features that import `jobs`. */
export function JobsTab(): ReactNode {
  return <JobsScreen renderSummary={isOwnOnly => <AttentionSummary isOwnOnly={isOwnOnly} />} />;
}
