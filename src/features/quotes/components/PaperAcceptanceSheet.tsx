import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../shared/domain/records';
import { DateField, FormSheet, PhotoField, TextField } from '../../../shared/forms';
import { useMoneyFormatter } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';
import { usePaperAcceptanceForm } from '../hooks/usePaperAcceptanceForm';

export function PaperAcceptanceSheet({ quote, onClose }: { quote: Quote; onClose(): void }): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const form = usePaperAcceptanceForm(quote, onClose);
  return (
    <FormSheet title={t('paper.title')} form={form} submitLabel={t('paper.confirm')} onClose={onClose}>
      <TextField
        form={form}
        name="signerName"
        label={t('paper.signer')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField form={form} name="signedOn" label={t('paper.signedOn')} />
      <PhotoField form={form} name="photoPaths" label={t('paper.photo')} maxCount={1} />
      <Notice
        tone="info"
        message={t('paper.message', { version: quote.version, total: formatMoney(quote.total) })}
      />
    </FormSheet>
  );
}
