import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRequest, type Schemas } from '../../../shared/api';
import type { Lead, Member } from '../../../shared/domain/records';
import { useObservable } from '../../../shared/lib/Observable';
import { usePermission, useRecord, useWorkspace } from '../../../shared/sync';
import { type AsyncAction, useAction, useConfirm, useToast } from '../../../shared/ui';
import { useRecipient } from '../../quotes';

interface OwnersViewModel {
  /** Undefined until a quote has been sent. */
  firstOwner: Member | undefined;
  firstOwnerEmail: string | null;
  jointOwner: Member | undefined;
  canEdit: boolean;
  isOffline: boolean;
  isAddSheetOpen: boolean;
  setIsAddSheetOpen(isOpen: boolean): void;
  addOwner(body: Schemas['JointOwnerCreate']): Promise<void>;
  removeOwner: AsyncAction<[owner: Member]>;
}

export function useOwnersScreen(lead: Lead, isAdding: boolean): OwnersViewModel {
  const { t } = useTranslation('owners');
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(isAdding);
  const canEdit = usePermission('manageSales');
  const isOffline = useObservable(workspace.engine.failure) === 'offline';
  const { member: firstOwner, email: firstOwnerEmail } = useRecipient(lead);
  const jointOwner = useRecord('member', lead.jointOwnerId);

  async function addOwner(body: Schemas['JointOwnerCreate']): Promise<void> {
    const path = { lead_id: lead.id };
    await workspace.sendOnline(buildRequest('post', '/leads/{lead_id}/owners', { path, body }));
    setIsAddSheetOpen(false);
    showToast(t('add.done'));
  }

  const removeOwner = useAction(async ({ id, name }: Member) => {
    const isConfirmed = await confirm({
      title: t('remove.title', { name }),
      message:
        id === firstOwner?.id ? t('remove.contactMessage', { name: jointOwner?.name }) : t('remove.message'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const path = { lead_id: lead.id, member_id: id };
      await workspace.sendOnline(buildRequest('delete', '/leads/{lead_id}/owners/{member_id}', { path }));
      showToast(t('remove.done', { name }));
    }
  });

  return {
    firstOwner,
    firstOwnerEmail,
    jointOwner,
    canEdit,
    isOffline,
    isAddSheetOpen,
    setIsAddSheetOpen,
    addOwner,
    removeOwner,
  };
}
