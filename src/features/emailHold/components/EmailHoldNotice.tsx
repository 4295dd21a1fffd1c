import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../shared/domain/records';
import { usePermission, useRecord } from '../../../shared/sync';
import { Button, Notice } from '../../../shared/ui';
import { usePortalInvite } from '../hooks/usePortalInvite';

interface EmailHoldNoticeProps {
  jobId: string;
  /** What the surrounding screen would otherwise have e-mailed. */
  subject: 'job' | 'invoice' | 'variation' | 'message';
}

function InviteButton({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('emailHold');
  const invite = usePortalInvite(job);
  return (
    <Button
      label={t('invite')}
      variant="secondary"
      className="mt-2"
      isBusy={invite.isRunning}
      onPress={invite.run}
    />
  );
}

/** Renders nothing unless the job's e-mails are held. */
export function EmailHoldNotice({ jobId, subject }: EmailHoldNoticeProps): ReactNode {
  const { t } = useTranslation('emailHold');
  const job = useRecord('job', jobId);
  const customer = useRecord('member', job?.customerMemberId);
  const canInvite = usePermission('manageCompany');
  if (!job?.isEmailHeld) {
    return null;
  }
  const sentences = [
    t(`effects.${subject}`),
    customer?.authUid && t('hasAccount'),
    !canInvite && t('askAdmin'),
  ];
  return (
    <Notice tone="warning" icon={MailX} title={t('title')} message={sentences.filter(Boolean).join(' ')}>
      {/* A thread's notice does not scroll, so it leaves room for the keyboard. */}
      {canInvite && subject !== 'message' && <InviteButton job={job} />}
    </Notice>
  );
}
