import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission, useRecords } from '../../../shared/sync';
import type { ListSection } from '../../../shared/ui';
import {
  listStaffMembers,
  listUnusedStaffInvites,
  type StaffInvite,
  type StaffMember,
} from '../domain/staffRules';

interface StaffViewModel {
  sections: ListSection<StaffMember | StaffInvite>[];
  canManage: boolean;
  /** Whether the list has anyone besides the current member. */
  hasColleagues: boolean;
  inviteStaff(): void;
  openTabs(): void;
}

export function useStaffScreen(): StaffViewModel {
  const { t } = useTranslation('staff');
  const navigation = useAppNavigation();
  const canManage = usePermission('manageCompany');
  const members = useRecords('member');
  const invites = useRecords('invite');

  const sections = useMemo(() => {
    const staffMembers = listStaffMembers(members);
    const groups = [
      { key: 'active', data: staffMembers.filter(member => member.active) },
      { key: 'invited', data: listUnusedStaffInvites(invites) },
      { key: 'deactivated', data: staffMembers.filter(member => !member.active) },
    ] as const;
    return groups.map(group => ({ ...group, title: t(`list.${group.key}`, { count: group.data.length }) }));
  }, [members, invites, t]);
  const rowCount = sections.reduce((count, section) => count + section.data.length, 0);

  return {
    sections,
    canManage,
    hasColleagues: rowCount > 1,
    inviteStaff: () => navigation.navigate('InviteStaff'),
    openTabs: () => navigation.popTo('Tabs'),
  };
}
