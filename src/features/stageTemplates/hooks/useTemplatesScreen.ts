import { sortByOrder } from '../../../shared/domain/ordering';
import type { StageTemplate } from '../../../shared/domain/records';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, usePermission, useRecords } from '../../../shared/sync';
import { reorderTemplates } from '../application/templateMutations';

interface TemplatesViewModel {
  activeTemplates: StageTemplate[];
  archivedTemplates: StageTemplate[];
  canEdit: boolean;
  reorderSheet: Disclosure;
  addTemplate(): void;
  saveOrder(ids: string[]): Promise<void>;
}

export function useTemplatesScreen(): TemplatesViewModel {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const templates = sortByOrder(useRecords('stageTemplate'));
  return {
    activeTemplates: templates.filter(template => !template.archived),
    archivedTemplates: templates.filter(template => template.archived),
    canEdit: usePermission('manageCompany'),
    reorderSheet: useDisclosure(),
    addTemplate: () => navigation.navigate('StageTemplateForm', {}),
    saveOrder: ids => mutate(reorderTemplates, { ids }),
  };
}
