import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecord, useRejectedPayload } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { createTemplate, updateTemplate } from '../application/templateMutations';
import {
  createTemplateSchema,
  DEFAULT_DURATION_DAYS,
  type TemplateFields,
  type TemplateFormValues,
} from '../domain/templateSchema';

const BLANK_TEMPLATE: TemplateFields = { name: '', durationDays: DEFAULT_DURATION_DAYS, checklist: [] };

export function useTemplateForm({
  templateId,
  rejectionId,
}: RouteParams['StageTemplateForm']): AppForm<TemplateFormValues> {
  const { t } = useTranslation('stageTemplates');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const showToast = useToast();
  const [originalFields] = useState<TemplateFields>(useRecord('stageTemplate', templateId) ?? BLANK_TEMPLATE);
  const rejectedCreate = useRejectedPayload(createTemplate, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateTemplate, rejectionId);
  const { name, durationDays, checklist } = {
    ...originalFields,
    ...rejectedCreate?.fields,
    ...rejectedUpdate?.patch.changes,
  };

  async function saveTemplate(fields: TemplateFields): Promise<void> {
    const patch = buildPatch(originalFields, fields);
    if (!templateId) {
      await mutate(createTemplate, { id: rejectedCreate?.id ?? generateId(), fields }, { rejectionId });
      showToast(t('form.added', { name: fields.name }));
    } else if (patch) {
      await mutate(updateTemplate, { id: templateId, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createTemplateSchema(),
    defaultValues: { name, durationDays: String(durationDays), checklist },
    onSubmit: saveTemplate,
  });
  useUnsavedChangesGuard(form, templateId || rejectionId ? undefined : 'newStageTemplate');
  return form;
}
