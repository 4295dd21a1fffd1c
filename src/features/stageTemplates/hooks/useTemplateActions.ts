import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { StageTemplate } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, useRecords, useRecordsBy, useToday } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm, useToast } from '../../../shared/ui';
import { deleteTemplate, setTemplateArchived } from '../application/templateMutations';
import { countActiveJobs } from '../domain/countActiveJobs';

export function useTemplateActions({ id, name, archived }: StageTemplate): MenuAction[] {
  const { t } = useTranslation(['stageTemplates', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();
  const stages = useRecordsBy('jobStage', 'templateId', id);
  const activeJobCount = countActiveJobs(stages, useRecords('job'), useToday());

  async function toggleArchived(): Promise<void> {
    await mutate(setTemplateArchived, { id, archived: !archived });
    showToast(t(archived ? 'actions.restored' : 'actions.archived', { name }));
  }

  async function offerArchiving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('actions.inUseTitle', { name }),
      message: t('actions.inUseMessage', { count: activeJobCount }),
      confirmLabel: t('actions.archive'),
    });
    if (isConfirmed) {
      await toggleArchived();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('actions.deleteTitle', { name }),
      message: t('actions.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate(deleteTemplate, { id });
    }
  }

  const archivedToggle = useAction(toggleArchived);
  const deletion = useAction(activeJobCount > 0 ? offerArchiving : confirmDeletion);

  const actions: MenuAction[] = [
    {
      label: t('actions.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('StageTemplateForm', { templateId: id }),
    },
    archived
      ? { label: t('actions.restore'), icon: ArchiveRestore, onPress: archivedToggle.run }
      : { label: t('actions.archive'), icon: Archive, onPress: archivedToggle.run },
  ];
  if (!archived || activeJobCount === 0) {
    actions.push({ label: t('actions.delete'), icon: Trash, onPress: deletion.run, isDestructive: true });
  }
  return actions;
}
