import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useCurrentMember, usePermission, useRecords } from '../../../shared/sync';
import { type MenuAction, useContactActions, useToast } from '../../../shared/ui';
import { hasDeletedAccount, isLastAdmin, type StaffMember, type StaffRole } from '../domain/staffRules';
import { useMemberChanges } from './useMemberChanges';
import { useWorkCounts } from './useWorkCounts';

interface MemberRowViewModel {
  isCurrentMember: boolean;
  isSaving: boolean;
  canReassign: boolean;
  menu: Disclosure;
  menuActions: MenuAction[];
  roleSheet: Disclosure;
  changeRole(role: StaffRole): void;
}

export function useMemberRow(member: StaffMember): MemberRowViewModel {
  const { t } = useTranslation('staff');
  const showToast = useToast();
  const menu = useDisclosure();
  const roleSheet = useDisclosure();
  const members = useRecords('member');
  const canManage = usePermission('manageCompany');
  const isCurrentMember = useCurrentMember().id === member.id;
  const contactActions = useContactActions(isCurrentMember ? {} : member);
  const hasWork = useWorkCounts(member.id).total > 0;
  const canReassign = canManage && hasWork && !member.active;
  const { isSaving, changeRole, deactivateMember, reactivateMember, openReassignment } = useMemberChanges(
    member,
    { isCurrentMember, hasWork },
  );

  function runUnlessLastAdmin(action: () => void): void {
    if (isLastAdmin(member, members)) {
      showToast(t('errors.last_admin'), 'error');
    } else {
      action();
    }
  }

  const adminActions: MenuAction[] = member.active
    ? [
        { label: t('member.changeRole'), icon: UserCog, onPress: () => runUnlessLastAdmin(roleSheet.open) },
        {
          label: t('member.deactivate'),
          icon: UserX,
          onPress: () => runUnlessLastAdmin(deactivateMember),
          isDestructive: true,
        },
      ]
    : [];
  if (canReassign) {
    adminActions.push({ label: t('reassign.title'), icon: ArrowLeftRight, onPress: openReassignment });
  }
  if (!member.active && !hasDeletedAccount(member)) {
    adminActions.push({ label: t('member.reactivate'), icon: UserCheck, onPress: reactivateMember });
  }

  return {
    isCurrentMember,
    isSaving,
    canReassign,
    menu,
    menuActions: canManage && !isSaving ? [...contactActions, ...adminActions] : contactActions,
    roleSheet,
    changeRole,
  };
}
