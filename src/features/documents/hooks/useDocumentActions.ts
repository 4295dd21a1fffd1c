import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { DocumentRecord } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, usePermission } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm, useToast } from '../../../shared/ui';
import { deleteDocument, updateDocument } from '../application/documentMutations';
import { useRevisions } from './documentHooks';

/** A customer has none. */
export function useDocumentActions(document: DocumentRecord, onDelete?: () => void): MenuAction[] {
  const { t } = useTranslation(['documents', 'common']);
  const { navigate } = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();
  const isStaff = usePermission('actAsStaff');
  const { id, jobId, title } = document;
  const revisionCount = useRevisions(id).length;

  const sharing = useAction(async (sharedWithCustomer: boolean) => {
    await mutate(updateDocument, { id, patch: { changes: { sharedWithCustomer }, expectedValues: {} } });
    showToast(t(sharedWithCustomer ? 'actions.shared' : 'actions.unshared'));
  });

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('actions.deleteTitle'),
      message: t('actions.deleteMessage', { title, count: revisionCount }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate(deleteDocument, { id });
      onDelete?.();
    }
  });

  if (!isStaff) {
    return [];
  }
  return [
    {
      label: t('revisions.add'),
      icon: FilePlus,
      onPress: () => navigate('DocumentForm', { jobId, documentId: id }),
    },
    {
      label: t('revisions.title'),
      icon: Layers,
      onPress: () => navigate('DocumentRevisions', { documentId: id }),
    },
    document.sharedWithCustomer
      ? { label: t('actions.unshare'), icon: EyeOff, onPress: () => sharing.run(false) }
      : { label: t('fields.sharedWithCustomer'), icon: Eye, onPress: () => sharing.run(true) },
    { label: t('actions.edit'), icon: Pencil, onPress: () => navigate('EditDocument', { documentId: id }) },
    { label: t('actions.delete'), icon: Trash, onPress: deletion.run, isDestructive: true },
  ];
}
