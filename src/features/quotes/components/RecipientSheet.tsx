import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import type { Lead, Quote } from '../../../shared/domain/records';
import { createEmailSchema, EmailField, FormSheet, useAppForm } from '../../../shared/forms';
import { useMutate, useRejectedPayload } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';
import { changeRecipient } from '../application/sendMutations';
import { useRecipient } from '../hooks/useRecipient';

interface RecipientSheetProps {
  quote: Quote;
  lead: Lead;
  rejectionId: string | undefined;
  onClose(): void;
}

export function RecipientSheet({ quote, lead, rejectionId, onClose }: RecipientSheetProps): ReactNode {
  const { t } = useTranslation('quotes');
  const mutate = useMutate();
  const currentEmail = useRecipient(lead).email;
  const rejectedChange = useRejectedPayload(changeRecipient, rejectionId);
  const form = useAppForm({
    schema: z.object({ email: createEmailSchema() }),
    defaultValues: { email: rejectedChange?.email ?? '' },
    onSubmit: async ({ email }) => {
      await mutate(
        changeRecipient,
        { id: quote.id, leadId: quote.leadId, email },
        { rejectionId: rejectedChange && rejectionId },
      );
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('recipient.change')}
      form={form}
      submitLabel={t('recipient.changeConfirm')}
      onClose={onClose}
    >
      <EmailField
        form={form}
        name="email"
        label={t('recipient.newEmail')}
        hint={
          currentEmail ? t('recipient.current', { email: formatWrappableEmail(currentEmail) }) : undefined
        }
        autoFocus
      />
      <Notice tone="warning" message={t('recipient.changeMessage')} />
    </FormSheet>
  );
}
