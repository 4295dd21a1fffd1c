import { useTranslation } from 'react-i18next';
import type { Selection } from '../../../shared/domain/records';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { sortBy } from '../../../shared/lib/collections';
import { useCurrentMember, useJob, useMemberName } from '../../../shared/sync';

function useActorName(memberId: string | null | undefined): string | undefined {
  const { t } = useTranslation('colours');
  const name = useMemberName(memberId);
  return useCurrentMember().id === memberId ? t('you') : name;
}

/** Null unless the job has two owners. */
export function useChosenByText({ jobId, chosenBy }: Selection): string | null {
  const { t } = useTranslation('colours');
  const job = useJob(jobId);
  const name = useActorName(chosenBy);
  return job?.jointOwnerId && name ? t('chosenBy', { name }) : null;
}

/** Describes the latest submission. Null if there is none, or its customer is no longer an owner. */
export function useSubmittedByText(selections: readonly Selection[]): string | null {
  const { t } = useTranslation('colours');
  const [latest] = sortBy(selections, selection => selection.lockedAt ?? '', 'descending');
  const name = useActorName(latest?.submittedBy);
  return latest?.lockedAt && name ? t('submittedBy', { name, date: formatFullDate(latest.lockedAt) }) : null;
}
