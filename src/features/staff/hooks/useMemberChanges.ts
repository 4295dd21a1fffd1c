import { useTranslation } from 'react-i18next';
import { buildRequest, type Schemas } from '../../../shared/api';
import type { Member } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useWorkspace } from '../../../shared/sync';
import { useAction, useConfirm, useToast } from '../../../shared/ui';
import type { StaffRole } from '../domain/staffRules';

interface MemberChanges {
  isSaving: boolean;
  changeRole(role: StaffRole): void;
  deactivateMember(): void;
  reactivateMember(): void;
  openReassignment(): void;
}

/** Each change asks for confirmation, and needs a connection. */
export function useMemberChanges(
  member: Member,
  { isCurrentMember, hasWork }: { isCurrentMember: boolean; hasWork: boolean },
): MemberChanges {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const { name } = member;
  const context = isCurrentMember ? 'self' : undefined;

  const update = useAction(async (body: Schemas['MemberUpdate'], successMessage: string) => {
    const path = { member_id: member.id };
    await workspace.sendOnline(buildRequest('patch', '/members/{member_id}', { path, body }));
    if (body.active === false && hasWork && !isCurrentMember) {
      openReassignment();
    } else {
      showToast(successMessage);
    }
  });

  function openReassignment(): void {
    navigation.navigate('ReassignWork', { memberId: member.id });
  }

  async function changeRole(role: StaffRole): Promise<void> {
    if (role === member.role) {
      return;
    }
    const roleName = t(`common:roles.${role}`);
    const isConfirmed = await confirm({
      title: t('member.roleTitle', { name, roleName, context }),
      message: isCurrentMember ? t('member.ownRoleMessage') : t(`roleDescriptions.${role}`),
      confirmLabel: t('member.changeRole'),
    });
    if (isConfirmed) {
      update.run({ role, expectedValues: { role: member.role } }, t('member.roleChanged', { roleName }));
    }
  }

  async function deactivateMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('member.deactivateTitle', { name, context }),
      message: t('member.deactivateMessage', { context }),
      confirmLabel: t('member.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) {
      update.run({ active: false }, t('member.deactivated', { name }));
    }
  }

  async function reactivateMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('member.reactivateTitle', { name }),
      message: t('member.reactivateMessage', { roleName: t(`common:roles.${member.role}`) }),
      confirmLabel: t('member.reactivate'),
    });
    if (isConfirmed) {
      update.run({ active: true }, t('member.reactivated', { name }));
    }
  }

  return { isSaving: update.isRunning, changeRole, deactivateMember, reactivateMember, openReassignment };
}
