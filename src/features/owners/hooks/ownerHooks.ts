import { useTranslation } from 'react-i18next';
import type { Job, Member } from '../../../shared/domain/records';
import { useRecord } from '../../../shared/sync';

/** For staff: the job's one or two owners, the first owner first. */
export function useOwners(job: Job | undefined): Member[] {
  const firstOwner = useRecord('member', job?.customerMemberId);
  const jointOwner = useRecord('member', job?.jointOwnerId);
  return [firstOwner, jointOwner].filter(owner => owner !== undefined);
}

export function useOwnerNames(job: Job | undefined): string | undefined {
  const { t } = useTranslation('owners');
  const [first, second] = useOwners(job).map(owner => owner.name);
  return second ? t('bothNames', { first, second }) : first;
}
