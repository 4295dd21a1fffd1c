import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../shared/domain/records';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useCurrentMember, usePermission, useRecords } from '../../../shared/sync';
import { type MenuAction, useContactActions, useToast } from '../../../shared/ui';
import { isLastAdmin, type StaffRole } from '../domain/staffRules';
import { useMemberChanges } from './useMemberChanges';

interface MemberRowViewModel {
  isCurrentMember: boolean;
  isSaving: boolean;
  menu: Disclosure;
  menuActions: MenuAction[];
  roleSheet: Disclosure;
  changeRole(role: StaffRole): void;
}

export function useMemberRow(member: Member): MemberRowViewModel {
  const { t } = useTranslation('staff');
  const showToast = useToast();
  const menu = useDisclosure();
  const roleSheet = useDisclosure();
  const members = useRecords('member');
  const canManage = usePermission('manageCompany');
  const isCurrentMember = useCurrentMember().id === member.id;
  const contactActions = useContactActions(isCurrentMember ? {} : member);
  const { isSaving, changeRole, deactivateMember, reactivateMember } = useMemberChanges(
    member,
    isCurrentMember,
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
    : [{ label: t('member.reactivate'), icon: UserCheck, onPress: reactivateMember }];

  return {
    isCurrentMember,
    isSaving,
    menu,
    menuActions: canManage && !isSaving ? [...contactActions, ...adminActions] : contactActions,
    roleSheet,
    changeRole,
  };
}
