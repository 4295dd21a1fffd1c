import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import type { Job } from '../../../shared/domain/records';
import { useRecord, useWorkspace } from '../../../shared/sync';
import { type AsyncAction, useAction, useConfirm, useToast } from '../../../shared/ui';

export function usePortalInvite(job: Job): AsyncAction {
  const { t } = useTranslation('emailHold');
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const owners = [useRecord('member', job.customerMemberId), useRecord('member', job.jointOwnerId)];
  const emails = owners.flatMap(owner => owner?.email || []).join(', ');

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('confirmTitle'),
      message: t('confirmMessage', { emails }),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) {
      const path = { job_id: job.id };
      await workspace.sendOnline(buildRequest('post', '/jobs/{job_id}/portal-invite', { path }));
      showToast(t('invited', { emails }));
    }
  });
}
