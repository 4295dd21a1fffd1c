import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import { FilterChips } from '../../../shared/ui';
import { useCustomerJob } from '../hooks/useCustomerJob';

/** Renders nothing unless the customer has several jobs. */
export function JobSwitcher(): ReactNode {
  const { t } = useTranslation('customerJob');
  const { job, jobs, selectJob } = useCustomerJob();
  if (!job || jobs.length < 2) {
    return null;
  }
  const options = jobs.map(({ id, address }) => ({ value: id, label: splitAddress(address).street }));
  return <FilterChips label={t('switcherLabel')} options={options} value={job.id} onChange={selectJob} />;
}
