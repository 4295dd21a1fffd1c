import { useMemo } from 'react';
import { isOwnJob } from '../../../shared/domain/jobs';
import { sortBy } from '../../../shared/lib/collections';
import { useCurrentMember, useRecords } from '../../../shared/sync';
import { type AttentionGroup, KINDS_BY_ROLE } from '../domain/attentionKinds';
import {
  useClaimItems,
  useColourItems,
  useLateStageItems,
  useRequestItems,
  useVariationItems,
} from './itemHooks';

/** The groups of the member's role that have items. `isOwnOnly` limits them to "My jobs". */
export function useAttentionGroups(isOwnOnly: boolean): AttentionGroup[] {
  const { id: memberId, role } = useCurrentMember();
  const jobs = useRecords('job');
  const allJobsById = useMemo(() => new Map(jobs.map(job => [job.id, job])), [jobs]);
  const jobsById = useMemo(
    () => (isOwnOnly ? new Map([...allJobsById].filter(([, job]) => isOwnJob(job, memberId))) : allJobsById),
    [allJobsById, isOwnOnly, memberId],
  );
  const kinds = KINDS_BY_ROLE[role];
  const itemsByKind = {
    lateStages: useLateStageItems(jobsById),
    overdueColours: useColourItems(jobsById),
    waitingVariations: useVariationItems(jobsById),
    ...useClaimItems(jobsById, kinds.includes('draftClaims')),
    ...useRequestItems(jobsById, allJobsById),
  };
  return kinds
    .map(kind => ({ kind, items: sortBy(itemsByKind[kind], item => item.waitingSince) }))
    .filter(group => group.items.length > 0);
}
