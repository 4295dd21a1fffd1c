import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import {
  ActionSheet,
  Avatar,
  ListRow,
  OptionSheet,
  StatusPill,
  useIsCompactWindow,
} from '../../../shared/ui';
import { hasDeletedAccount, type StaffMember } from '../domain/staffRules';
import { useMemberRow } from '../hooks/useMemberRow';
import { useRoleOptions } from '../hooks/useRoleOptions';

export function MemberRow({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const isCompact = useIsCompactWindow();
  const { isCurrentMember, isSaving, canReassign, menu, menuActions, roleSheet, changeRole } =
    useMemberRow(member);
  const roleOptions = useRoleOptions();
  const { name } = member;
  const accountDetail = hasDeletedAccount(member)
    ? t('member.accountDeleted')
    : formatWrappableEmail(member.email);
  const workPill = canReassign ? <StatusPill label={t('status.hasWork')} tone="warning" /> : undefined;
  return (
    <>
      <ListRow
        title={isCurrentMember ? t('member.ownName', { name }) : name}
        titleColor={member.active ? 'foreground' : 'muted-foreground'}
        subtitle={`${t(`common:roles.${member.role}`)}\n${accountDetail}`}
        maxLineCount={0}
        leading={!isCompact && <Avatar name={name} tone={member.active ? 'info' : 'neutral'} />}
        summary={isSaving ? <StatusPill label={t('status.saving')} tone="neutral" /> : workPill}
        onPress={menuActions.length > 0 ? menu.open : undefined}
      />
      {menu.isOpen && <ActionSheet title={name} actions={menuActions} onClose={menu.close} />}
      {roleSheet.isOpen && (
        <OptionSheet
          title={t('member.roleSheetTitle', { name })}
          options={roleOptions}
          value={member.role}
          onSelect={changeRole}
          onClose={roleSheet.close}
        />
      )}
    </>
  );
}
