import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { ColourCategory, ColourOption } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, usePermission, useRecordsBy } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm, useToast } from '../../../shared/ui';
import { deleteCategory } from '../application/categoryMutations';
import { setOptionActive } from '../application/optionMutations';
import { useCategoryOptions } from './useCategoryOptions';

interface CategoryDetailViewModel {
  options: ColourOption[];
  summary: string;
  canEdit: boolean;
  menuActions: MenuAction[];
  addOption(): void;
}

export function useCategoryDetail(category: ColourCategory): CategoryDetailViewModel {
  const { t } = useTranslation(['catalogue', 'common']);
  const { id: categoryId, name } = category;
  const { options, summary } = useCategoryOptions(category);
  const isInUse = useRecordsBy('selection', 'categoryId', categoryId).some(selection => selection.optionId);
  const canEdit = usePermission('manageCompany');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();

  async function offerDeactivation(): Promise<void> {
    const activeOptions = options.filter(option => option.active);
    if (activeOptions.length === 0) {
      showToast(t('errors.category_in_use'), 'error');
      return;
    }
    const isConfirmed = await confirm({
      title: t('inUseTitle', { name }),
      message: t('category.inUseMessage'),
      confirmLabel: t('category.deactivateAll'),
    });
    if (isConfirmed) {
      await Promise.all(activeOptions.map(({ id }) => mutate(setOptionActive, { id, active: false })));
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('category.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await mutate(deleteCategory, { id: categoryId });
    }
  }

  const deletion = useAction(isInUse ? offerDeactivation : confirmDeletion);
  const menuActions: MenuAction[] = [
    {
      label: t('category.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('ColourCategoryForm', { categoryId }),
    },
    { label: t('category.delete'), icon: Trash, onPress: deletion.run, isDestructive: true },
  ];

  return {
    options,
    summary,
    canEdit,
    menuActions: canEdit ? menuActions : [],
    addOption: () => navigation.navigate('ColourOptionForm', { categoryId }),
  };
}
