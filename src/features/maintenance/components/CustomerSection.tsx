import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../shared/domain/records';
import { useRecord } from '../../../shared/sync';
import { ActionTiles, Section, useContactActions } from '../../../shared/ui';

/** The contact actions reach the owner who raised the request, or else the first owner. */
export function CustomerSection({ job, raisedBy }: { job: Job; raisedBy: string }): ReactNode {
  const { t } = useTranslation('maintenance');
  const isJointOwner = raisedBy === job.jointOwnerId;
  const customer = useRecord('member', isJointOwner ? raisedBy : job.customerMemberId);
  const lead = useRecord('lead', job.leadId);
  const contactActions = useContactActions({
    phone: isJointOwner ? customer?.phone : (lead?.phone ?? customer?.phone),
    email: customer?.email,
    address: job.address,
  });
  return (
    <Section title={t('detail.customer', { name: customer?.name ?? '' })}>
      <ActionTiles actions={contactActions} />
    </Section>
  );
}
