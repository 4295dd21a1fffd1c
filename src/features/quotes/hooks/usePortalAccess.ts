import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import type { Invite, Member } from '../../../shared/domain/records';
import { usePermission, useRecordsBy, useWorkspace } from '../../../shared/sync';
import { type AsyncAction, useAction, useToast } from '../../../shared/ui';

export type PortalAccess = 'pending' | 'deleted' | 'deactivated' | 'joined' | 'invited' | 'expired';

interface PortalAccessViewModel {
  access: PortalAccess;
  canResendInvite: boolean;
  resendInvite: AsyncAction;
}

function getPortalAccess(
  member: Member | undefined,
  invites: readonly Invite[],
  isEmailHeld: boolean,
): PortalAccess {
  if (!member) {
    return 'pending';
  }
  if (!member.active) {
    return member.email ? 'deactivated' : 'deleted';
  }
  if (member.authUid) {
    return 'joined';
  }
  if (invites.some(invite => !invite.usedAt && dayjs().isBefore(invite.expiresAt))) {
    return 'invited';
  }
  return isEmailHeld ? 'pending' : 'expired';
}

/** `member` is undefined for an owner to whom no quote has been sent yet. */
export function usePortalAccess(leadId: string, member: Member | undefined): PortalAccessViewModel {
  const { t } = useTranslation('quotes');
  const workspace = useWorkspace();
  const showToast = useToast();
  const canManageSales = usePermission('manageSales');
  const isEmailHeld = useRecordsBy('job', 'leadId', leadId).some(job => job.isEmailHeld);
  const access = getPortalAccess(member, useRecordsBy('invite', 'email', member?.email), isEmailHeld);

  const resendInvite = useAction(async () => {
    if (member) {
      const path = { member_id: member.id };
      await workspace.sendOnline(buildRequest('post', '/members/{member_id}/invite', { path }));
      showToast(t('recipient.inviteSent', { email: member.email }));
    }
  });

  return {
    access,
    canResendInvite: canManageSales && (access === 'invited' || access === 'expired'),
    resendInvite,
  };
}
