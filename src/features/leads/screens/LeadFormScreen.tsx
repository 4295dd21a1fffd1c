import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  EmailField,
  PhoneField,
  SelectField,
  SubmitButton,
  TextField,
  useLastKnownRecord,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, MissingRecordScreen, Screen } from '../../../shared/ui';
import { FollowUpField } from '../components/FollowUpField';
import { FormDuplicateNotice } from '../components/FormDuplicateNotice';
import { LEAD_SOURCES } from '../domain/leadSchema';
import { useLeadForm } from '../hooks/useLeadForm';

function LeadForm({ route }: ScreenProps<'LeadForm'>): ReactNode {
  const { t } = useTranslation(['leads', 'common']);
  const { form, id, consultantOptions } = useLeadForm(route.params);
  const isNew = !route.params.leadId;
  return (
    <Screen
      header={<DetailHeader title={t(isNew ? 'form.newTitle' : 'form.editTitle')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <TextField
        form={form}
        name="name"
        nextName="phone"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNew}
      />
      <PhoneField
        form={form}
        name="phone"
        nextName="email"
        label={t('fields.phone')}
        hint={isNew ? t('form.contactHint') : undefined}
      />
      <EmailField
        form={form}
        name="email"
        nextName="siteAddress"
        dependentName="phone"
        label={t('fields.email')}
      />
      <FormDuplicateNotice form={form} leadId={id} />
      <TextField
        form={form}
        name="siteAddress"
        nextName="notes"
        label={t('fields.siteAddress')}
        placeholder={t('form.addressPlaceholder')}
        autoCapitalize="words"
        isOptional
      />
      <ChipsField
        form={form}
        name="source"
        label={t('fields.source')}
        options={LEAD_SOURCES.map(source => ({ value: source, label: t(`source.${source}`) }))}
      />
      <FollowUpField form={form} name="followUpOn" label={t('fields.followUpOn')} />
      {consultantOptions.length > 1 && (
        <SelectField
          form={form}
          name="assigneeId"
          label={t('fields.assigneeId')}
          options={consultantOptions}
        />
      )}
      <TextField
        form={form}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('form.notesPlaceholder')}
        multiline
        isOptional
      />
    </Screen>
  );
}

export function LeadFormScreen({ route }: ScreenProps<'LeadForm'>): ReactNode {
  const { t } = useTranslation('leads');
  const { leadId } = route.params;
  const lead = useLastKnownRecord('lead', leadId);
  return leadId && !lead ? <MissingRecordScreen title={t('form.editTitle')} /> : <LeadForm route={route} />;
}
