import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalJob } from '../../../shared/domain/records';
import { useCurrentMember, useMemberName } from '../../../shared/sync';
import { Avatar, ListGroup, ListRow } from '../../../shared/ui';

/** Tells a customer who shares their home. It renders nothing for a sole owner. */
export function JointOwnerRow({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('owners');
  const isJointOwner = useCurrentMember().id === job.jointOwnerId;
  const name = useMemberName(isJointOwner ? job.customerMemberId : job.jointOwnerId);
  if (!job.jointOwnerId || !name) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        title={t('sharedWith', { name })}
        subtitle={t('sharedHint')}
        maxLineCount={0}
        leading={<Avatar name={name} tone="info" />}
      />
    </ListGroup>
  );
}
