import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton, TextField, TextListField, useLastKnownRecord } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, MissingRecordScreen, Notice, Screen } from '../../../shared/ui';
import { useTemplateForm } from '../hooks/useTemplateForm';

function TemplateForm({ route }: ScreenProps<'StageTemplateForm'>): ReactNode {
  const { t } = useTranslation(['stageTemplates', 'common']);
  const form = useTemplateForm(route.params);
  const isNew = !route.params.templateId;
  return (
    <Screen
      header={<DetailHeader title={t(isNew ? 'form.newTitle' : 'actions.edit')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus={isNew}
      />
      <TextField
        form={form}
        name="durationDays"
        label={t('form.durationDays')}
        hint={t('form.durationHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <TextListField
        form={form}
        name="checklist"
        label={t('form.checklist')}
        addLabel={t('form.addItem')}
        placeholder={t('form.itemPlaceholder')}
        isOptional
      />
      <Notice tone="neutral" message={t('form.explanation')} />
    </Screen>
  );
}

export function TemplateFormScreen({ route }: ScreenProps<'StageTemplateForm'>): ReactNode {
  const { t } = useTranslation('stageTemplates');
  const { templateId } = route.params;
  const template = useLastKnownRecord('stageTemplate', templateId);
  return templateId && !template ? (
    <MissingRecordScreen title={t('actions.edit')} />
  ) : (
    <TemplateForm route={route} />
  );
}
