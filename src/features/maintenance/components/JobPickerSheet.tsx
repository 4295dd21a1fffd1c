import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../shared/domain/records';
import { joinDetails, normalizeForSearch, splitAddress } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecords } from '../../../shared/sync';
import { OptionSheet } from '../../../shared/ui';

/** Asks which of `jobs` a new request is for, and opens its form. */
export function JobPickerSheet({ jobs, onClose }: { jobs: readonly Job[]; onClose(): void }): ReactNode {
  const { t } = useTranslation('maintenance');
  const navigation = useAppNavigation();
  const namesByMemberId = new Map(useRecords('member').map(member => [member.id, member.name]));
  const options = sortBy(jobs, job => normalizeForSearch(job.address)).map(job => {
    const { street, locality } = splitAddress(job.address);
    return {
      value: job.id,
      label: street,
      description: joinDetails(namesByMemberId.get(job.customerMemberId), locality),
    };
  });
  return (
    <OptionSheet
      title={t('list.chooseJob')}
      options={options}
      onSelect={jobId => navigation.navigate('RequestForm', { jobId })}
      onClose={onClose}
    />
  );
}
