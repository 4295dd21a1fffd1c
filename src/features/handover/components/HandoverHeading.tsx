import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import { PendingPill, RecordHeading, StatusPill } from '../../../shared/ui';
import type { HandoverViewModel } from '../hooks/useHandover';

const PILLS_BY_JOB_STATUS = {
  pre_construction: { labelKey: 'status.notReady', tone: 'neutral' },
  construction: { labelKey: 'status.notReady', tone: 'neutral' },
  handover: { labelKey: 'status.ready', tone: 'info' },
  maintenance: { labelKey: 'status.signed', tone: 'success' },
  closed: { labelKey: 'status.signed', tone: 'success' },
} as const;

export function HandoverHeading({ viewModel }: { viewModel: HandoverViewModel }): ReactNode {
  const { t } = useTranslation('handover');
  const { job, jobStatus, handover, customerName, isCustomer } = viewModel;
  const { street, locality } = splitAddress(job.address);
  const { labelKey, tone } = PILLS_BY_JOB_STATUS[jobStatus];
  return (
    <RecordHeading
      title={street}
      subtitle={isCustomer ? locality : customerName}
      action={
        <PendingPill recordId={handover.id}>
          <StatusPill label={t(labelKey)} tone={tone} />
        </PendingPill>
      }
    />
  );
}
