import Ban from 'lucide-react-native/icons/ban';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { usePermission, useWorkspace } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm, useToast } from '../../../shared/ui';
import { isInviteExpired, type StaffInvite } from '../domain/staffRules';
import { useSendInvite } from './useSendInvite';

interface InviteRowViewModel {
  name: string;
  status: 'pending' | 'expired' | 'saving';
  canManage: boolean;
  menu: Disclosure;
  menuActions: MenuAction[];
}

export function useInviteRow(invite: StaffInvite): InviteRowViewModel {
  const { t } = useTranslation('staff');
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const menu = useDisclosure();
  const canManage = usePermission('manageCompany');
  const resend = useAction(useSendInvite());
  const name = invite.name || invite.email;
  const inviteStatus = isInviteExpired(invite, new Date()) ? 'expired' : 'pending';

  const revocation = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('invite.revokeTitle', { name }),
      message: t('invite.revokeMessage', { email: invite.email }),
      confirmLabel: t('invite.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const path = { invite_id: invite.id };
      await workspace.sendOnline(buildRequest('delete', '/invites/{invite_id}', { path }));
      showToast(t('invite.revoked'));
    }
  });

  return {
    name,
    status: resend.isRunning || revocation.isRunning ? 'saving' : inviteStatus,
    canManage,
    menu,
    menuActions: [
      { label: t('invite.resend'), icon: Send, onPress: () => resend.run(invite) },
      { label: t('invite.revoke'), icon: Ban, onPress: revocation.run, isDestructive: true },
    ],
  };
}
