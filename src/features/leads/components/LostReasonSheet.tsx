import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField, FormSheet, TextField, useAppForm } from '../../../shared/forms';
import { Notice } from '../../../shared/ui';
import { createLostReasonSchema, LOST_REASONS } from '../domain/lostReason';

interface LostReasonSheetProps {
  name: string;
  hasSentQuote: boolean;
  onSave(lostReason: string): Promise<void>;
  onClose(): void;
}

export function LostReasonSheet({ name, hasSentQuote, onSave, onClose }: LostReasonSheetProps): ReactNode {
  const { t } = useTranslation('leads');
  const form = useAppForm({
    schema: createLostReasonSchema(),
    defaultValues: { reason: '', details: '' },
    onSubmit: onSave,
  });
  const labels = LOST_REASONS.map(reason => t(`lost.reasons.${reason}`));
  return (
    <FormSheet
      title={t('lost.title', { name })}
      form={form}
      submitLabel={t('lost.confirm')}
      isDestructive
      onClose={onClose}
    >
      {hasSentQuote && <Notice tone="warning" message={t('lost.quoteWarning')} />}
      <ChipsField
        form={form}
        name="reason"
        label={t('lost.reason')}
        options={labels.map(label => ({ value: label, label }))}
      />
      <TextField form={form} name="details" label={t('lost.details')} isOptional />
    </FormSheet>
  );
}
