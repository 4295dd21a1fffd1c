import { sortByOrder } from '../../../shared/domain/ordering';
import type { ColourCategory } from '../../../shared/domain/records';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany, useMutate, usePermission, useRecords } from '../../../shared/sync';
import { reorderCategories } from '../application/categoryMutations';

interface CatalogueViewModel {
  categories: ColourCategory[];
  deadlineDays: number;
  canEdit: boolean;
  deadlineSheet: Disclosure;
  reorderSheet: Disclosure;
  addCategory(): void;
  importOptions(): void;
  saveOrder(ids: string[]): Promise<void>;
}

export function useCatalogueScreen(): CatalogueViewModel {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  return {
    categories: sortByOrder(useRecords('colourCategory')),
    deadlineDays: useCompany().selectionDeadlineDays,
    canEdit: usePermission('manageCompany'),
    deadlineSheet: useDisclosure(),
    reorderSheet: useDisclosure(),
    addCategory: () => navigation.navigate('ColourCategoryForm', {}),
    importOptions: () => navigation.navigate('Import', { kind: 'colourOptions' }),
    saveOrder: ids => mutate(reorderCategories, { ids }),
  };
}
