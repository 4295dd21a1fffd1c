import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import { ActionSheet, Avatar, ListRow, StatusPill, useIsCompactWindow } from '../../../shared/ui';
import type { StaffInvite } from '../domain/staffRules';
import { useInviteRow } from '../hooks/useInviteRow';

const STATUS_TONES = { pending: 'warning', expired: 'danger', saving: 'neutral' } as const;

export function InviteRow({ invite }: { invite: StaffInvite }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const isCompact = useIsCompactWindow();
  const { name, status, canManage, menu, menuActions } = useInviteRow(invite);
  return (
    <>
      <ListRow
        title={name}
        maxLineCount={0}
        subtitle={`${t(`common:roles.${invite.role}`)}\n${formatWrappableEmail(invite.email)}`}
        leading={!isCompact && <Avatar name={name} />}
        summary={<StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
        onPress={canManage && status !== 'saving' ? menu.open : undefined}
      />
      {menu.isOpen && <ActionSheet title={name} actions={menuActions} onClose={menu.close} />}
    </>
  );
}
