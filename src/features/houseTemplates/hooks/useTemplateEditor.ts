import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecord, useRejectedPayload } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm, useToast } from '../../../shared/ui';
import type { LineItem } from '../../lineItems';
import {
  createHouseTemplate,
  deleteHouseTemplate,
  updateHouseTemplate,
} from '../application/houseTemplateMutations';
import {
  createTemplateSchema,
  type TemplateFields,
  type TemplateScope,
  toTemplateFields,
} from '../domain/templateFields';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface TemplateEditorViewModel {
  form: AppForm<TemplateFields>;
  items: LineItem[];
  scope: TemplateScope;
  menuActions: MenuAction[];
  copySheet: Disclosure;
  setItems(items: LineItem[]): void;
  setScope(scope: TemplateScope): void;
}

export function useTemplateEditor({
  templateId,
  rejectionId,
}: RouteParams['HouseTemplate']): TemplateEditorViewModel {
  const { t } = useTranslation(['houseTemplates', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();
  const copySheet = useDisclosure();
  const template = useRecord('houseTemplate', templateId);
  // Conflicts are judged against the values that the form opened with.
  const [originalTemplate] = useState(template);
  const rejectedCreate = useRejectedPayload(createHouseTemplate, rejectionId);
  const rejectedChanges = useRejectedPayload(updateHouseTemplate, rejectionId)?.patch.changes;
  // The entries queued behind a refused one refer to its id.
  const [targetId] = useState(() => templateId ?? rejectedCreate?.id ?? generateId());

  const form = useAppForm({
    schema: createTemplateSchema(),
    defaultValues: toTemplateFields({ ...originalTemplate, ...rejectedCreate?.fields, ...rejectedChanges }),
    async onSubmit(fields) {
      const patch = originalTemplate && buildPatch(originalTemplate, fields);
      // A template that was deleted elsewhere is created again, so that the edits are not lost.
      if (!template) {
        await mutate(createHouseTemplate, { id: targetId, fields }, { rejectionId });
      } else if (patch) {
        await mutate(updateHouseTemplate, { id: template.id, patch }, { rejectionId });
      }
      showToast(t('editor.saved'));
      navigation.goBack();
    },
  });
  useUnsavedChangesGuard(form, templateId || rejectionId ? undefined : 'newHouseTemplate');
  const [items, inclusions, exclusions] = useWatch({
    control: form.control,
    name: ['items', 'inclusions', 'exclusions'],
  });

  const deletion = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage', { name: template?.name }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.reset();
      await mutate(deleteHouseTemplate, { id });
      navigation.goBack();
    }
  });

  function setScope(scope: TemplateScope): void {
    form.setValue('inclusions', scope.inclusions, USER_EDIT);
    form.setValue('exclusions', scope.exclusions, USER_EDIT);
  }

  return {
    form,
    items,
    scope: { inclusions, exclusions },
    menuActions: template
      ? [
          { label: t('editor.copy'), icon: Copy, onPress: copySheet.open },
          {
            label: t('editor.delete'),
            icon: Trash,
            onPress: () => deletion.run(template.id),
            isDestructive: true,
          },
        ]
      : [],
    copySheet,
    setItems: newItems => form.setValue('items', newItems, USER_EDIT),
    setScope,
  };
}
