import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { ChipsField, FormSheet, TextField, useAppForm } from '../../../shared/forms';
import { useToday } from '../../../shared/sync';
import { suggestNextFollowUp } from '../domain/followUps';
import { CALL_OUTCOMES, type CallFields, createCallSchema } from '../domain/leadHistory';
import { FollowUpField } from './FollowUpField';

interface LogCallSheetProps {
  lead: Lead;
  onSave(fields: CallFields): Promise<void>;
  onClose(): void;
}

export function LogCallSheet({ lead, onSave, onClose }: LogCallSheetProps): ReactNode {
  const { t } = useTranslation('leads');
  const form = useAppForm({
    schema: createCallSchema(),
    defaultValues: { outcome: 'spoke', note: '', followUpOn: suggestNextFollowUp(lead, useToday()) },
    onSubmit: onSave,
  });
  return (
    <FormSheet
      title={t('call.title', { name: lead.name })}
      form={form}
      submitLabel={t('call.save')}
      onClose={onClose}
    >
      <ChipsField
        form={form}
        name="outcome"
        label={t('call.outcome')}
        options={CALL_OUTCOMES.map(outcome => ({ value: outcome, label: t(`call.outcomes.${outcome}`) }))}
      />
      <FollowUpField form={form} name="followUpOn" label={t('call.nextFollowUp')} />
      <TextField
        form={form}
        name="note"
        label={t('call.note')}
        placeholder={t('call.notePlaceholder')}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
