import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { ColourOption } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, useRecordsBy } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm } from '../../../shared/ui';
import { deleteOption, setOptionActive } from '../application/optionMutations';

export function useOptionActions({ id, categoryId, name, active }: ColourOption): MenuAction[] {
  const { t } = useTranslation(['catalogue', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const isInUse = useRecordsBy('selection', 'optionId', id).length > 0;

  async function offerDeactivation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('inUseTitle', { name }),
      message: t('option.inUseMessage'),
      confirmLabel: t('option.deactivate'),
    });
    if (isConfirmed) {
      await mutate(setOptionActive, { id, active: false });
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('option.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate(deleteOption, { id });
    }
  }

  const activeToggle = useAction(() => mutate(setOptionActive, { id, active: !active }));
  const deletion = useAction(isInUse ? offerDeactivation : confirmDeletion);

  const actions: MenuAction[] = [
    {
      label: t('option.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('ColourOptionForm', { categoryId, optionId: id }),
    },
    active
      ? { label: t('option.deactivate'), icon: EyeOff, onPress: activeToggle.run }
      : { label: t('option.activate'), icon: Eye, onPress: activeToggle.run },
  ];
  if (active || !isInUse) {
    actions.push({ label: t('option.delete'), icon: Trash, onPress: deletion.run, isDestructive: true });
  }
  return actions;
}
